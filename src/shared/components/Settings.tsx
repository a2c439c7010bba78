import { Children, Fragment, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { radius, spacing, useIsNarrow, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ListRow } from "./ListRow";
import { Switch } from "./Switch";
import { Text } from "./Text";

interface SettingGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function SettingGroup({ title, footnote, children }: SettingGroupProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text role="heading" variant="labelStrong" color="textSecondary">
          {title}
        </Text>
      )}
      <View style={[styles.rows, { borderColor: colors.divider }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footnote && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface SettingTextProps {
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SettingRowProps extends SettingTextProps {
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingRow({
  label,
  description,
  icon,
  value,
  isDestructive = false,
  disabled,
  onPress,
}: SettingRowProps) {
  const isValueBelow = useIsNarrow() && !description;
  return (
    <ListRow
      title={label}
      titleColor={isDestructive ? "error" : "text"}
      titleLineCount={0}
      subtitle={isValueBelow ? value : description}
      leading={icon && <Icon name={icon} color={isDestructive ? "error" : "textSecondary"} />}
      trailing={
        !!value &&
        !isValueBelow && (
          <Text variant="bodySmall" color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        )
      }
      hasChevron={!!onPress && !isDestructive}
      hasDivider={false}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

interface SwitchRowProps extends SettingTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
  hasGutter?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
  hasGutter,
}: SwitchRowProps) {
  return (
    <ListRow
      title={label}
      titleLineCount={0}
      subtitle={description}
      leading={icon && <Icon name={icon} color="textSecondary" />}
      trailing={<Switch value={value} disabled={disabled} />}
      aria-label={label}
      isChecked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      hasDivider={false}
      hasGutter={hasGutter}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { overflow: "hidden", borderWidth: 1, borderRadius: radius.card },
  value: { maxWidth: "45%" },
});
