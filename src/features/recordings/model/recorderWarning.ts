import { type ActiveRecording, isInputSilent } from "../../../store/recorderSlice";
import { WARNING_DURATION_SEC } from "./limits";

/** Returns the most urgent warning, as a key of `recordings.warnings`. */
export function getRecorderWarning(active: ActiveRecording) {
  if (active.phase === "interrupted") return "interrupted";
  if (active.pauseReason === "system") return "stoppedBySystem";
  if (active.pauseReason === "storageFull") return "storageFull";
  if (active.durationSec >= WARNING_DURATION_SEC) return "nearCap";
  return isInputSilent(active) ? "silent" : null;
}
