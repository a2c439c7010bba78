import { NavigationContainer } from "@react-navigation/native";
import type { ComponentProps, PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { i18n } from "./core/i18n";
import type { StackParams } from "./core/navigation/routes";
import { type Services, ServicesContext } from "./core/services";
import { ThemeProvider, useTheme } from "./core/theme";
import { useLanguagePreference } from "./hooks/useLanguagePreference";
import { useRefetchTriggers } from "./hooks/useRefetchTriggers";
import { OverlayProvider } from "./shared/components";
import type { AppStore } from "./store";

type ContainerProps = Omit<ComponentProps<typeof NavigationContainer<StackParams>>, "children">;

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
  navigationProps: ContainerProps;
}

/** Every context that a page needs; shared by the app and the page tests. */
export function AppProviders({ services, store, navigationProps, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider>
                  <NavigationProvider {...navigationProps}>{children}</NavigationProvider>
                </ThemeProvider>
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function NavigationProvider({ children, ...containerProps }: PropsWithChildren<ContainerProps>) {
  const { colors, navigationTheme } = useTheme();
  useLanguagePreference();
  useRefetchTriggers();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <NavigationContainer theme={navigationTheme} {...containerProps}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
