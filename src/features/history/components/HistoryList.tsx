import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { HistoryEntry } from "../../../shared/api/generated";
import { type ListQueryResult, ListSkeleton, QueryList, Text } from "../../../shared/components";
import { formatDayHeading, formatTime } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { HistoryRow } from "./HistoryRow";

interface HistoryListProps {
  query: ListQueryResult<HistoryEntry>;
  empty: ReactNode;
  header?: ReactElement | null;
  showsSubjects?: boolean;
}

/** History entries grouped by day, newest first. */
export function HistoryList({ showsSubjects = false, ...listProps }: HistoryListProps) {
  const now = useNow();
  return (
    <QueryList
      renderItem={(entry) => (
        <HistoryRow
          entry={entry}
          timeText={formatTime(entry.createdAt)}
          subject={showsSubjects && <SubjectLabel entry={entry} />}
        />
      )}
      getSectionTitle={(entry) => formatDayHeading(entry.createdAt, now)}
      skeleton={<ListSkeleton leading="avatar" />}
      {...listProps}
    />
  );
}

function SubjectLabel({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const label = t(`history.subjects.${entry.subjectType}`);
  return (
    <Text variant="captionStrong" color="textMuted" numberOfLines={2}>
      {t("common.labelledValue", { label, value: entry.subjectTitle })}
    </Text>
  );
}
