import { useTranslation } from "react-i18next";

import type { Tone } from "../../../core/theme";
import type { TaskPriority } from "../../../shared/api/generated";
import { Badge } from "../../../shared/components";

export const PRIORITY_TONES: Record<TaskPriority, Tone> = {
  low: "neutral",
  medium: "accent",
  high: "warning",
  critical: "error",
};

export function PriorityBadge({ priority }: { priority: TaskPriority }) {
  const { t } = useTranslation();
  return <Badge label={t(`tasks.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />;
}
