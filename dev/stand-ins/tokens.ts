import type { Tokens, TokenStorage } from "../../src/core/services/tokens";

const STORAGE_KEY = "quorate.tokens";

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null") as Tokens | null,
  saveTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
