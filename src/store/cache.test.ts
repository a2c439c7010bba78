import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistStore } from "redux-persist";

import { buildMember, createTestStore } from "../../test/environment";
import { createErrorResponse } from "../../test/fakeApi";
import { baseApi } from "../shared/api/baseApi";
import { generatedApi } from "../shared/api/generated";
import { meetingsApi } from "../shared/api/meetings";
import { searchApi } from "../shared/api/search";
import { tasksApi } from "../shared/api/tasks";
import { MAX_RETAINED_ENTRY_COUNT } from "./cacheMiddleware";
import { recordEvicted } from "./cacheReducer";
import { COALESCING_WINDOW_MS, startLiveUpdates } from "./liveUpdates";

const { getMe, getRecording, listMembers, listNotifications } = generatedApi.endpoints;
const { getTask, listTaskPages } = tasksApi.endpoints;
const { searchRecordPages } = searchApi.endpoints;
const { getMeeting } = meetingsApi.endpoints;

const task = {
  status: "open",
  priority: "low",
  dueDate: "2100-01-15",
  id: "task-1",
  title: "Send the budget",
  assigneeId: "member-1",
  meetingId: "meeting-1",
  meetingTitle: "Merger talks",
};
const otherTask = { id: "task-2", title: "Book the venue", assigneeId: "member-1" };
const buildPage = (...items) => ({ items, nextCursor: null });

const routes = {
  "GET /tasks": buildPage(task, otherTask),
  "GET /tasks/task-1": task,
  "GET /meetings/meeting-1": { id: "meeting-1", title: "Merger talks" },
  "GET /recordings/recording-1": { id: "recording-1", meetingId: "meeting-1", text: "Spoken" },
  "GET /notifications": buildPage({ id: "n-1", subjectId: "meeting-1", title: "Merger talks" }),
  "GET /search": { meetings: [{ id: "meeting-2", excerpt: { text: "Spoken" } }] },
  "GET /members": buildPage({ id: "member-2", name: "Lucas" }),
};

function failRequest() {
  throw new TypeError("Network request failed");
}

/** Returns a store whose cache holds every route above, with no screen subscribed to any. */
async function createLoadedStore(options = {}) {
  const environment = await createTestStore({ routes, ...options });
  const { store } = environment;
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  const loadQuery = (endpoint, args) =>
    store.dispatch(endpoint.initiate(args, { subscribe: false, forceRefetch: true }));

  await Promise.all([
    loadQuery(listTaskPages, {}),
    loadQuery(getTask, { id: "task-1" }),
    loadQuery(getMeeting, { id: "meeting-1" }),
    loadQuery(getRecording, { id: "recording-1" }),
    loadQuery(listNotifications, {}),
    loadQuery(listMembers, { q: "lu" }),
    loadQuery(searchRecordPages, { q: "spoken" }),
  ]);
  return {
    ...environment,
    loadQuery,
    readMemory: () => JSON.stringify(store.getState().api.queries),
    async readDisk() {
      await persistor.flush();
      return AsyncStorage.getItem("persist:apiCache");
    },
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

describe("retention", () => {
  test("an opened record stays cached when another record changes", async () => {
    const { store } = await createLoadedStore();
    store.dispatch(baseApi.util.invalidateTags(["Task"]));
    expect(getTask.select({ id: "task-1" })(store.getState()).data).toEqual(task);
  });

  test("entries beyond the limit are dropped, oldest first", async () => {
    const { store } = await createTestStore();
    for (let index = 0; index <= MAX_RETAINED_ENTRY_COUNT; index++) {
      jest.advanceTimersByTime(1);
      const arg = { id: String(index) };
      store.dispatch(
        tasksApi.util.upsertQueryEntries([{ endpointName: "getTask", arg, value: arg }]),
      );
    }
    store.dispatch(baseApi.util.invalidateTags(["Task"]));
    const cachedArgs = tasksApi.util.selectCachedArgsForQuery(store.getState(), "getTask");
    expect([cachedArgs.length, cachedArgs[0]]).toEqual([MAX_RETAINED_ENTRY_COUNT, { id: "1" }]);
  });

  test("transcripts and search results are never written to disk", async () => {
    const { readDisk } = await createLoadedStore();
    expect(await readDisk()).toContain("Send the budget");
    expect(await readDisk()).not.toMatch(/Spoken|Lucas/);
  });
});

describe("eviction", () => {
  test("an evicted task leaves memory and disk, and the rest of its list stays", async () => {
    const { store, readMemory, readDisk } = await createLoadedStore();
    store.dispatch(recordEvicted("task-1"));
    expect(readMemory() + (await readDisk())).not.toContain("Send the budget");
    expect(await readDisk()).toContain("Book the venue");
  });

  test("an evicted meeting takes its recordings, notifications and title, but not its tasks", async () => {
    const { store, readMemory } = await createLoadedStore();
    store.dispatch(recordEvicted("meeting-1"));
    expect(readMemory()).not.toContain("Merger talks");
    expect(getRecording.select({ id: "recording-1" })(store.getState()).data).toBeUndefined();
    expect(getTask.select({ id: "task-1" })(store.getState()).data.title).toBe(task.title);
  });

  test("a response that was in transit does not restore an evicted record", async () => {
    const { api, store, loadQuery, readMemory } = await createLoadedStore();
    api.routes["GET /tasks/task-1"] = () => {
      store.dispatch(recordEvicted("task-1"));
      return task;
    };
    await loadQuery(getTask, { id: "task-1" });
    expect(readMemory()).not.toContain("Send the budget");
  });

  test("a 404 removes the record from the cached lists too", async () => {
    const { api, loadQuery, readMemory } = await createLoadedStore();
    api.routes["GET /tasks/task-1"] = createErrorResponse(404, "not_found");
    await loadQuery(getTask, { id: "task-1" });
    expect(readMemory()).not.toContain("Send the budget");
  });

  test("data refused with 403 does not return after a network failure", async () => {
    const { api, loadQuery } = await createLoadedStore();
    api.routes["GET /recordings/recording-1"] = createErrorResponse(403, "ai_disabled");
    await loadQuery(getRecording, { id: "recording-1" });
    api.routes["GET /recordings/recording-1"] = failRequest;
    expect((await loadQuery(getRecording, { id: "recording-1" })).data).toBeUndefined();
  });

  test("a lower role empties memory and disk", async () => {
    const { api, loadQuery, readMemory, readDisk } = await createLoadedStore();
    api.routes["GET /me"] = buildMember({ role: "member" });
    await loadQuery(getMe);
    expect(readMemory() + (await readDisk())).not.toMatch(/Send the budget|Merger talks/);
  });

  test("a higher role keeps the cache", async () => {
    const { api, loadQuery, readMemory } = await createLoadedStore();
    api.routes["GET /me"] = buildMember({ role: "admin" });
    await loadQuery(getMe);
    expect(readMemory()).toContain("Send the budget");
  });

  test("switching AI off removes an open transcript that cannot refetch", async () => {
    const { api, store, loadQuery, readMemory } = await createLoadedStore();
    await store.dispatch(getRecording.initiate({ id: "recording-1" }));
    api.routes["GET /recordings/recording-1"] = failRequest;
    api.routes["GET /me"] = buildMember({ organisation: { aiEnabled: false } });
    await loadQuery(getMe);
    expect(readMemory()).not.toContain("Spoken");
  });
});

describe("live updates", () => {
  /** Connects a store in which the task list is on screen. */
  async function connectStore(extraRoutes = {}) {
    const { api, services, store } = await createTestStore({
      routes: { ...routes, ...extraRoutes },
    });
    await store.dispatch(listTaskPages.initiate({}));
    const stop = store.dispatch(startLiveUpdates());
    const getSocket = () => services.openSocket.mock.results.at(-1).value;
    getSocket().accept();
    await jest.advanceTimersByTimeAsync(COALESCING_WINDOW_MS);
    const initialRequestCount = api.getRequests("GET /tasks").length;
    return {
      store,
      stop,
      getSocket,
      countSockets: () => services.openSocket.mock.calls.length,
      countRefetches: () => api.getRequests("GET /tasks").length - initialRequestCount,
    };
  }

  test("the token is the first message and is not in the URL", async () => {
    const socket = (await connectStore()).getSocket();
    expect(socket.url).toBe("wss://api.quorate.test/events");
    expect(socket.send.mock.calls).toEqual([['{"accessToken":"access-1"}']]);
  });

  test("a burst of events causes one refetch", async () => {
    const { getSocket, countRefetches } = await connectStore();
    for (let index = 0; index < 50; index++)
      getSocket().emitEvent({ type: "task", id: `t${index}` });
    await jest.advanceTimersByTimeAsync(5000);
    expect(countRefetches()).toBe(1);
  });

  test("an eviction event removes the record before any refetch", async () => {
    const { store, getSocket } = await connectStore();
    getSocket().emitEvent({ type: "task", id: "task-1", evicted: true });
    expect(listTaskPages.select({})(store.getState()).data.pages[0].items).toEqual([otherTask]);
  });

  test("a connection evicts the records that were lost before it", async () => {
    const { api, services, store, readMemory } = await createLoadedStore();
    api.routes["POST /events/evictions"] = ({ body }) => ({
      ids: body.ids.filter((id) => id === "task-1"),
    });
    store.dispatch(startLiveUpdates());
    services.openSocket.mock.results[0].value.accept();
    await jest.advanceTimersByTimeAsync(5000);
    expect(readMemory()).not.toContain("Send the budget");
  });

  test.each([
    ["decision", "listDecisionLog", "GET /decisions", { id: "d-1", text: "", decidedAt: "" }],
    ["task", "listTasks", "GET /tasks", task],
  ])(
    "a connection evicts a lost meeting that only a %s names",
    async (_name, endpointName, route, row) => {
      const { services, store } = await createTestStore({
        routes: {
          [route]: buildPage({ ...row, meetingId: "meeting-1", meetingTitle: "Merger talks" }),
          "POST /events/evictions": ({ body }) => ({
            ids: body.ids.filter((id) => id === "meeting-1"),
          }),
        },
      });
      await store.dispatch(generatedApi.endpoints[endpointName].initiate({}, { subscribe: false }));
      store.dispatch(startLiveUpdates());
      services.openSocket.mock.results[0].value.accept();
      await jest.advanceTimersByTimeAsync(5000);
      expect(JSON.stringify(store.getState().api.queries)).not.toContain("Merger talks");
    },
  );

  test("a reconnection refetches what is on screen", async () => {
    const { getSocket, countRefetches } = await connectStore();
    getSocket().emitClose(1013);
    await jest.advanceTimersByTimeAsync(1000);
    getSocket().accept();
    await jest.advanceTimersByTimeAsync(5000);
    expect(countRefetches()).toBe(1);
  });

  test("the delay between failed attempts doubles up to 30 s", async () => {
    const { getSocket, countSockets } = await connectStore();
    for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
      const socketCount = countSockets();
      getSocket().emitClose(1013);
      const closedAt = Date.now();
      while (countSockets() === socketCount) await jest.advanceTimersToNextTimerAsync();
      expect(Date.now() - closedAt).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(Date.now() - closedAt).toBeLessThanOrEqual(maxDelayMs);
    }
  });

  test("a handshake without an answer is abandoned", async () => {
    const { getSocket } = await connectStore();
    getSocket().emitClose(1006);
    await jest.advanceTimersByTimeAsync(1000);
    const silentSocket = getSocket();
    await jest.advanceTimersByTimeAsync(12_000);
    expect(silentSocket.close).toHaveBeenCalled();
    expect(getSocket()).not.toBe(silentSocket);
  });

  test("close code 4401 reconnects with a refreshed token", async () => {
    const tokens = { accessToken: "access-2", refreshToken: "refresh-2" };
    const { getSocket } = await connectStore({ "POST /auth/refresh": tokens });
    getSocket().emitClose(4401);
    await jest.advanceTimersByTimeAsync(1000);
    getSocket().accept();
    expect(getSocket().send).toHaveBeenCalledWith('{"accessToken":"access-2"}');
  });

  test("close code 4401 signs out when the refresh is refused", async () => {
    const refusal = createErrorResponse(401, "session_ended");
    const { store, getSocket } = await connectStore({ "POST /auth/refresh": refusal });
    getSocket().emitClose(4401);
    await jest.advanceTimersByTimeAsync(1000);
    expect(store.getState().session.status).toBe("signedOut");
  });

  test("stopping cancels a scheduled reconnection", async () => {
    const { stop, getSocket, countSockets } = await connectStore();
    getSocket().emitClose(1013);
    stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(countSockets()).toBe(1);
  });
});
