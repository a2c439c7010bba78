import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { RICH_TEXT_FORMATS, type RichTextFormat } from "../../../core/services/richText";
import { radius, sizes, spacing, useTheme } from "../../../core/theme";
import { Icon, IconButton, type IconName, Touchable } from "../../../shared/components";

const FORMAT_ICONS: Record<RichTextFormat, IconName> = {
  heading: "heading-1",
  subheading: "heading-2",
  bold: "bold",
  italic: "italic",
  bulletList: "list",
  numberedList: "list-ordered",
};

interface EditorToolbarProps {
  activeFormats: RichTextFormat[];
  onToggleFormat: (format: RichTextFormat) => void;
  onAddLink: () => void;
  onUndo: () => void;
}

export function EditorToolbar({
  activeFormats,
  onToggleFormat,
  onAddLink,
  onUndo,
}: EditorToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="toolbar"
      aria-label={t("minutes.toolbar.label")}
      style={[styles.toolbar, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {RICH_TEXT_FORMATS.map((format) => {
          const isActive = activeFormats.includes(format);
          return (
            <Touchable
              key={format}
              role="switch"
              aria-checked={isActive}
              aria-label={t(`minutes.toolbar.${format}`)}
              onPress={() => onToggleFormat(format)}
              style={[
                styles.toggle,
                isActive && { backgroundColor: colors.accentTint, borderColor: colors.accent },
              ]}
            >
              <Icon name={FORMAT_ICONS[format]} size={20} color={isActive ? "accent" : "text"} />
            </Touchable>
          );
        })}
        <IconButton icon="link" iconSize={20} label={t("minutes.link.add")} onPress={onAddLink} />
        <IconButton
          icon="undo-2"
          iconSize={20}
          label={t("minutes.toolbar.undo")}
          onPress={onUndo}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderTopWidth: 1 },
  buttons: { flexGrow: 1, justifyContent: "space-between", padding: spacing.xs },
  toggle: {
    width: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.control,
  },
});
