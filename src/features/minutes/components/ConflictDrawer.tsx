import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import type { MinutesDetail } from "../../../shared/api/generated";
import { Button, ButtonRow, Card, Drawer, Text, useConfirm } from "../../../shared/components";
import { MinutesByline } from "./MinutesByline";
import { MinutesText } from "./MinutesText";

interface ConflictDrawerProps {
  draftHtml: string;
  minutes: MinutesDetail;
  onClose: () => void;
  /** Receives the text that is to replace `minutes`. */
  onReplace: (html: string) => void;
  onDiscardDraft: () => void;
}

/** Shows the draft and the newer saved version, and lets the author keep either or both. */
export function ConflictDrawer({
  draftHtml,
  minutes,
  onClose,
  onReplace,
  onDiscardDraft,
}: ConflictDrawerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirm = useConfirm();

  async function keepDraft() {
    const isConfirmed = await confirm({
      title: t("minutes.conflict.replace.title"),
      message: t("minutes.conflict.replace.message"),
      confirmLabel: t("minutes.conflict.replace.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) onReplace(draftHtml);
  }

  return (
    <Drawer isOpen isFullHeight title={t("minutes.conflict.title")} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.versions}>
        <View>
          <Text role="heading" variant="sectionTitle">
            {t("minutes.conflict.theirs")}
          </Text>
          <MinutesByline minutes={minutes} />
          <Card variant="filled" style={styles.card}>
            <MinutesText html={minutes.html} />
          </Card>
        </View>
        <View>
          <Text role="heading" variant="sectionTitle">
            {t("minutes.conflict.mine")}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("minutes.conflict.mineDetail")}
          </Text>
          <Card style={styles.card}>
            <MinutesText html={draftHtml} />
          </Card>
        </View>
      </ScrollView>
      <View style={[styles.actions, { borderColor: colors.divider }]}>
        <Button
          label={t("minutes.conflict.keepBoth")}
          onPress={() => onReplace(`${minutes.html}<hr>${draftHtml}`)}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("minutes.conflict.keepTheirs")}
            onPress={onDiscardDraft}
          />
          <Button variant="secondary" label={t("minutes.conflict.keepMine")} onPress={keepDraft} />
        </ButtonRow>
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.sm },
  card: { marginTop: spacing.sm },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
