import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../IconButton";
import { Input, type InputProps } from "../Input";
import { Field, type FieldLabelProps } from "./Field";
import { useFormField } from "./useFormField";

export interface TextFieldProps
  extends
    FieldLabelProps,
    Omit<InputProps, "aria-label" | "value" | "onChangeText" | "onBlur" | "hasError"> {
  name: string;
}

export function TextField({ name, label, isOptional, hint, style, ...inputProps }: TextFieldProps) {
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={setValue}
        // An empty field waits for submission: an error on blur would move the control being pressed.
        onBlur={value ? markTouched : undefined}
        hasError={!!error}
        style={[inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
    </Field>
  );
}

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off" : "eye"}
          iconSize={20}
          color="textMuted"
          label={isRevealed ? t("common.hidePassword") : t("common.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112 },
});
