import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../../core/theme";
import type { RiskStatus } from "../../../shared/api/generated";
import { Badge, type IconName, type SelectOption } from "../../../shared/components";

export const RISK_STATUSES: RiskStatus[] = ["identified", "monitoring", "mitigating", "closed"];

const STATUS_TONES: Record<RiskStatus, Tone> = {
  identified: "neutral",
  monitoring: "warning",
  mitigating: "accent",
  closed: "success",
};

export function buildStatusOptions(t: TFunction): SelectOption<RiskStatus>[] {
  return RISK_STATUSES.map((value) => ({
    value,
    label: t(`risks.statuses.${value}`),
    description: t(`risks.statusDescriptions.${value}`),
  }));
}

interface RiskStatusBadgeProps {
  status: RiskStatus;
  trailingIcon?: IconName;
}

export function RiskStatusBadge({ status, trailingIcon }: RiskStatusBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`risks.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      trailingIcon={trailingIcon}
    />
  );
}
