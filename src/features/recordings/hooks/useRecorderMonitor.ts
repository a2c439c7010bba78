import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { showToast } from "../../../shared/components";
import { useAppDispatch, useAppSelector } from "../../../store";
import { pollRecorder } from "../model/recorderThunks";
import { getRecorderWarning } from "../model/recorderWarning";

const POLL_INTERVAL_MS = 200;

/** Polls the recorder, since iOS reports no interruption, and announces each new warning. */
export function useRecorderMonitor(): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const hasOpenSegment = useAppSelector(
    ({ recorder: { active } }) => !!active && active.phase !== "paused",
  );
  const warning = useAppSelector(
    ({ recorder: { active } }) => active && getRecorderWarning(active),
  );

  useEffect(() => {
    if (!hasOpenSegment) return;
    const timer = setInterval(async () => {
      const hasReachedCap = await dispatch(pollRecorder());
      if (hasReachedCap) showToast(t("recordings.recorder.capReached"), "warning");
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasOpenSegment, t]);

  useEffect(() => {
    if (warning) haptics.playImpact();
  }, [haptics, warning]);
}
