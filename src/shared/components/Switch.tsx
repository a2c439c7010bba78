import { Switch as PaperSwitch } from "react-native-paper";

import { useTheme } from "../../core/theme";

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <PaperSwitch
      // The native switch, unlike `View`, does not translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      color={colors.accentSolid}
      hitSlop={12}
    />
  );
}
