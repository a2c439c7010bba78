import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MemberReference } from "../../../shared/api/generated";
import { Avatar, Button, Drawer, type DrawerProps, OptionRow } from "../../../shared/components";
import { MemberSearchList } from "./MemberSearchList";

interface MemberDrawerProps extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  selectedIds: readonly string[];
  excludedIds?: readonly string[];
  /** Keeps the drawer open; `onSelect` is then also called to deselect a member. */
  isMultiple?: boolean;
  includesInactive?: boolean;
  onSelect: (member: MemberReference) => void;
}

/** Picks from the members, by default the active ones. It needs no form. */
export function MemberDrawer({
  selectedIds,
  excludedIds,
  isMultiple = false,
  includesInactive = false,
  onSelect,
  ...drawerProps
}: MemberDrawerProps) {
  const { t } = useTranslation();

  function selectMember(member: MemberReference) {
    if (!isMultiple) drawerProps.onClose();
    onSelect(member);
  }

  return (
    <Drawer isFullHeight {...drawerProps}>
      <MemberSearchList
        isActiveOnly={!includesInactive}
        excludedIds={excludedIds}
        renderMember={(member) => (
          <OptionRow
            role={isMultiple ? "checkbox" : "radio"}
            label={member.name}
            description={member.email}
            leading={<Avatar name={member.name} />}
            isSelected={selectedIds.includes(member.id)}
            onPress={() => selectMember(member)}
          />
        )}
      />
      {isMultiple && (
        <View style={styles.footer}>
          <Button label={t("common.done")} onPress={drawerProps.onClose} />
        </View>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
