import * as SecureStore from "expo-secure-store";

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

// One entry holds both tokens, so that a rotation is atomic.
const STORAGE_KEY = "quorate.tokens";

// Uploads need the tokens while the device is locked; backups must not contain them.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  saveTokens: ({ accessToken, refreshToken }) =>
    SecureStore.setItemAsync(
      STORAGE_KEY,
      JSON.stringify({ accessToken, refreshToken }),
      STORAGE_OPTIONS,
    ),
  clearTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
