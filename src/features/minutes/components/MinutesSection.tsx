import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MinutesDetail } from "../../../shared/api/generated";
import { useGetMinutesQuery } from "../../../shared/api/minutes";
import { Button, EmptyState, QuerySection } from "../../../shared/components";
import { convertToPlainText } from "../blocks";
import { MinutesByline } from "./MinutesByline";
import { MinutesSkeleton } from "./MinutesSkeleton";
import { MinutesText } from "./MinutesText";
import { UnsavedMinutesBanners } from "./UnsavedMinutesBanners";

/** A meeting's minutes for reading, for a padded scrolling page. */
export function MinutesSection({ meetingId }: { meetingId: string }) {
  const navigation = useNavigation();
  const query = useGetMinutesQuery({ id: meetingId });
  const openEditor = () => navigation.navigate("MinutesEditor", { meetingId });

  return (
    <View style={styles.section}>
      <UnsavedMinutesBanners meetingId={meetingId} />
      <QuerySection query={query} skeleton={<MinutesSkeleton />}>
        {(minutes) => <MinutesContent minutes={minutes} onEdit={openEditor} />}
      </QuerySection>
    </View>
  );
}

function MinutesContent({ minutes, onEdit }: { minutes: MinutesDetail; onEdit: () => void }) {
  const { t } = useTranslation();
  const { html, canEdit } = minutes;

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
        <View style={styles.bylineText}>
          <MinutesByline minutes={minutes} />
        </View>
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
