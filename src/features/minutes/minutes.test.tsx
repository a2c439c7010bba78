import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { AppState } from "react-native";
import { persistStore } from "redux-persist";

import {
  advanceTime,
  buildMember,
  createErrorResponse,
  createTestStore,
  renderPage,
} from "../../../test";
import { meApi } from "../../shared/api/me";
import { minutesApi } from "../../shared/api/minutes";
import { draftDiscarded, draftEdited, selectMinutesDrafts } from "../../store/minutesDraftsSlice";
import { saveDraft } from "../../store/minutesDraftsThunks";
import { endSession, startSession } from "../../store/sessionThunks";
import { MinutesSection } from "./components/MinutesSection";
import { MAX_MINUTES_LENGTH } from "./draftProblem";
import { AUTOSAVE_INTERVAL_MS } from "./hooks/useAutosave";
import { MinutesEditorPage } from "./pages/MinutesEditorPage";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const SAVE_ROUTE = "PUT /meetings/m1/minutes";
const DRAFT_ID = { memberId: "member-1", meetingId: "m1" };

/** Follows the server's rules for saving minutes. */
function createServer(overrides = {}) {
  const minutes = {
    html: "<p>Plan</p>",
    version: 4,
    canEdit: true,
    updatedAt: "2020-01-06T10:00:00Z",
    updatedBy: { id: "member-2", name: "Vikram Kumar" },
    ...overrides,
  };
  const server = { minutes, isDeleted: false, dropsResponses: false };

  function save({ body }) {
    if (server.isDeleted) return createErrorResponse(404, "not_found");
    if (body.html !== minutes.html) {
      if (!minutes.canEdit) return createErrorResponse(409, "minutes_approved");
      if (body.version !== minutes.version) return createErrorResponse(409, "version_conflict");
      Object.assign(minutes, { html: body.html, version: minutes.version + 1 });
    }
    if (server.dropsResponses) throw new Error("The response was lost.");
    return minutes;
  }

  const routes = {
    "GET /meetings/m1": { id: "m1", title: "Budget review" },
    "GET /meetings/m1/minutes": () =>
      server.isDeleted ? createErrorResponse(404, "not_found") : minutes,
    [SAVE_ROUTE]: save,
  };
  return { server, routes };
}

async function openEditor(overrides = {}) {
  const { server, routes } = createServer(overrides);
  const page = await renderPage(MinutesEditorPage, { params: { meetingId: "m1" }, routes });
  await advanceTime(0);
  return { ...page, server, getDrafts: () => selectMinutesDrafts(page.store.getState()) };
}

const runAutosave = () => advanceTime(AUTOSAVE_INTERVAL_MS + 100);
const getEditor = () => screen.getByTestId("rich-text-editor");
const typeHtml = (html) => fireEvent(getEditor(), "change", html);

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(100);
}

async function openConflict() {
  const page = await openEditor();
  typeHtml("<p>Mine</p>");
  Object.assign(page.server.minutes, { html: "<p>Theirs</p>", version: 5 });
  await runAutosave();
  await pressButton("Compare");
  return page;
}

describe("editor", () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  test("saves at the autosave interval, not at each change", async () => {
    const { api } = await openEditor();
    typeHtml("<p>Plan A</p>");
    await advanceTime(3_000);
    typeHtml("<p>Plan AB</p>");
    expect(screen.getByText("Unsaved changes")).toBeOnTheScreen();

    await runAutosave();

    expect(api.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { html: "<p>Plan AB</p>", version: 4 } },
    ]);
    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  test("a second save builds on the first", async () => {
    const { server } = await openEditor();
    typeHtml("<p>Plan A</p>");
    await runAutosave();
    typeHtml("<p>Plan AB</p>");
    await runAutosave();

    expect(server.minutes).toMatchObject({ html: "<p>Plan AB</p>", version: 6 });
  });

  test("Back after 3 s saves", async () => {
    const { server, goBack } = await openEditor();
    typeHtml("<p>Plan A</p>");
    await advanceTime(3_000);

    await goBack();
    await advanceTime(100);

    expect(server.minutes.html).toBe("<p>Plan A</p>");
  });

  test("moving to the background saves", async () => {
    const { server } = await openEditor();
    typeHtml("<p>Plan A</p>");

    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")),
    );
    await advanceTime(100);

    expect(server.minutes.html).toBe("<p>Plan A</p>");
  });

  test("leaving offline keeps the draft", async () => {
    const { setOnline, goBack, getDrafts } = await openEditor();
    await setOnline(false);
    typeHtml("<p>Plan A</p>");

    await goBack();

    expect(getDrafts()).toMatchObject([{ html: "<p>Plan A</p>", baseVersion: 4 }]);
  });

  test("reconnecting saves the open draft", async () => {
    const { server, setOnline } = await openEditor();
    await setOnline(false);
    typeHtml("<p>Plan A</p>");

    await setOnline(true);
    await advanceTime(100);

    expect(server.minutes.html).toBe("<p>Plan A</p>");
  });

  test("typing after a lost response is no conflict", async () => {
    const { server, getDrafts } = await openEditor();
    server.dropsResponses = true;
    typeHtml("<p>Plan A</p>");
    await runAutosave();
    server.dropsResponses = false;

    typeHtml("<p>Plan AB</p>");
    await runAutosave();

    expect(server.minutes).toMatchObject({ html: "<p>Plan AB</p>", version: 6 });
    expect(getDrafts()).toEqual([]);
  });

  test("concurrent saves around more typing store the latest text", async () => {
    const { server, store, getDrafts } = await openEditor();
    typeHtml("<p>Plan A</p>");

    await act(async () => {
      const firstSave = store.dispatch(saveDraft(DRAFT_ID));
      store.dispatch(draftEdited({ ...DRAFT_ID, meetingTitle: "", html: "<p>Plan AB</p>" }));
      await Promise.all([firstSave, store.dispatch(saveDraft(DRAFT_ID))]);
    });

    expect(server.minutes.html).toBe("<p>Plan AB</p>");
    expect(getDrafts()).toEqual([]);
  });

  test("an editor without changes loads a newer version", async () => {
    const { server, store } = await openEditor();
    Object.assign(server.minutes, { html: "<p>Theirs</p>", version: 5 });

    act(() => void store.dispatch(minutesApi.util.invalidateTags(["Meeting"])));
    await advanceTime(100);

    expect(getEditor()).toHaveProp("initialHtml", "<p>Theirs</p>");
  });

  test("the second save from version 4 shows both versions", async () => {
    await openConflict();

    expect(screen.getByText("Theirs")).toBeOnTheScreen();
    expect(screen.getByText("Mine")).toBeOnTheScreen();
  });

  test("Keep both saves the two versions", async () => {
    const { server } = await openConflict();

    await pressButton("Keep both");

    expect(server.minutes.html).toBe("<p>Theirs</p><hr><p>Mine</p>");
    expect(getEditor()).toHaveProp("initialHtml", server.minutes.html);
  });

  test("Keep mine replaces the saved version after confirmation", async () => {
    const { server } = await openConflict();

    await pressButton("Keep mine");
    await pressButton("Replace");

    expect(server.minutes).toMatchObject({ html: "<p>Mine</p>", version: 6 });
  });

  test("Keep saved continues from the saved version", async () => {
    const { server } = await openConflict();
    await pressButton("Keep saved");
    await pressButton("Discard");

    typeHtml(`${getEditor().props.initialHtml}<p>More</p>`);
    await runAutosave();

    expect(server.minutes.html).toBe("<p>Theirs</p><p>More</p>");
  });

  test("approval during editing keeps the draft", async () => {
    const { server, getDrafts } = await openEditor();
    typeHtml("<p>Plan A</p>");
    server.minutes.canEdit = false;

    await runAutosave();

    expect(screen.getByText(/were approved/)).toBeOnTheScreen();
    expect(getDrafts()).toMatchObject([{ html: "<p>Plan A</p>" }]);
  });

  test("the draft of a deleted meeting can be copied", async () => {
    const { server } = await openEditor();
    typeHtml("<h2>Plan</h2><ul><li>A</li></ul>");
    server.isDeleted = true;
    await runAutosave();

    await pressButton("Copy text");

    expect(setStringAsync).toHaveBeenCalledWith("Plan\n• A");
  });

  test("text over the limit is not sent, and the limit is named", async () => {
    const { api } = await openEditor();
    typeHtml("a".repeat(MAX_MINUTES_LENGTH + 1));

    await runAutosave();

    expect(screen.getByText(/200,000 characters/)).toBeOnTheScreen();
    expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  test("a reader gets no editor", async () => {
    await openEditor({ canEdit: false });

    expect(screen.getByText("These minutes can't be edited")).toBeOnTheScreen();
  });
});

describe("draft", () => {
  const edit = draftEdited({ ...DRAFT_ID, meetingTitle: "Budget review", html: "<p>Plan A</p>" });

  async function launchStore() {
    const { store } = await createTestStore();
    let persistor;
    await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
    return { store, persistor };
  }

  async function signInAgain(member) {
    const { store, api } = await createTestStore();
    store.dispatch(edit);
    await store.dispatch(endSession("signedOut"));
    api.routes["GET /me"] = member;
    await store.dispatch(startSession({ accessToken: "access-2", refreshToken: "refresh-2" }));
    await store.dispatch(meApi.endpoints.getMe.initiate());
    return { store, api };
  }

  test("survives a restart", async () => {
    const { store, persistor } = await launchStore();
    store.dispatch(edit);
    await persistor.flush();

    const restarted = await launchStore();
    await restarted.persistor.flush();

    expect(selectMinutesDrafts(restarted.store.getState())).toMatchObject([edit.payload]);
  });

  test("stays discarded after a restart", async () => {
    const { store, persistor } = await launchStore();
    store.dispatch(edit);
    await persistor.flush();
    const restarted = await launchStore();

    restarted.store.dispatch(draftDiscarded(DRAFT_ID));
    await restarted.persistor.flush();

    expect(selectMinutesDrafts((await launchStore()).store.getState())).toEqual([]);
  });

  test("fits Android's 2 MB per entry beside other drafts of the maximum length", async () => {
    const { store, persistor } = await launchStore();
    const html = "ನ".repeat(MAX_MINUTES_LENGTH);

    for (const meetingId of ["m1", "m2", "m3", "m4"]) {
      store.dispatch(draftEdited({ ...edit.payload, meetingId, html }));
    }
    await persistor.flush();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCounts = entries.map(([, json]) => Buffer.byteLength(json));
    expect(Math.max(...byteCounts)).toBeLessThan(2 * 1024 * 1024);
  });

  test("survives sign-out", async () => {
    const { store } = await signInAgain(buildMember());

    expect(selectMinutesDrafts(store.getState())).toMatchObject([edit.payload]);
  });

  test("is neither shown to nor sent by another member", async () => {
    const { store, api } = await signInAgain(buildMember({ id: "member-2" }));

    await store.dispatch(saveDraft(DRAFT_ID));

    expect(selectMinutesDrafts(store.getState())).toEqual([]);
    expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
  });
});

describe("section", () => {
  const renderSection = (overrides) =>
    renderPage(() => <MinutesSection meetingId="m1" />, { routes: createServer(overrides).routes });

  test("a link opens outside the app", async () => {
    const { services } = await renderSection({ html: '<a href="https://example.com">Deck</a>' });

    await userEvent.press(await screen.findByRole("link", { name: "Deck" }));

    expect(services.links.openUrl).toHaveBeenCalledWith("https://example.com");
  });

  test("a reader has no Edit button", async () => {
    await renderSection({ canEdit: false });

    await screen.findByText("Plan");

    expect(screen.queryByRole("button")).toBeNull();
  });
});
