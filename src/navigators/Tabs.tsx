import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabParams } from "../core/navigation/routes";
import { getScreens } from "./screens";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";

const TAB_ORDER: (keyof TabParams)[] = ["Home", "Meetings", "Tasks", "Risks", "Dashboard"];

const Tab = createBottomTabNavigator<TabParams>();
const pages = getScreens("tabs");

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({ header: () => <TabHeader tabName={route.name} /> })}
    >
      {TAB_ORDER.map(
        (name) => pages[name] && <Tab.Screen key={name} name={name} component={pages[name]} />,
      )}
    </Tab.Navigator>
  );
}
