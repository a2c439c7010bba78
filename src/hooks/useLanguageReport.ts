import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../core/connectivity";
import type { Language } from "../core/i18n";
import { useUpdateMeMutation } from "../shared/api/me";
import { useAppDispatch, useAppSelector } from "../store";
import { languageSelected, selectLanguage } from "../store/preferencesSlice";
import { useCurrentMember } from "./useCurrentMember";
import { useLanguage } from "./useLanguagePreference";

/** Keeps the member's `locale`, which is the language of their mail, equal to the app's language. */
export function useLanguageReport(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const hasSelection = useAppSelector(selectLanguage) !== null;
  const isOnline = useIsOnline();
  const { locale } = useCurrentMember();
  const [updateMe] = useUpdateMeMutation();

  // Not reactive to `locale`: two devices in different languages would overwrite each other in a loop.
  const reportLanguage = useEffectEvent((appLanguage: Language) => {
    if (locale === appLanguage) return;
    // A new device adopts the member's language. English is the default, and so not a choice.
    if (!hasSelection && locale !== "en") dispatch(languageSelected(locale));
    else void updateMe({ meUpdate: { locale: appLanguage } });
  });

  useEffect(() => {
    if (isOnline) reportLanguage(language);
  }, [isOnline, language]);
}
