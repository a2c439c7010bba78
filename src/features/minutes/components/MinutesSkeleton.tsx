import { StyleSheet } from "react-native";

import { spacing } from "../../../core/theme";
import { Skeleton, SkeletonBlock } from "../../../shared/components";

export function MinutesSkeleton() {
  return (
    <Skeleton style={styles.lines}>
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="100%" />
      <SkeletonBlock width="92%" />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.md },
});
