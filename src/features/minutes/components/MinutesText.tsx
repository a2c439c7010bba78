import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, StyleSheet, View } from "react-native";

import { useServices } from "../../../core/services";
import { spacing, type TextVariant, useTheme } from "../../../core/theme";
import { showToast, Text } from "../../../shared/components";
import { type Block, type BlockKind, parseBlocks, type Span } from "../blocks";

const HEADING_VARIANTS: Partial<Record<BlockKind, TextVariant>> = {
  h1: "appTitle",
  h2: "cardTitle",
  h3: "sectionTitle",
};
const LIST_INDENT = 24;
const MAX_INDENT_DEPTH = 4;

/** Renders minutes HTML as native text: the current minutes, a draft or an approved version. */
export const MinutesText = memo(function MinutesText({ html }: { html: string }) {
  return (
    <View style={styles.blocks}>
      {parseBlocks(html).map((block, index) => (
        <MinutesBlock key={index} block={block} isFirst={index === 0} />
      ))}
    </View>
  );
});

function MinutesBlock({ block, isFirst }: { block: Block; isFirst: boolean }) {
  const { colors } = useTheme();
  const { kind, spans, listDepth, marker, isQuoted } = block;
  const headingVariant = HEADING_VARIANTS[kind];

  if (kind === "rule") return <View style={[styles.rule, { borderColor: colors.divider }]} />;
  if (spans.length === 0 && !marker) return <View style={styles.emptyLine} />;
  return (
    <View
      style={[
        styles.block,
        headingVariant && !isFirst && styles.heading,
        isQuoted && [styles.quote, { borderColor: colors.border }],
        listDepth > 1 && { marginLeft: (Math.min(listDepth, MAX_INDENT_DEPTH) - 1) * LIST_INDENT },
      ]}
    >
      {listDepth > 0 && (
        <Text color="textSecondary" align="right" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text
        selectable
        role={headingVariant && "heading"}
        variant={headingVariant}
        style={styles.text}
      >
        {spans.map((span, index) => (
          <MinutesSpan key={index} span={span} />
        ))}
      </Text>
    </View>
  );
}

function MinutesSpan({ span }: { span: Span }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links } = useServices();
  const { text, url } = span;
  const openLink = (linkUrl: string) =>
    links.openUrl(linkUrl).catch(() => showToast(t("minutes.link.openFailed"), "error"));

  return (
    <NativeText
      role={url ? "link" : undefined}
      onPress={url ? () => void openLink(url) : undefined}
      style={[
        span.isBold && styles.bold,
        span.isItalic && styles.italic,
        (span.isUnderlined || !!url) && styles.underlined,
        span.isStruck && styles.struck,
        !!url && { color: colors.accent },
      ]}
    >
      {text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 6 },
  block: { flexDirection: "row" },
  heading: { marginTop: spacing.md },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  rule: { marginVertical: spacing.md, borderTopWidth: 1 },
  emptyLine: { height: spacing.sm },
  marker: {
    flexShrink: 0,
    minWidth: LIST_INDENT,
    paddingRight: spacing.sm,
    fontVariant: ["tabular-nums"],
  },
  text: { flex: 1 },
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  underlined: { textDecorationLine: "underline" },
  struck: { textDecorationLine: "line-through" },
});
