import type { ColorName } from "../../../core/theme";
import type { RiskLevel } from "../../../shared/api/generated";

export const RATINGS = [1, 2, 3, 4, 5] as const;

export type RatingName = "probability" | "severity";

/** In ascending order. */
export const RISK_LEVELS: RiskLevel[] = ["low", "medium", "high", "critical"];

/** Mirrors the server's `SCORE_RANGE_BY_LEVEL`, for a score that is not saved yet. */
export function getRiskLevel(score: number): RiskLevel {
  if (score >= 20) return "critical";
  if (score >= 10) return "high";
  return score >= 5 ? "medium" : "low";
}

export function getLevelColors(level: RiskLevel): Record<"fill" | "tint" | "text", ColorName> {
  return {
    fill: `${level}Risk`,
    tint: `${level}RiskTint`,
    text: level === "critical" ? "onSolid" : "onRisk",
  };
}
