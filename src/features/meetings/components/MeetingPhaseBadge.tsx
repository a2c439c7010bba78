import { useTranslation } from "react-i18next";

import type { Tone } from "../../../core/theme";
import { Badge } from "../../../shared/components";
import { useNow } from "../../../shared/utils/useNow";
import { getMeetingPhase, type MeetingPhase, type MeetingSchedule } from "../utils/phase";

const PHASE_TONES: Record<MeetingPhase, Tone> = {
  upcoming: "neutral",
  now: "success",
  past: "neutral",
  completed: "success",
  cancelled: "error",
};

export function MeetingPhaseBadge({ meeting }: { meeting: MeetingSchedule }) {
  const { t } = useTranslation();
  const phase = getMeetingPhase(meeting, useNow());
  return (
    <Badge
      label={t(`meetings.phases.${phase}`)}
      tone={PHASE_TONES[phase]}
      hasDot={phase === "now"}
    />
  );
}
