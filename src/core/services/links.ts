import * as Linking from "expo-linking";

export interface Links {
  /** Opens `url` outside the app. Rejects if no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const deviceLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
