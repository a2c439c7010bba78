import type { FeatureScreens } from "../../core/navigation/routes";
import { PasswordEditorPage } from "./pages/PasswordEditorPage";
import { SettingsPage } from "./pages/SettingsPage";
import { TwoFactorSettingsPage } from "./pages/TwoFactorSettingsPage";

export const settingsScreens: FeatureScreens = {
  signedIn: {
    Settings: SettingsPage,
    PasswordEditor: PasswordEditorPage,
    TwoFactorSettings: TwoFactorSettingsPage,
  },
};
