import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type OutcomeKind,
  useCreateOutcomeMutation,
  useListOutcomePagesInfiniteQuery,
} from "../../../shared/api/decisions";
import {
  Button,
  getListItems,
  QuerySection,
  SectionHeader,
  Text,
} from "../../../shared/components";
import { OutcomeEditDrawer } from "./OutcomeEditDrawer";
import { OutcomeRow } from "./OutcomeRow";

interface OutcomeSectionProps {
  kind: OutcomeKind;
  meetingId: string;
  isEditable: boolean;
}

/** The decisions or the discussion points of a meeting. */
export function OutcomeSection({ kind, meetingId, isEditable }: OutcomeSectionProps) {
  const { t } = useTranslation();
  const query = useListOutcomePagesInfiniteQuery({ kind, meetingId });
  const [createOutcome] = useCreateOutcomeMutation();
  const [isAdding, setIsAdding] = useState(false);
  const outcomes = getListItems(query.currentData);
  const addLabel = t(`meetings.outcomes.${kind}.add`);

  return (
    <View>
      <SectionHeader
        title={t(`meetings.outcomes.${kind}.title`)}
        count={outcomes.length > 0 && !query.hasNextPage ? outcomes.length : undefined}
        action={
          isEditable
            ? {
                label: t("common.add"),
                "aria-label": addLabel,

                onPress: () => setIsAdding(true),
              }
            : undefined
        }
      />
      <QuerySection query={query}>
        {() =>
          outcomes.length === 0 ? (
            <Text variant="bodySmall" color="textMuted">
              {t(`meetings.outcomes.${kind}.empty`)}
            </Text>
          ) : (
            outcomes.map((outcome) => (
              <OutcomeRow key={outcome.id} kind={kind} outcome={outcome} isEditable={isEditable} />
            ))
          )
        }
      </QuerySection>
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("common.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <OutcomeEditDrawer
        kind={kind}
        title={addLabel}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onSubmit={(text, idempotencyKey) =>
          createOutcome({ kind, meetingId, body: { text, idempotencyKey } }).unwrap()
        }
      />
    </View>
  );
}
