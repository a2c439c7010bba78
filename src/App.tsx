import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { AppProviders } from "./AppProviders";
import { linking } from "./core/navigation/linking";
import type { Services } from "./core/services";
import { IntegrityGate } from "./features/auth/components/IntegrityGate";
import { TaskSwitcherMask } from "./features/auth/components/TaskSwitcherMask";
import { RecordingsHost } from "./features/recordings/components/RecordingsHost";
import { CrashPage } from "./navigators/CrashPage";
import { RootNavigator } from "./navigators/RootNavigator";
import { startStore } from "./store/startStore";

void SplashScreen.preventAutoHideAsync();

const navigationProps = { linking, documentTitle: { enabled: false } };

/** `children` are mounted beside the screens, inside every provider. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { store, restoration } = startStore(services);

  useEffect(() => {
    void restoration.finally(SplashScreen.hide);
  }, [restoration]);

  return (
    <AppProviders services={services} store={store} navigationProps={navigationProps}>
      <IntegrityGate>
        <RecordingsHost>
          <ErrorBoundary FallbackComponent={CrashPage}>
            <RootNavigator />
          </ErrorBoundary>
        </RecordingsHost>
      </IntegrityGate>
      <TaskSwitcherMask />
      {children}
    </AppProviders>
  );
}
