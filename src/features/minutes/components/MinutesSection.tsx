import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MinutesDetail } from "../../../shared/api/generated";
import { useGetMinutesQuery } from "../../../shared/api/minutes";
import { Banner, Button, EmptyState, QuerySection, Text } from "../../../shared/components";
import { formatDateTime } from "../../../shared/utils/dates";
import { convertToPlainText } from "../blocks";
import { useMinutesDraft } from "../hooks/useMinutesDraft";
import { MinutesSkeleton } from "./MinutesSkeleton";
import { MinutesText } from "./MinutesText";

/** A meeting's minutes for reading, for a padded scrolling page. */
export function MinutesSection({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetMinutesQuery({ id: meetingId });
  const openEditor = () => navigation.navigate("MinutesEditor", { meetingId });

  return (
    <View style={styles.section}>
      <DraftBanner meetingId={meetingId} label={t("minutes.draft.open")} onPress={openEditor} />
      <QuerySection query={query} skeleton={<MinutesSkeleton />}>
        {(minutes) => <MinutesContent minutes={minutes} onEdit={openEditor} />}
      </QuerySection>
    </View>
  );
}

interface DraftBannerProps {
  meetingId: string;
  label: string;
  onPress: () => void;
}

/** A component of its own, so that typing in the editor does not render the minutes again. */
function DraftBanner({ meetingId, ...action }: DraftBannerProps) {
  const { t } = useTranslation();
  const { draft } = useMinutesDraft(meetingId);
  const isFocused = useIsFocused();
  if (!draft || !isFocused) return null;
  return <Banner isRounded icon="smartphone" message={t("minutes.draft.notice")} action={action} />;
}

function MinutesContent({ minutes, onEdit }: { minutes: MinutesDetail; onEdit: () => void }) {
  const { t } = useTranslation();
  const { html, canEdit, updatedAt, updatedBy } = minutes;

  if (convertToPlainText(html) === "") {
    return (
      <EmptyState
        isCompact
        icon="file-text"
        title={t("minutes.empty.title")}
        description={t(canEdit ? "minutes.empty.forEditor" : "minutes.empty.forReader")}
        action={
          canEdit ? { label: t("minutes.write"), icon: "pencil", onPress: onEdit } : undefined
        }
      />
    );
  }
  return (
    <>
      <View style={styles.byline}>
        <Text variant="caption" color="textMuted" style={styles.bylineText}>
          {updatedAt &&
            updatedBy &&
            t("minutes.editedBy", { name: updatedBy.name, time: formatDateTime(updatedAt) })}
        </Text>
        {canEdit && (
          <Button
            variant="text"
            size="small"
            icon="pencil"
            label={t("common.edit")}
            aria-label={t("minutes.edit")}
            onPress={onEdit}
          />
        )}
      </View>
      <MinutesText html={html} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  byline: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bylineText: { flex: 1 },
});
