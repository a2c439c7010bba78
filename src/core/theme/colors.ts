/** The meaning of a status colour. Each tone has a foreground and a tint to show it on. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "error";

export const lightColors = {
  background: "#FFFFFF",
  surface: "#FAFAFA",
  fill: "#F4F4F5",
  divider: "#E4E4E7",
  border: "#D1D1D6",
  backdrop: "rgba(0, 0, 0, 0.48)",
  overlay: "#FFFFFF",

  text: "#1A1A1E",
  textSecondary: "#51525C",
  textMuted: "#70707B",

  primary: "#1A1A1E",
  onPrimary: "#FFFFFF",

  neutral: "#51525C",
  neutralTint: "#F4F4F5",
  accent: "#004EEB",
  accentTint: "#EFF4FF",
  success: "#067647",
  successTint: "#DCFAE6",
  warning: "#B54708",
  warningTint: "#FEF0C7",
  error: "#B42318",
  errorTint: "#FEE4E2",

  accentSolid: "#2970FF",
  errorSolid: "#D92D20",
  onSolid: "#FFFFFF",

  neutralSolid: "#A0A0AB",
  successSolid: "#17B26A",
  warningSolid: "#F79009",

  lowRisk: "#75E0A7",
  lowRiskTint: "#DCFAE6",
  mediumRisk: "#FDE272",
  mediumRiskTint: "#FEF7C3",
  highRisk: "#F7B27A",
  highRiskTint: "#FDEAD7",
  criticalRisk: "#D92D20",
  criticalRiskTint: "#FEE4E2",
  onRisk: "#1A1A1E",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#131316",
  surface: "#1A1A1E",
  fill: "#26272B",
  divider: "#26272B",
  border: "#3F3F46",
  backdrop: "rgba(0, 0, 0, 0.64)",
  overlay: "#1A1A1E",

  text: "#FAFAFA",
  textSecondary: "#D1D1D6",
  textMuted: "#A0A0AB",

  primary: "#F4F4F5",
  onPrimary: "#1A1A1E",

  neutral: "#D1D1D6",
  neutralTint: "#26272B",
  accent: "#84ADFF",
  accentTint: "#002266",
  success: "#75E0A7",
  successTint: "#053321",
  warning: "#FEC84B",
  warningTint: "#4E1D09",
  error: "#FDA29B",
  errorTint: "#55160C",

  accentSolid: "#2970FF",
  errorSolid: "#D92D20",
  onSolid: "#FFFFFF",

  neutralSolid: "#A0A0AB",
  successSolid: "#17B26A",
  warningSolid: "#F79009",

  lowRisk: "#75E0A7",
  lowRiskTint: "#12291F",
  mediumRisk: "#FDE272",
  mediumRiskTint: "#2E2A14",
  highRisk: "#F7B27A",
  highRiskTint: "#382415",
  criticalRisk: "#D92D20",
  criticalRiskTint: "#421A17",
  onRisk: "#1A1A1E",
};

/** The logo's colours, which are the same in both themes. */
export const brandColors = { tile: "#1A1A1E", ring: "#FFFFFF", check: "#528BFF" };
