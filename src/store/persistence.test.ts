import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistStore } from "redux-persist";

import { buildMember, createEnvironment } from "../../test/environment";
import { createErrorResponse } from "../../test/fakeApi";
import { baseApi } from "../shared/api/baseApi";
import { meApi } from "../shared/api/me";
import { createStore } from ".";
import { MAX_CACHE_LENGTH } from "./cachePersistence";
import { languageSelected } from "./preferencesSlice";
import { endSession, restoreSession } from "./sessionThunks";

const { getItem } = baseApi.injectEndpoints({
  endpoints: (build) => ({ getItem: build.query({ query: (id) => `/items/${id}` }) }),
}).endpoints;

/** Starts a store from AsyncStorage, as a cold start of the app does. */
async function launchStore(options = {}) {
  const { api, services } = createEnvironment(options);
  const store = createStore(services);
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  await store.dispatch(restoreSession());
  return {
    api,
    store,
    flush: () => persistor.flush(),
    getCachedItem: (id) => getItem.select(id)(store.getState()).data,
  };
}

async function launchWithLoadedItem() {
  const launch = await launchStore({ routes: { "GET /items/1": { title: "Budget" } } });
  await launch.store.dispatch(meApi.endpoints.getMe.initiate());
  await launch.store.dispatch(getItem.initiate(1));
  await launch.flush();
  return launch;
}

// With real timers, the throttled writes of a test's stores run during later tests and after the
// last one, which delays Jest's exit.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

test("a cold start restores the member without the network", async () => {
  await launchWithLoadedItem();
  const { store } = await launchStore();
  expect(store.getState().session).toMatchObject({ status: "signedIn", member: buildMember() });
});

test("an entry persisted during its refetch survives a restart", async () => {
  const { api, store, flush } = await launchWithLoadedItem();
  let restartedLaunch;
  api.routes["GET /items/1"] = async () => {
    await flush();
    restartedLaunch = await launchStore();
    return { title: "Revised budget" };
  };
  await store.dispatch(getItem.initiate(1, { forceRefetch: true }));
  expect(restartedLaunch.getCachedItem(1)).toEqual({ title: "Budget" });
});

test("an entry that answered 404 does not survive a restart", async () => {
  const { api, store, flush } = await launchWithLoadedItem();
  api.routes["GET /items/1"] = createErrorResponse(404, "not_found");
  await store.dispatch(getItem.initiate(1, { forceRefetch: true }));
  await flush();
  expect((await launchStore()).getCachedItem(1)).toBeUndefined();
});

test("an entry over the size limit is skipped and the others are kept", async () => {
  const { api, store, flush } = await launchWithLoadedItem();
  api.routes["GET /items/2"] = { title: "x".repeat(MAX_CACHE_LENGTH) };
  await store.dispatch(getItem.initiate(2));
  await flush();
  const { getCachedItem } = await launchStore();
  expect([getCachedItem(1), getCachedItem(2)]).toEqual([{ title: "Budget" }, undefined]);
});

test("a cache of another version is discarded", async () => {
  await launchWithLoadedItem();
  const storedCache = JSON.parse(await AsyncStorage.getItem("persist:apiCache"));
  await AsyncStorage.setItem(
    "persist:apiCache",
    JSON.stringify({ ...storedCache, _persist: '{"version":0}' }),
  );
  expect((await launchStore()).getCachedItem(1)).toBeUndefined();
});

test("sign-out removes the member's data from storage", async () => {
  const { store, flush } = await launchWithLoadedItem();
  await store.dispatch(endSession("signedOut"));
  await flush();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/Budget|Asha/);
});

test("a start without tokens purges the stored cache", async () => {
  await launchWithLoadedItem();
  expect((await launchStore({ member: null })).getCachedItem(1)).toBeUndefined();
});

test("the language survives sign-out and a restart", async () => {
  const { store, flush } = await launchStore();
  store.dispatch(languageSelected("kn"));
  await store.dispatch(endSession("signedOut"));
  await flush();
  expect((await launchStore()).store.getState().preferences.language).toBe("kn");
});
