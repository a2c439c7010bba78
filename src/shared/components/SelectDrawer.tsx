import type { ReactNode } from "react";
import { View } from "react-native";

import { Drawer, type DrawerProps } from "./Drawer";
import { OptionRow } from "./OptionRow";

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectDrawerProps<Value> extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function SelectDrawer<Value extends string | number>({
  options,
  value,
  onSelect,
  ...drawerProps
}: SelectDrawerProps<Value>) {
  return (
    <Drawer {...drawerProps}>
      <View role="radiogroup" aria-label={drawerProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              drawerProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Drawer>
  );
}
