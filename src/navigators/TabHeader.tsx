import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabParams } from "../core/navigation/routes";
import { sizes, spacing, useTheme } from "../core/theme";
import { useCurrentMember } from "../hooks/useCurrentMember";
import { Avatar, Text, Touchable } from "../shared/components";
import { CreateButton } from "./CreateButton";
import { NotificationsButton } from "./NotificationsButton";

export function TabHeader({ tabName }: { tabName: keyof TabParams }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const member = useCurrentMember();

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <View style={styles.row}>
        <View style={styles.side}>
          <CreateButton />
        </View>
        <Text
          role="heading"
          variant="appTitle"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {t(`navigation.tabs.${tabName}`)}
        </Text>
        <View style={[styles.side, styles.trailingSide]}>
          <NotificationsButton />

          <Touchable
            aria-label={t("navigation.openSettings")}
            onPress={() => navigation.navigate("Settings")}
            style={styles.avatar}
          >
            <Avatar name={member.name} size="large" />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The 40-point controls are centred in 44-point targets, so the padding is 2 less than the gutter.
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter - 2,
  },
  side: { flexDirection: "row", width: 2 * sizes.touchTarget },
  trailingSide: { justifyContent: "flex-end" },
  title: { flex: 1 },
  avatar: { alignItems: "center" },
});
