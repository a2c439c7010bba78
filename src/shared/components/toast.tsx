import { toast } from "@backpackapp-io/react-native-toast";
import { StyleSheet, View } from "react-native";

import { floatingShadow, radius, spacing, type Tone, useTheme } from "../../core/theme";
import { getErrorMessage } from "../api/errors";
import { TONE_ICONS } from "./Banner";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

function ToastContent({ message, tone, width }: { message: string; tone: Tone; width?: number }) {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      style={[styles.toast, { width, backgroundColor: colors.overlay, borderColor: colors.border }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function showToast(message: string, tone: Tone = "success"): void {
  toast(message, {
    // A repeated message replaces its earlier toast.
    id: message,
    accessabilityMessage: message,
    duration: tone === "error" ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    disableShadow: true,
    // Touches reach the header controls that the toast covers.
    styles: { pressable: { pointerEvents: "none" } },
    customToast: ({ width }) => <ToastContent message={message} tone={tone} width={width} />,
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
  message: { flex: 1 },
});
