import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import { SectionHeader, Text } from "../../../shared/components";

export function AgendaSection({ agenda }: { agenda: string[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      <SectionHeader title={t("meetings.agenda.title")} />
      {agenda.length === 0 && (
        <Text variant="bodySmall" color="textMuted">
          {t("meetings.agenda.empty")}
        </Text>
      )}
      <View role="list" style={styles.items}>
        {agenda.map((text, index) => (
          <View key={index} role="listitem" accessible style={styles.item}>
            <View style={[styles.position, { backgroundColor: colors.fill }]}>
              <Text variant="captionStrong" color="textSecondary" align="center">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.md },
  item: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  position: {
    minWidth: 24,
    minHeight: 24,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
