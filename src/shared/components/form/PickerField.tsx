import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { IconButton } from "../IconButton";
import { InputButton, type InputButtonProps } from "../InputButton";
import { Field, type FieldLabelProps } from "./Field";

interface PickerFieldProps
  extends
    FieldLabelProps,
    Pick<InputButtonProps, "text" | "placeholder" | "leading" | "icon" | "disabled" | "onPress"> {
  error?: string;
  /** Adds a clear button while the field has `text`. */
  onClear?: () => void;
}

/** A labelled field that shows a chosen value and opens a picker. It holds no form state. */
export function PickerField({
  label,
  isOptional,
  hint,
  error,
  placeholder,
  onPress,
  onClear,
  ...buttonProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { text, disabled } = buttonProps;
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputButton
        aria-label={text ? t("common.labelledValue", { label, value: text }) : label}
        placeholder={placeholder ?? t("common.choose")}
        hasError={!!error}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        action={
          onClear &&
          !!text &&
          !disabled && (
            <IconButton
              icon="x"
              iconSize={18}
              color="textMuted"
              label={t("common.clearField", { label })}
              onPress={onClear}
            />
          )
        }
        {...buttonProps}
      />
    </Field>
  );
}
