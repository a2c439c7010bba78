import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { TabPageProps } from "../../../core/navigation/routes";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import type { MeetingListItem } from "../../../shared/api/generated";
import {
  useListMeetingPagesInfiniteQuery,
  useListMeetingsQuery,
} from "../../../shared/api/meetings";
import { KEEP_LOADED_PAGES, RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import {
  EmptyState,
  FloatingButton,
  getListItems,
  type ListQueryResult,
  ListSkeleton,
  PillTabs,
  Screen,
} from "../../../shared/components";
import { useClockRefetch } from "../../../shared/utils/useClockRefetch";
import { useNow } from "../../../shared/utils/useNow";
import { DecisionLog } from "../components/DecisionLog";
import { MeetingList } from "../components/MeetingList";
import { useUpcomingMeetings } from "../hooks/useUpcomingMeetings";

const TABS = ["upcoming", "past", "completed", "decisions"] as const;

type View = Exclude<(typeof TABS)[number], "decisions">;

export function MeetingsPage({ navigation, route }: TabPageProps<"Meetings">) {
  useScreenMasking();
  const { t } = useTranslation();
  // A link can carry any value.
  const view = TABS.find((value) => value === route.params?.view) ?? "upcoming";

  return (
    <Screen>
      <PillTabs
        tabs={TABS.map((value) => ({ value, label: t(`meetings.views.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      {view === "upcoming" && <UpcomingMeetings />}
      {view === "past" && <PastMeetings />}
      {view === "completed" && <CompletedMeetings />}
      {view === "decisions" && <DecisionLog />}
    </Screen>
  );
}

function UpcomingMeetings() {
  return <MeetingsOfView view="upcoming" query={useUpcomingMeetings(useNow())} />;
}

function PastMeetings() {
  const query = useListMeetingPagesInfiniteQuery({ view: "past" }, RESTART_AT_FIRST_PAGE);
  useClockRefetch(() => query.refetch(KEEP_LOADED_PAGES), "minute");
  return <MeetingsOfView view="past" query={query} />;
}

function CompletedMeetings() {
  const query = useListMeetingPagesInfiniteQuery({ view: "completed" }, RESTART_AT_FIRST_PAGE);
  return <MeetingsOfView view="completed" query={query} />;
}

function MeetingsOfView({ view, query }: { view: View; query: ListQueryResult<MeetingListItem> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  const openEditor = () => navigation.navigate("MeetingEditor", {});

  return (
    <>
      <MeetingList
        query={query}
        hasNowSection={view === "upcoming"}
        hasFloatingButton={isOrganiser}
        empty={
          isOrganiser ? (
            <OrganiserEmptyState view={view} onCreate={openEditor} />
          ) : (
            <EmptyState
              icon="calendar-days"
              title={t(`meetings.empty.${view}`)}
              description={t(`meetings.empty.${view}Hint`)}
            />
          )
        }
      />
      {isOrganiser && getListItems(query.currentData).length > 0 && (
        <FloatingButton aria-label={t("meetings.newMeeting")} onPress={openEditor} />
      )}
    </>
  );
}

/** Invites the first meeting only if the organisation has none in any view. */
function OrganiserEmptyState({ view, onCreate }: { view: View; onCreate: () => void }) {
  const { t } = useTranslation();
  const { currentData: anyMeetings, isLoading } = useListMeetingsQuery({ limit: 1 });
  const variant = anyMeetings?.items.length === 0 ? "first" : view;
  const hintVariant = variant === "upcoming" ? "upcomingOrganiser" : variant;

  if (isLoading) return <ListSkeleton leading="time" />;
  return (
    <EmptyState
      icon="calendar-days"
      title={t(`meetings.empty.${variant}`)}
      description={t(`meetings.empty.${hintVariant}Hint`)}
      action={{ icon: "plus", label: t("meetings.newMeeting"), onPress: onCreate }}
    />
  );
}
