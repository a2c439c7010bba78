import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";

import { radius, spacing, useTheme } from "../../../core/theme";
import { getErrorMessage, getErrorStatus } from "../../../shared/api/errors";
import { Banner, Button, Field, Text } from "../../../shared/components";

const OTP_LENGTH = 6;

interface OtpFormProps {
  /** Rejects on failure, as a mutation's `unwrap()` does. */
  onSubmit: (otpCode: string) => Promise<unknown>;
  autoFocus?: boolean;
}

/** Six cells for an authenticator code, which is submitted with its last digit. */
export function OtpForm({ onSubmit, autoFocus }: OtpFormProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [otpCode, setOtpCode] = useState("");
  const [error, setError] = useState<unknown>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A paste or autofill can fire two changes before the next render, and each would be counted.
  const isSubmittingRef = useRef(false);

  async function submitCode(completeCode: string) {
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setError(undefined);
    try {
      await onSubmit(completeCode);
    } catch (submitError) {
      setError(submitError);
      if (getErrorStatus(submitError) === 401) setOtpCode("");
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  function changeCode(text: string) {
    const digits = (text.match(/\p{Nd}/gu) ?? []).slice(0, OTP_LENGTH).join("");
    if (isSubmittingRef.current || digits === otpCode) return;
    setOtpCode(digits);
    if (digits.length === OTP_LENGTH) void submitCode(digits);
  }

  const idleBorderColor = error && !otpCode ? colors.errorSolid : colors.border;
  return (
    <>
      <Field label={t("auth.twoFactor.code")}>
        <CodeField
          aria-label={t("auth.twoFactor.code")}
          value={otpCode}
          onChangeText={changeCode}
          cellCount={OTP_LENGTH}
          // Authenticators copy codes as "123 456", which the default limit would truncate.
          maxLength={2 * OTP_LENGTH}
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          inputMode="numeric"
          keyboardAppearance={isDark ? "dark" : "light"}
          rootStyle={styles.cells}
          renderCell={({ index, symbol, isFocused }) => (
            <View
              key={index}
              aria-hidden
              style={[styles.cell, { borderColor: isFocused ? colors.accent : idleBorderColor }]}
            >
              <Text variant="pageTitle" maxFontSizeMultiplier={1.4}>
                {symbol}
              </Text>
            </View>
          )}
        />
      </Field>
      {!!error && <Banner tone="error" isRounded message={getErrorMessage(error)} />}
      <Button
        label={t("auth.twoFactor.submit")}
        disabled={otpCode.length < OTP_LENGTH}
        isLoading={isSubmitting}
        onPress={() => submitCode(otpCode)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 56,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
