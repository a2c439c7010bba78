import { darkColors, lightColors } from "./colors";

const WCAG_AA_CONTRAST = 4.5;
const TONES = ["neutral", "accent", "success", "warning", "error"];
const COLOR_PAIRS = [
  ...["text", "textSecondary", "textMuted", ...TONES].flatMap((foreground) =>
    ["background", "surface", "overlay"].map((background) => [foreground, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ["onPrimary", "primary"],
  ["onSolid", "errorSolid"],
  ["onSolid", "criticalRisk"],
  ...["lowRisk", "mediumRisk", "highRisk"].map((background) => ["onRisk", background]),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("every text colour of the %s theme has AA contrast", (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < WCAG_AA_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
