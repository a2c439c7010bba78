import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { useListMeetingPagesInfiniteQuery } from "../../../shared/api/meetings";
import { RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import { EmptyState, Screen } from "../../../shared/components";
import { MeetingList } from "../components/MeetingList";

/** The meetings behind a number on the dashboard. */
export function MeetingListPage({ route }: PageProps<"MeetingList">) {
  const { t } = useTranslation();
  const { title, ...filters } = route.params;
  const query = useListMeetingPagesInfiniteQuery(
    { ...filters, timeZone: useTimeZone() },
    RESTART_AT_FIRST_PAGE,
  );
  useScreenMasking();

  return (
    <Screen title={title}>
      <MeetingList
        query={query}
        empty={
          <EmptyState
            icon="calendar-days"
            title={t("meetings.empty.filtered")}
            description={t("meetings.empty.filteredHint")}
          />
        }
      />
    </Screen>
  );
}
