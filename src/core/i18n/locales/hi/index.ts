import admin from "./admin.json";
import approvals from "./approvals.json";
import attachments from "./attachments.json";
import auth from "./auth.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import errors from "./errors.json";
import exportStrings from "./exports.json";
import history from "./history.json";
import home from "./home.json";
import meetings from "./meetings.json";
import minutes from "./minutes.json";
import navigation from "./navigation.json";
import notifications from "./notifications.json";
import recordings from "./recordings.json";
import risks from "./risks.json";
import search from "./search.json";
import settings from "./settings.json";
import tasks from "./tasks.json";

export const hi = {
  admin,
  approvals,
  attachments,
  auth,
  common,
  dashboard,
  errors,
  exports: exportStrings,
  history,
  home,
  meetings,
  minutes,
  navigation,
  notifications,
  recordings,
  risks,
  search,
  settings,
  tasks,
};
