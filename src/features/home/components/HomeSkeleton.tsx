import { StyleSheet } from "react-native";

import { radius, spacing } from "../../../core/theme";
import { ListSkeleton, Skeleton, SkeletonBlock } from "../../../shared/components";

export function HomeSkeleton() {
  return (
    <>
      <Skeleton style={styles.top}>
        <SkeletonBlock height={136} borderRadius={radius.card} />
        <SkeletonBlock width="32%" height={20} />
      </Skeleton>
      <ListSkeleton rowCount={5} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
