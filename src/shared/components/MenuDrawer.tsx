import { StyleSheet } from "react-native";

import { spacing, type Tone } from "../../core/theme";
import { Drawer, type DrawerProps } from "./Drawer";
import { IconCircle } from "./IconCircle";
import type { IconName } from "./icons";
import { ListRow } from "./ListRow";

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  /** `error` marks a destructive action. */
  tone?: Tone;
  onPress: () => void;
}

interface MenuDrawerProps extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  items: MenuItem[];
  hasChevrons?: boolean;
}

export function MenuDrawer({ items, hasChevrons = false, ...drawerProps }: MenuDrawerProps) {
  return (
    <Drawer {...drawerProps}>
      {items.map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          titleColor={item.tone === "error" ? "error" : "text"}
          subtitle={item.description}
          leading={<IconCircle icon={item.icon} tone={item.tone} />}
          hasChevron={hasChevrons}
          hasDivider={false}
          onPress={() => {
            drawerProps.onClose();
            item.onPress();
          }}
          style={!item.description && styles.compactRow}
        />
      ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  compactRow: { paddingVertical: spacing.sm },
});
