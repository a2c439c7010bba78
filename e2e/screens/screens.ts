/** Every screen, drawer and dialog, for the screenshots command and the accessibility test. */
import { ACCOUNT_SCREENS, SIGNED_OUT_SCREENS } from "./accountScreens";
import { MEETING_SCREENS, RECORDING_SCREENS } from "./meetingScreens";
import type { Screen } from "./types";
import { HOME_SCREENS, RISK_SCREENS, TASK_SCREENS } from "./workScreens";

export const SCREENS: Screen[] = [
  ...SIGNED_OUT_SCREENS,
  ...HOME_SCREENS,
  ...MEETING_SCREENS,
  ...RECORDING_SCREENS,
  ...TASK_SCREENS,
  ...RISK_SCREENS,
  ...ACCOUNT_SCREENS,
];
