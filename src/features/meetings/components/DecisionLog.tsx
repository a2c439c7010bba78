import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useListDecisionLogPagesInfiniteQuery } from "../../../shared/api/decisionLog";
import { EmptyState, Icon, IconText, ListRow, QueryList } from "../../../shared/components";
import { formatDayHeading } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";

const TEXT_LINE_COUNT = 4;

/** Every decision that the member may see, grouped by day, newest first. */
export function DecisionLog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useListDecisionLogPagesInfiniteQuery();
  useScreenMasking();

  return (
    <QueryList
      query={query}
      getSectionTitle={({ decidedAt }) => formatDayHeading(decidedAt, now)}
      renderItem={({ text, meetingId, meetingTitle }) => (
        <ListRow
          align="top"
          title={text}
          titleLineCount={TEXT_LINE_COUNT}
          subtitle={<IconText icon="calendar-days" text={meetingTitle} numberOfLines={1} />}
          leading={<Icon name="gavel" color="textSecondary" />}
          onPress={() => navigation.navigate("MeetingDetail", { meetingId, tab: "outcomes" })}
        />
      )}
      empty={
        <EmptyState
          icon="gavel"
          title={t("meetings.empty.decisions")}
          description={t("meetings.empty.decisionsHint")}
        />
      }
    />
  );
}
