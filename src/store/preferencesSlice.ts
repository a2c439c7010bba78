import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Language } from "../core/i18n";

interface PreferencesState {
  /** Null follows the device's language. */
  language: Language | null;
  /** The organisation code of the last sign-in. */
  orgCode: string;
}

const initialState: PreferencesState = { language: null, orgCode: "" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    orgCodeRemembered(state, action: PayloadAction<string>) {
      state.orgCode = action.payload;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectOrgCode: (state) => state.orgCode,
  },
});

export const { languageSelected, orgCodeRemembered } = preferencesSlice.actions;
export const { selectLanguage, selectOrgCode } = preferencesSlice.selectors;
