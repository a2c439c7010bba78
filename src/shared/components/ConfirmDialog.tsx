import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { radius, spacing, useTheme } from "../../core/theme";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Text } from "./Text";

export interface ConfirmOptions {
  /** A question that names the object, such as `Delete "Q4 audit"?`. */
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={t("common.closeDialog")}
        style={styles.modal}
        contentContainerStyle={[styles.surface, { backgroundColor: colors.overlay }]}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
          </ScrollView>
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => onAnswer(false)}
            />
            <Button
              variant={isDestructive ? "destructive" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: "center", padding: spacing.lg },
  surface: { width: "100%", maxWidth: 400, maxHeight: "100%", borderRadius: radius.drawer },
  dialog: { flexShrink: 1, gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.sm },
});
