import { useTranslation } from "react-i18next";

import { type Language, LANGUAGE_NAMES, LANGUAGES } from "../../../core/i18n";
import { useLanguage } from "../../../hooks/useLanguagePreference";
import { type DrawerProps, SelectDrawer, type SelectOption } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { languageSelected } from "../../../store/preferencesSlice";

export const LANGUAGE_OPTIONS: SelectOption<Language>[] = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function LanguageDrawer(drawerProps: Pick<DrawerProps, "isOpen" | "onClose">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SelectDrawer
      title={t("auth.language")}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onSelect={(language) => dispatch(languageSelected(language))}
      {...drawerProps}
    />
  );
}
