import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../core/services";
import { spacing } from "../../../core/theme";
import type { SummaryItemDetail } from "../../../shared/api/generated";
import {
  useConfirmSummaryItemMutation,
  useDismissSummaryItemMutation,
} from "../../../shared/api/recordings";
import {
  Badge,
  Button,
  Card,
  IconButton,
  showErrorToast,
  Text,
  TextEditDrawer,
} from "../../../shared/components";
import { MAX_TITLE_LENGTH } from "../../../shared/utils/forms";
import type { Playback } from "../model/Playback";
import { TimeButton } from "./TimeButton";

const MAX_TEXT_LENGTH = 2000;

interface SummaryItemCardProps {
  item: SummaryItemDetail;
  meetingId: string;
  playback: Playback;
}

/** A proposed decision, task or discussion point. Only a confirmation makes it a record. */
export function SummaryItemCard({ item, meetingId, playback }: SummaryItemCardProps) {
  const { id: itemId, kind, text, state, allowedActions } = item;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const [confirmItem, { isLoading: isConfirming }] = useConfirmSummaryItemMutation();
  const [dismissItem, { isLoading: isDismissing }] = useDismissSummaryItemMutation();
  const [isEditing, setIsEditing] = useState(false);
  const canConfirm = allowedActions.includes("confirm");
  const describeAction = (label: string) => ({
    label,
    "aria-label": t("common.labelledValue", { label, value: text }),
    size: "small" as const,
  });

  async function confirmProposal(editedText?: string) {
    await confirmItem({ id: itemId, body: { text: editedText } }).unwrap();
    haptics.playSuccess();
  }

  function createTask() {
    const title = [...text].slice(0, MAX_TITLE_LENGTH).join("");
    navigation.navigate("TaskEditor", { meetingId, summaryItemId: itemId, title });
  }

  return (
    <Card variant={state === "proposed" ? "outlined" : "filled"} style={styles.card}>
      <View style={styles.textRow}>
        <Text color={state === "dismissed" ? "textMuted" : "text"} style={styles.text}>
          {text}
        </Text>
        {canConfirm && (
          <IconButton
            icon="pencil"
            iconSize={18}
            color="textSecondary"
            label={t("recordings.summary.editLabel", { text })}
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        )}
      </View>
      <View style={styles.actionRow}>
        <TimeButton startSec={item.startSec} playback={playback} />
        <View style={styles.actions}>
          {state !== "proposed" && (
            <Badge
              tone={state === "confirmed" ? "success" : "neutral"}
              icon={state === "confirmed" ? "check" : undefined}
              label={t(
                state === "confirmed" && kind === "task"
                  ? "recordings.summary.taskCreated"
                  : `recordings.summary.${state}`,
              )}
              style={styles.badge}
            />
          )}
          {allowedActions.includes("dismiss") && (
            <Button
              {...describeAction(t("recordings.summary.dismiss"))}
              variant="subtle"
              isLoading={isDismissing}
              onPress={() => dismissItem({ id: itemId }).unwrap().catch(showErrorToast)}
            />
          )}
          {canConfirm && (
            <Button
              {...describeAction(t("common.confirm"))}
              variant={kind === "decision" ? "primary" : "secondary"}
              isLoading={isConfirming}
              onPress={() => confirmProposal().catch(showErrorToast)}
            />
          )}
          {allowedActions.includes("create_task") && (
            <Button {...describeAction(t("recordings.summary.createTask"))} onPress={createTask} />
          )}
        </View>
      </View>
      <TextEditDrawer
        title={t("recordings.summary.editAndConfirm")}
        label={t("recordings.summary.text")}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        initialText={text}
        maxLength={MAX_TEXT_LENGTH}
        submitLabel={t("common.confirm")}
        onSubmit={confirmProposal}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  textRow: { flexDirection: "row", alignItems: "flex-start" },
  text: { flex: 1 },
  editButton: { marginVertical: -10, marginRight: -10 },
  actionRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  actions: {
    flex: 1,
    minHeight: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: spacing.xl,
  },
  badge: { alignSelf: "center" },
});
