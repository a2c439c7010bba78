import type { TextStyle } from "react-native";

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radius = { control: 8, card: 12, drawer: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 44, smallControl: 36, header: 56 } as const;

export const floatingShadow = "0 4px 12px rgba(0, 0, 0, 0.2)";

/** Line heights are at least 1.4 em, which Devanagari, Telugu and Kannada vowel signs need. */
export const typography = {
  display: { fontSize: 64, lineHeight: 90, fontWeight: "300", fontVariant: ["tabular-nums"] },
  pageTitle: { fontSize: 24, lineHeight: 34, fontWeight: "600" },
  appTitle: { fontSize: 20, lineHeight: 30, fontWeight: "600" },
  cardTitle: { fontSize: 18, lineHeight: 26, fontWeight: "600" },
  sectionTitle: { fontSize: 16, lineHeight: 24, fontWeight: "600" },
  rowTitle: { fontSize: 16, lineHeight: 24, fontWeight: "500" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  bodySmall: { fontSize: 14, lineHeight: 21, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 21, fontWeight: "500" },
  labelStrong: { fontSize: 14, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 18, fontWeight: "500" },
  tabLabel: { fontSize: 11, lineHeight: 16, fontWeight: "400" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
