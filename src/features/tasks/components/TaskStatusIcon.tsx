import { useTranslation } from "react-i18next";

import type { ColorName } from "../../../core/theme";
import type { TaskStatus } from "../../../shared/api/generated";
import { Icon, type IconName } from "../../../shared/components";

const STATUS_ICONS: Record<TaskStatus, { name: IconName; color: ColorName }> = {
  open: { name: "circle", color: "textMuted" },
  in_progress: { name: "circle-dot", color: "accent" },
  in_review: { name: "eye", color: "warning" },
  done: { name: "circle-check", color: "success" },
  cancelled: { name: "ban", color: "textMuted" },
};

export function TaskStatusIcon({ status }: { status: TaskStatus }) {
  const { t } = useTranslation();
  return <Icon {...STATUS_ICONS[status]} size={22} label={t(`tasks.statuses.${status}`)} />;
}
