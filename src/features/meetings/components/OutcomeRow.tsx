import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import {
  type OutcomeKind,
  useDeleteOutcomeMutation,
  useUpdateOutcomeMutation,
} from "../../../shared/api/decisions";
import type { OutcomeDetail } from "../../../shared/api/generated";
import {
  Icon,
  IconButton,
  MenuDrawer,
  showErrorToast,
  showToast,
  Text,
  useConfirm,
} from "../../../shared/components";
import { OutcomeEditDrawer } from "./OutcomeEditDrawer";

interface OutcomeRowProps {
  kind: OutcomeKind;
  outcome: OutcomeDetail;
  isEditable: boolean;
}

export function OutcomeRow({ kind, outcome, isEditable }: OutcomeRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [updateOutcome] = useUpdateOutcomeMutation();
  const [deleteOutcome] = useDeleteOutcomeMutation();
  const [openDrawer, setOpenDrawer] = useState<"menu" | "editor" | null>(null);
  const target = { kind, meetingId: outcome.meetingId, id: outcome.id };

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t(`meetings.outcomes.${kind}.removeQuestion`),
      message: outcome.text,
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteOutcome(target);
    if (error) showErrorToast(error);
    else showToast(t(`meetings.outcomes.${kind}.removed`));
  }

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={kind === "decisions" ? "gavel" : "message-square"}
          size={18}
          color="textSecondary"
        />
      </View>
      <Text selectable style={styles.text}>
        {outcome.text}
      </Text>
      {isEditable && (
        <IconButton
          icon="ellipsis"
          iconSize={20}
          color="textMuted"
          label={t("meetings.outcomes.actions", { text: outcome.text })}
          onPress={() => setOpenDrawer("menu")}
          style={styles.menuButton}
        />
      )}
      <MenuDrawer
        isOpen={openDrawer === "menu"}
        onClose={() => setOpenDrawer((drawer) => (drawer === "menu" ? null : drawer))}
        title={t(`meetings.outcomes.${kind}.label`)}
        items={[
          { label: t("common.edit"), icon: "pencil", onPress: () => setOpenDrawer("editor") },
          { label: t("common.remove"), icon: "trash", tone: "error", onPress: confirmRemoval },
        ]}
      />
      <OutcomeEditDrawer
        kind={kind}
        title={t(`meetings.outcomes.${kind}.edit`)}
        initialText={outcome.text}
        isOpen={openDrawer === "editor"}
        onClose={() => setOpenDrawer(null)}
        onSubmit={(text) => updateOutcome({ ...target, body: { text } }).unwrap()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  icon: { height: 44, justifyContent: "center" },
  text: { flex: 1, paddingVertical: 10 },
  menuButton: { marginHorizontal: -spacing.md },
});
