import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabParams } from "../core/navigation/routes";
import { DashboardPage } from "../features/dashboard/pages/DashboardPage";
import { HomePage } from "../features/home/pages/HomePage";
import { MeetingsPage } from "../features/meetings/pages/MeetingsPage";
import { RisksPage } from "../features/risks/pages/RisksPage";
import { TasksPage } from "../features/tasks/pages/TasksPage";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({ header: () => <TabHeader tabName={route.name} /> })}
    >
      <Tab.Screen name="Home" component={HomePage} />
      <Tab.Screen name="Meetings" component={MeetingsPage} />
      <Tab.Screen name="Tasks" component={TasksPage} />
      <Tab.Screen name="Risks" component={RisksPage} />
      <Tab.Screen name="Dashboard" component={DashboardPage} />
    </Tab.Navigator>
  );
}
