import { useState } from "react";

import { SelectDrawer, type SelectOption } from "../SelectDrawer";
import type { FieldLabelProps } from "./Field";
import { PickerField } from "./PickerField";
import { useFormField } from "./useFormField";

interface SelectFieldProps<Value> extends FieldLabelProps {
  name: string;
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string | number>({
  name,
  options,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value | null>(name);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        text={selectedOption?.label}
        leading={selectedOption?.leading}
        error={error}
        onPress={() => setIsDrawerOpen(true)}
        {...fieldProps}
      />
      <SelectDrawer
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={setValue}
      />
    </>
  );
}
