import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../Text";

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the control while it has no error. */
  hint?: string;
}

interface FieldProps extends PropsWithChildren, FieldLabelProps {
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, isOptional = false, hint, error, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="bodySmall" color="textMuted">
            {t("common.optional")}
          </Text>
        )}
      </View>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="bodySmall" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="bodySmall" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 },
});
