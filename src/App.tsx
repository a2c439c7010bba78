import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { persistStore } from "redux-persist";

import { AppProviders } from "./AppProviders";
import { linking } from "./core/navigation/linking";
import type { Services } from "./core/services";
import { IntegrityGate } from "./features/auth/components/IntegrityGate";
import { TaskSwitcherMask } from "./features/auth/components/TaskSwitcherMask";
import { RecordingsHost } from "./features/recordings/components/RecordingsHost";
import { CrashPage } from "./navigators/CrashPage";
import { RootNavigator } from "./navigators/RootNavigator";
import { createStore } from "./store";
import { restoreSession } from "./store/sessionThunks";

void SplashScreen.preventAutoHideAsync();

const navigationProps = { linking, documentTitle: { enabled: false } };

/** `children` are mounted beside the screens, inside every provider. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createStore(services));

  // The session is restored after the cache, so that a signed-out start purges what was stored.
  useEffect(() => {
    persistStore(
      store,
      null,
      () => void store.dispatch(restoreSession()).finally(SplashScreen.hide),
    );
  }, [store]);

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
