import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { Avatar, Text } from "../../../shared/components";

interface ProfileHeaderProps extends PropsWithChildren {
  name: string;
  email: string;
}

/** A member's avatar, name and address. `children` are badges. */
export function ProfileHeader({ name, email, children }: ProfileHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={name} size="huge" />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle">
          {name}
        </Text>
        <Text selectable variant="bodySmall" color="textSecondary">
          {email}
        </Text>
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
