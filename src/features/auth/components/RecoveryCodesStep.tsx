import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../core/theme";
import { Button, Card, Text } from "../../../shared/components";
import { useHardwareBack } from "../hooks/useHardwareBack";
import { CopyButton } from "./CopyButton";
import { EntryScreen } from "./EntryScreen";

interface RecoveryCodesStepProps {
  recoveryCodes: string[];
  onDone: () => void;
}

export function RecoveryCodesStep({ recoveryCodes, onDone }: RecoveryCodesStepProps) {
  const { t } = useTranslation();
  // The codes are shown once, so only the button leaves this step.
  useHardwareBack(null);

  return (
    <EntryScreen
      icon="key-round"
      title={t("auth.recoveryCodes.title")}
      description={t("auth.recoveryCodes.description")}
    >
      <Card variant="filled" style={styles.codes}>
        {recoveryCodes.map((code) => (
          <Text key={code} selectable variant="rowTitle" align="center" style={styles.code}>
            {code}
          </Text>
        ))}
      </Card>
      <CopyButton label={t("auth.recoveryCodes.copy")} text={recoveryCodes.join("\n")} />
      <Button label={t("auth.recoveryCodes.done")} onPress={onDone} />
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  code: { flexGrow: 1, minWidth: "45%", fontVariant: ["tabular-nums"] },
});
