import { persistStore } from "redux-persist";

import type { Services } from "../core/services";
import { type AppStore, createStore } from ".";
import { restoreSession } from "./sessionThunks";

interface StartedStore {
  store: AppStore;
  /** Settles once the stored state and the session are restored. */
  restoration: Promise<unknown>;
}

const storesByServices = new WeakMap<Services, StartedStore>();

/**
 * Returns the one store of `services`, which the first call creates and restores. When Android
 * destroys the activity, the app unmounts while the recorder and this runtime keep running.
 */
export function startStore(services: Services): StartedStore {
  let started = storesByServices.get(services);
  if (!started) {
    const store = createStore(services);
    // The session is restored after the cache, so that a signed-out start purges what was stored.
    const restoration = new Promise((resolve) => {
      persistStore(store, null, () => resolve(store.dispatch(restoreSession())));
    });
    started = { store, restoration };
    storesByServices.set(services, started);
  }
  return started;
}
