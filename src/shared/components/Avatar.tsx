import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../core/theme";
import { getInitials } from "../utils/initials";
import { Text } from "./Text";

const AVATAR_SIZES = {
  tiny: { side: 24, fontSize: 9, borderRadius: 8 },
  small: { side: 28, fontSize: 11, borderRadius: 8 },
  medium: { side: 36, fontSize: 14, borderRadius: 8 },
  large: { side: 40, fontSize: 16, borderRadius: 8 },
  huge: { side: 64, fontSize: 24, borderRadius: 16 },
};

type AvatarSize = keyof typeof AVATAR_SIZES;

interface InitialsTileProps {
  text: string;
  size: AvatarSize;
  label?: string;
}

function InitialsTile({ text, size, label }: InitialsTileProps) {
  const { colors } = useTheme();
  const { side, fontSize, borderRadius } = AVATAR_SIZES[size];
  return (
    <View
      accessible={!!label}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: colors.fill },
      ]}
    >
      <Text
        variant="labelStrong"
        color="textSecondary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: side }}
      >
        {text}
      </Text>
    </View>
  );
}

interface AvatarProps {
  name: string;
  size?: AvatarSize;
  /** Set it where the name is not shown beside the avatar, so that screen readers announce it. */
  isLabelled?: boolean;
}

export function Avatar({ name, size = "medium", isLabelled = false }: AvatarProps) {
  return (
    <InitialsTile text={getInitials(name)} size={size} label={isLabelled ? name : undefined} />
  );
}

interface AvatarGroupProps {
  names: string[];
  /** The size of the whole group, where `names` holds only its first members. */
  totalCount?: number;
  /** The number of tiles, including the one that shows the remainder. */
  maxTileCount?: number;
}

export function AvatarGroup({
  names,
  totalCount = names.length,
  maxTileCount = 2,
}: AvatarGroupProps) {
  const { t } = useTranslation();
  const visibleNames = names.slice(0, totalCount > maxTileCount ? maxTileCount - 1 : maxTileCount);
  const remainingCount = totalCount - visibleNames.length;
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.peopleCount", { count: totalCount })}
      style={styles.group}
    >
      {visibleNames.map((name, index) => (
        <Avatar key={index} name={name} size="tiny" />
      ))}
      {remainingCount > 0 && <InitialsTile text={`+${remainingCount}`} size="tiny" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  group: { flexDirection: "row", gap: 3 },
});
