import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MeetingListItem } from "../../../shared/api/generated";
import { type ListQueryResult, ListSkeleton, QueryList } from "../../../shared/components";
import { formatDayHeading } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { getMeetingPhase } from "../utils/phase";
import { MeetingRow } from "./MeetingRow";

interface MeetingListProps {
  query: ListQueryResult<MeetingListItem>;
  empty: ReactNode;
  /** Puts the meetings in progress, which must come first, under a heading of their own. */
  hasNowSection?: boolean;
  hasFloatingButton?: boolean;
}

/** Meetings grouped by the day on which they start. */
export function MeetingList({ hasNowSection = false, ...listProps }: MeetingListProps) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <QueryList
      renderItem={(meeting) => <MeetingRow meeting={meeting} />}
      getSectionTitle={(meeting) =>
        hasNowSection && getMeetingPhase(meeting, now) === "now"
          ? t("meetings.phases.now")
          : formatDayHeading(meeting.start, now)
      }
      skeleton={<ListSkeleton leading="time" />}
      {...listProps}
    />
  );
}
