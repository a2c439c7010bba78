import type { Variant } from "../screens/ScreenSession";

const SMALL_VIEWPORT = { width: 320, height: 568 };

export const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: { colorScheme: "dark" },
  kannada: { language: "kn", locale: "kn-IN", viewport: SMALL_VIEWPORT },
  spanish: { language: "es", locale: "es-ES", viewport: SMALL_VIEWPORT },
  "large-text": { fontScale: 2 },
};
