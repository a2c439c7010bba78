import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES } from "../../../core/i18n";
import type { PageProps } from "../../../core/navigation/routes";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useLanguage } from "../../../hooks/useLanguagePreference";
import {
  Badge,
  Screen,
  ScrollContent,
  SettingGroup,
  SettingRow,
  Text,
} from "../../../shared/components";
import { LanguageDrawer } from "../../auth/components/LanguageDrawer";
import { ProfileHeader } from "../components/ProfileHeader";
import { useSignOut } from "../hooks/useSignOut";

export function SettingsPage({ navigation }: PageProps<"Settings">) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const language = useLanguage();
  const signOut = useSignOut();
  const [isLanguageDrawerOpen, setIsLanguageDrawerOpen] = useState(false);
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <ProfileHeader name={member.name} email={member.email}>
          <Badge tone="accent" label={t(`admin.roles.${member.role}`)} />
          <Badge label={member.organisation.name} />
        </ProfileHeader>
        {member.role === "admin" && (
          <SettingGroup>
            <SettingRow
              icon="users"
              label={t("admin.title")}
              description={t("settings.adminHint")}
              onPress={() => navigation.navigate("Admin")}
            />
          </SettingGroup>
        )}
        <SettingGroup title={t("settings.preferences")}>
          <SettingRow
            icon="languages"
            label={t("auth.language")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageDrawerOpen(true)}
          />
        </SettingGroup>
        <SettingGroup title={t("settings.security")}>
          <SettingRow
            icon="key-round"
            label={t("settings.password.title")}
            onPress={() => navigation.navigate("PasswordEditor")}
          />
          <SettingRow
            icon="shield-check"
            label={t("settings.twoFactor.title")}
            value={member.twoFactorEnabled ? t("settings.on") : t("settings.off")}
            onPress={() => navigation.navigate("TwoFactorSettings")}
          />
        </SettingGroup>
        <SettingGroup>
          <SettingRow
            isDestructive
            icon="log-out"
            label={t("settings.signOut.label")}
            onPress={signOut}
          />
        </SettingGroup>
        {!!version && (
          <Text variant="caption" color="textMuted" align="center">
            {t("settings.version", { version })}
          </Text>
        )}
      </ScrollContent>
      <LanguageDrawer
        isOpen={isLanguageDrawerOpen}
        onClose={() => setIsLanguageDrawerOpen(false)}
      />
    </Screen>
  );
}
