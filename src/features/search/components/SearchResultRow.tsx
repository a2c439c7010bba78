import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Excerpt, SearchGroup } from "../../../shared/api/generated";
import { Badge, IconCircle, type IconName, ListRow, Text } from "../../../shared/components";
import { formatDate, formatDateTime } from "../../../shared/utils/dates";
import { RiskStatusBadge } from "../../risks/components/RiskStatusBadge";
import { PriorityBadge } from "../../tasks/components/PriorityBadge";
import type { Hit } from "../utils/rows";
import { buildExcerptText } from "../../../shared/utils/textSearch";
import { HighlightedText } from "./HighlightedText";

const GROUP_ICONS: Record<SearchGroup, IconName> = {
  meetings: "calendar-days",
  decisions: "gavel",
  tasks: "square-check-big",
  risks: "shield-alert",
};

export function SearchResultRow({ hit, words }: { hit: Hit; words: string[] }) {
  const navigation = useNavigation();
  const isDecision = hit.group === "decisions";

  function openHit() {
    if (hit.group === "tasks") navigation.navigate("TaskDetail", { taskId: hit.id });
    else if (hit.group === "risks") navigation.navigate("RiskDetail", { riskId: hit.id });
    else if (hit.group === "decisions")
      navigation.navigate("MeetingDetail", { meetingId: hit.meetingId });
    else if (hit.excerpt?.source === "transcript")
      navigation.navigate("Recording", { recordingId: hit.excerpt.sourceId });
    else navigation.navigate("MeetingDetail", { meetingId: hit.id });
  }

  return (
    <ListRow
      align="top"
      title={
        <HighlightedText
          text={isDecision ? buildExcerptText(hit.text, words) : hit.title}
          words={words}
        />
      }
      titleLineCount={3}
      leading={<IconCircle icon={GROUP_ICONS[hit.group]} size={36} />}
      subtitle={
        <>
          <HitMetadata hit={hit} />
          {!isDecision && hit.excerpt && <HitExcerpt excerpt={hit.excerpt} words={words} />}
        </>
      }
      onPress={openHit}
    />
  );
}

function MetadataText({ children }: { children: string }) {
  return (
    <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.metadata}>
      {children}
    </Text>
  );
}

function HitMetadata({ hit }: { hit: Hit }) {
  const { t } = useTranslation();
  switch (hit.group) {
    case "meetings":
      return (
        <>
          <MetadataText>{formatDateTime(hit.start)}</MetadataText>
          {hit.status === "cancelled" && (
            <Badge label={t("meetings.phases.cancelled")} tone="error" />
          )}
        </>
      );
    case "decisions":
      return (
        <MetadataText>
          {[formatDate(hit.decidedAt), hit.meetingTitle].filter(Boolean).join(" · ")}
        </MetadataText>
      );
    case "tasks":
      return (
        <>
          <MetadataText>
            {`${t(`tasks.statuses.${hit.status}`)} · ${t("search.due", { date: formatDate(hit.dueDate) })}`}
          </MetadataText>
          <PriorityBadge priority={hit.priority} />
        </>
      );
    case "risks":
      return (
        <>
          <MetadataText>{`${t(`risks.levels.${hit.riskLevel}`)} · ${t("risks.score", { score: hit.score })}`}</MetadataText>
          <RiskStatusBadge status={hit.status} />
        </>
      );
  }
}

function HitExcerpt({ excerpt: { source, text }, words }: { excerpt: Excerpt; words: string[] }) {
  const { t } = useTranslation();
  return (
    <>
      {(source === "minutes" || source === "transcript") && (
        <Badge label={t(`search.sources.${source}`)} />
      )}
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3} style={styles.excerpt}>
        <HighlightedText text={text} words={words} />
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  metadata: { flexShrink: 1 },
  excerpt: { width: "100%" },
});
