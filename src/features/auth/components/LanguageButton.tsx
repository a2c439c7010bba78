import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LANGUAGE_NAMES } from "../../../core/i18n";
import { spacing } from "../../../core/theme";
import { useLanguage } from "../../../hooks/useLanguagePreference";
import { Icon, Text, Touchable } from "../../../shared/components";
import { LanguageDrawer } from "./LanguageDrawer";

export function LanguageButton() {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("common.labelledValue", { label: t("auth.language"), value: languageName })}
        onPress={() => setIsDrawerOpen(true)}
        style={styles.button}
      >
        <Icon name="languages" size={18} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary">
          {languageName}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <LanguageDrawer isOpen={isDrawerOpen} onClose={() => setIsDrawerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    marginTop: "auto",
  },
});
