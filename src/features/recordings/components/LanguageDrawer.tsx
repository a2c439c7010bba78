import { type Language, LANGUAGE_NAMES, LANGUAGES } from "../../../core/i18n/languages";
import { type DrawerProps, SelectDrawer } from "../../../shared/components";

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageDrawerProps extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  value: Language | null;
  onSelect: (language: Language) => void;
}

export function LanguageDrawer(props: LanguageDrawerProps) {
  return <SelectDrawer options={OPTIONS} {...props} />;
}
