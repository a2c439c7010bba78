import { type Language, LANGUAGE_OPTIONS } from "../../../core/i18n/languages";
import { type DrawerProps, SelectDrawer } from "../../../shared/components";

interface LanguageDrawerProps extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  value: Language | null;
  onSelect: (language: Language) => void;
}

export function LanguageDrawer(props: LanguageDrawerProps) {
  return <SelectDrawer options={LANGUAGE_OPTIONS} {...props} />;
}
