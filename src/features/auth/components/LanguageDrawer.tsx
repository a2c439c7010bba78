import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "../../../core/i18n/languages";
import { useLanguage } from "../../../hooks/useLanguagePreference";
import { type DrawerProps, SelectDrawer } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { languageSelected } from "../../../store/preferencesSlice";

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
