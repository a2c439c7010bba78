import type { LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import type { StackParams } from "./routes";

/** Paths of `quorate://` links. Query parameters become route params. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ["quorate://"],
  // The default gives up after 150 ms, which drops the link of a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      AcceptInvitation: "accept-invitation",
      ResetPassword: "reset-password",

      Tabs: {
        screens: {
          Home: "",
          Meetings: "meetings",
          Tasks: "tasks",
          Risks: "risks",
          Dashboard: "dashboard",
        },
      },
      MeetingDetail: "meetings/:meetingId",
      MinutesEditor: "meetings/:meetingId/minutes",
      Recording: "recordings/:recordingId",
      TaskDetail: "tasks/:taskId",
      RiskDetail: "risks/:riskId",
      Notifications: "notifications",
      Search: "search",
      Settings: "settings",
    },
  },
};
