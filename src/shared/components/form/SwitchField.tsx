import { SwitchRow } from "../Settings";
import { useFormField } from "./useFormField";

interface SwitchFieldProps {
  name: string;
  label: string;
  description?: string;
}

export function SwitchField({ name, ...rowProps }: SwitchFieldProps) {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow value={value} onChange={setValue} hasGutter={false} {...rowProps} />;
}
