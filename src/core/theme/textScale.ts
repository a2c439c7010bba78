import { useWindowDimensions } from "react-native";

import type { TextVariant } from "./metrics";

export const MAX_FONT_SCALE = 2;

const LARGE_TEXT_FONT_SCALE = 1.5;
const NARROW_WIDTH = 350;

/** Headings grow less than body text, as in both systems, and still end up the larger. */
const HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  pageTitle: 1.5,
  appTitle: 1.7,
  cardTitle: 1.85,
};

export function getMaxFontScale(variant: TextVariant): number {
  return HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** True on the smallest phones, and where larger text leaves as little width. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

/** True from the text size at which a row has no width for content beside its title. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
