import { StyleSheet, View } from "react-native";

import { radius, type Tone, useTheme } from "../../../core/theme";
import { Icon, Spinner, Text } from "../../../shared/components";

const EXTENSION_PATTERN = /\.([a-z0-9]{1,4})$/i;

interface FileIconProps {
  fileName: string;
  tone?: Tone;
  isLoading?: boolean;
}

/** A tile with the file's extension, or a generic icon if it has none. */
export function FileIcon({ fileName, tone = "neutral", isLoading = false }: FileIconProps) {
  const { colors } = useTheme();
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1]?.toUpperCase();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      {isLoading ? (
        <Spinner />
      ) : extension ? (
        <Text variant="tabLabel" color={tone} allowFontScaling={false} style={styles.extension}>
          {extension}
        </Text>
      ) : (
        <Icon name="file" size={20} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  extension: { fontWeight: "600" },
});
