import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type OutcomeKind,
  useCreateOutcomeMutation,
  useListOutcomePagesInfiniteQuery,
} from "../../../shared/api/decisions";
import type { OutcomeDetail } from "../../../shared/api/generated";
import { getListItems, PagedSection } from "../../../shared/components";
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
  const outcomeCount = getListItems(query.currentData).length;
  const addLabel = t(`meetings.outcomes.${kind}.add`);
  const addAction = {
    label: t("common.add"),
    icon: "plus" as const,
    "aria-label": addLabel,
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <PagedSection
        title={t(`meetings.outcomes.${kind}.title`)}
        count={outcomeCount > 0 && !query.hasNextPage ? outcomeCount : undefined}
        action={isEditable ? addAction : undefined}
        query={query}
        emptyText={t(`meetings.outcomes.${kind}.empty`)}
        renderItem={(outcome: OutcomeDetail) => (
          <OutcomeRow kind={kind} outcome={outcome} isEditable={isEditable} />
        )}
      />
      <OutcomeEditDrawer
        kind={kind}
        title={addLabel}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onSubmit={(text, idempotencyKey) =>
          createOutcome({ kind, meetingId, body: { text, idempotencyKey } }).unwrap()
        }
      />
    </>
  );
}
