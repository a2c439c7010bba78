import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../core/theme";
import { Skeleton, SkeletonBlock } from "../../../shared/components";

export function DashboardSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <View style={styles.tiles}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.tile}>
            <SkeletonBlock height={68} borderRadius={radius.card} />
          </View>
        ))}
      </View>
      <SkeletonBlock height={412} borderRadius={radius.card} />
      <SkeletonBlock height={230} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  tiles: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1 },
});
