import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useLanguageReport } from "../hooks/useLanguageReport";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { usePushMessages } from "../hooks/usePushMessages";
import { useTimeZoneReport } from "../hooks/useTimeZoneReport";
import { useConfirmCleanup } from "../shared/components";
import { getScreens } from "./screens";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

export function SignedInStack() {
  // A dialog can name a record, and must not stay open over the sign-in page.
  useConfirmCleanup();
  useLanguageReport();
  useLiveUpdates();
  usePushMessages();
  useTimeZoneReport();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        // Editors slide up but are not native modals, which would cover drawers and toasts on iOS.
        animation: route.name.endsWith("Editor") ? "slide_from_bottom" : "default",
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(getScreens("signedIn")).map(([name, Page]) => (
        <Stack.Screen key={name} name={name} component={Page} />
      ))}
    </Stack.Navigator>
  );
}
