import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { getScreens } from "./screens";

const Stack = createNativeStackNavigator();

export function SignedOutStack() {
  return (
    <Stack.Navigator initialRouteName="SignIn" screenOptions={{ headerShown: false }}>
      {Object.entries(getScreens("signedOut")).map(([name, Page]) => (
        <Stack.Screen key={name} name={name} component={Page} />
      ))}
    </Stack.Navigator>
  );
}
