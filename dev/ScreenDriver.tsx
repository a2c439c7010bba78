import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "react-redux";

import { i18n, type Language } from "../src/core/i18n";
import { baseApi } from "../src/shared/api/baseApi";
import type { RootState } from "../src/store";
import { languageSelected } from "../src/store/preferencesSlice";
import { emulateFontScale } from "./stand-ins/fontScale";

/** What the screenshots command and the accessibility test call in the page. */
export interface Driver {
  isReady(): boolean;
  /** Replaces the navigation stack with a newly mounted route. */
  openRoute(name: string, params?: object): void;
  clearCache(): void;
  hasPendingRequest(): boolean;
  selectLanguage(language: Language): void;
  translate(key: string, values: Record<string, string>): string;
  emulateFontScale(fontScale: number): void;
}

// The typed `t` requires the placeholders of its key, which is known here only at run time.
const translate = i18n.t as unknown as (key: string, options: object) => string;

declare global {
  var screenDriver: Driver | undefined;
}

export function ScreenDriver() {
  const navigation = useNavigation();
  const store = useStore<RootState>();

  useEffect(() => {
    globalThis.screenDriver = {
      isReady: () => !!navigation.getState(),
      openRoute: (name, params) =>
        navigation.dispatch(CommonActions.reset({ routes: [{ name, params }] })),
      clearCache: () => store.dispatch(baseApi.util.resetApiState()),
      hasPendingRequest() {
        const { queries, mutations } = store.getState().api;
        const requests = [...Object.values(queries), ...Object.values(mutations)];
        return requests.some((request) => request?.status === "pending");
      },
      selectLanguage: (language) => store.dispatch(languageSelected(language)),
      translate: (key, values) => translate(key, { replace: values }),
      emulateFontScale,
    };
  }, [navigation, store]);

  return null;
}
