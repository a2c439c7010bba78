import type { ComponentType } from "react";

import type { FeatureScreens } from "../core/navigation/routes";
import { adminScreens } from "../features/admin/screens";
import { approvalsScreens } from "../features/approvals/screens";
import { authScreens } from "../features/auth/screens";
import { dashboardScreens } from "../features/dashboard/screens";
import { historyScreens } from "../features/history/screens";
import { homeScreens } from "../features/home/screens";
import { meetingsScreens } from "../features/meetings/screens";
import { minutesScreens } from "../features/minutes/screens";
import { notificationsScreens } from "../features/notifications/screens";
import { recordingsScreens } from "../features/recordings/screens";
import { risksScreens } from "../features/risks/screens";
import { searchScreens } from "../features/search/screens";
import { settingsScreens } from "../features/settings/screens";
import { tasksScreens } from "../features/tasks/screens";

const FEATURES = [
  adminScreens,
  approvalsScreens,
  authScreens,
  dashboardScreens,
  historyScreens,
  homeScreens,
  meetingsScreens,
  minutesScreens,
  notificationsScreens,
  recordingsScreens,
  risksScreens,
  searchScreens,
  settingsScreens,
  tasksScreens,
];

/** Returns every feature's pages for `navigator`, by route name. */
export function getScreens(navigator: keyof FeatureScreens): Record<string, ComponentType> {
  return Object.assign({}, ...FEATURES.map((feature) => feature[navigator]));
}
