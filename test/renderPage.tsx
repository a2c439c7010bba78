import { toast } from "@backpackapp-io/react-native-toast";
import { createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";

import { AppProviders } from "../src/AppProviders";
import { createTestStore, type EnvironmentOptions } from "./environment";

const Stack = createNativeStackNavigator();

// The toast library keeps its state in a module variable.
afterEach(() => act(() => toast.remove()));

/**
 * Renders `Page` on top of an empty screen, with the app's providers and the real store.
 * `onNavigate(name, params)` records each navigate, push or replace; the page stays mounted.
 */
export async function renderPage(
  Page,
  { params, ...options }: EnvironmentOptions & { params?: object } = {},
) {
  const { api, services, store } = await createTestStore(options);
  const navigation = createNavigationContainerRef();
  const onNavigate = jest.fn();
  const navigationProps = {
    ref: navigation,
    initialState: { routes: [{ name: "Previous" }, { name: "Page", params }] },
    onUnhandledAction: ({ payload }) => onNavigate(payload?.name, payload?.params),
  };

  render(
    <AppProviders services={services} store={store} navigationProps={navigationProps}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">{() => null}</Stack.Screen>
        <Stack.Screen name="Page" component={Page} />
      </Stack.Navigator>
    </AppProviders>,
  );
  await act(async () => {});

  return {
    api,
    services,
    store,
    onNavigate,
    goBack: () => act(async () => navigation.goBack()),
    isPageOpen: () => navigation.getCurrentRoute()?.name === "Page",
    setOnline: (isOnline: boolean) => act(async () => services.connectivity.setOnline(isOnline)),
  };
}
