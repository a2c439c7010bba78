import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildMember, createErrorResponse, pressButton, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { buildTask } from "../../../test/tasks";
import { tasksApi } from "../../shared/api/tasks";
import { SearchPage } from "./pages/SearchPage";
import { collectCachedDocuments } from "./utils/cachedDocuments";
import { createOfflineSearch } from "./utils/offlineSearch";
import { splitByMatches, splitWords } from "../../shared/utils/textSearch";

function buildResults({ nextCursors = {}, ...groups } = {}) {
  return { meetings: [], decisions: [], tasks: [], risks: [], nextCursors, ...groups };
}

async function enterText(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe("page", () => {
  beforeEach(() => jest.useFakeTimers());

  test.each(["b", " b ", "😀"])("%j is too short to send", async (text) => {
    const { api } = await renderPage(SearchPage);
    await enterText(text);
    expect(api.getRequests("GET /search")).toEqual([]);
  });

  test("fast typing sends one request", async () => {
    const { api } = await renderPage(SearchPage, { routes: { "GET /search": buildResults() } });
    fireEvent.changeText(screen.getByRole("searchbox"), "bu");
    await enterText("budget");
    expect(api.getRequests("GET /search")).toMatchObject([{ query: { q: "budget" } }]);
  });

  test("Show more searches that group alone", async () => {
    const results = buildResults({ tasks: [buildTask()], nextCursors: { tasks: "task-1" } });
    const groupResults = buildResults({ tasks: [buildTask({ id: "task-0", title: "Older" })] });
    const routes = {
      "GET /search": ({ query }) => (query.group === "tasks" ? groupResults : results),
    };
    await renderPage(SearchPage, { routes });
    await enterText("backup");
    await pressButton("Show more tasks");
    expect(await screen.findByText("Older")).toBeOnTheScreen();
  });

  test("a match in a transcript opens the recording", async () => {
    const excerpt = { source: "transcript", sourceId: "recording-1", text: "the budget grows" };
    const routes = { "GET /search": buildResults({ meetings: [buildMeeting({ excerpt })] }) };
    const { onNavigate } = await renderPage(SearchPage, { routes });
    await enterText("budget");
    await pressButton(/Steering committee/);
    expect(onNavigate).toHaveBeenCalledWith("Recording", { recordingId: "recording-1" });
  });

  test("a server error offers Retry", async () => {
    const routes = { "GET /search": createErrorResponse(503, "unavailable") };
    await renderPage(SearchPage, { routes });
    await enterText("budget");
    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("an unreachable server falls back to the cache and says so", async () => {
    const { store } = await renderPage(SearchPage, {
      routes: {
        "GET /tasks/task-1": buildTask(),
        "GET /search": () => Promise.reject(new TypeError("Network request failed")),
      },
    });
    await act(() => store.dispatch(tasksApi.endpoints.getTask.initiate({ id: "task-1" })));
    await enterText("backup");
    expect(await screen.findByText("Test the backup link")).toBeOnTheScreen();
    expect(screen.getByText(/^Offline search/)).toBeOnTheScreen();
  });

  test("screenshots are blocked when the organisation masks screens", async () => {
    const member = buildMember({ organisation: { maskScreens: true } });
    const { services } = await renderPage(SearchPage, { member });
    expect(services.screenCapture.blockCapture).toHaveBeenCalled();
  });
});

describe("offline matching", () => {
  /** Searches a cache that holds `entries`, oldest first. */
  function searchCache(text, ...entries) {
    const queries = Object.fromEntries(
      entries.map((entry, index) => [index, { fulfilledTimeStamp: index, ...entry }]),
    );
    return createOfflineSearch(collectCachedDocuments(queries))(splitWords(text));
  }

  test.each([
    ["समीक्षा", "बजट समीक्षा", true],
    ["revision", "Revisión", true],
    ["STRASSE", "Straße", true],
    ["plan budget", "Budget plan", true],
    ["budget venue", "Budget plan", false],
    ["budgit", "Budget", false],
    ["चिता", "चिंता", false],
    ["!plan", "Budget", false],
    [`${"a".repeat(32)}${"b".repeat(32)}`, "a".repeat(64), false],
  ])("%s in %s: %s", (text, title, isFound) => {
    expect(searchCache(text, { data: buildTask({ title }) })).toHaveLength(isFound ? 1 : 0);
  });

  test("every fragment matches as a plain substring does, in five languages", () => {
    const titles = ["c++ 100% a|b", `it's "q1" ^x$`, "año ¿sí?", "बजट। चिंता", "నిర్ణయం", "ವರದಿ,"];
    const removeAccents = (text) => text.replaceAll("ñ", "n").replaceAll("í", "i");
    const entry = { data: titles.map((title) => buildTask({ id: title, title })) };
    for (const word of titles.join(" ").split(" ")) {
      for (let index = 0; index < word.length; index++) {
        for (const fragment of [word.slice(index), word.slice(0, index + 1)]) {
          const expectedIds = titles.filter((title) =>
            removeAccents(title).includes(removeAccents(fragment)),
          );
          const foundIds = searchCache(fragment.toUpperCase(), entry).map(({ id }) => id);
          expect([fragment, foundIds.sort()]).toEqual([fragment, expectedIds.sort()]);
        }
      }
    }
  });

  test("words may span a meeting's title, agenda and minutes", () => {
    const minutes = {
      endpointName: "getMinutes",
      originalArgs: { id: "meeting-1" },
      data: { html: "<p>R&amp;D was <b>app</b>roved</p>" },
    };
    const meeting = { data: buildMeeting({ agenda: ["Venue"] }) };
    expect(searchCache("steering r&d approved venue", meeting, minutes)).toMatchObject([
      { group: "meetings", excerpt: { source: "minutes", text: "R&D was approved" } },
    ]);
  });

  test("a record in two responses is found once, with its newer fields", () => {
    const detail = { data: buildTask({ title: "Old title", description: "Notary" }) };
    const { description: _description, ...row } = buildTask({ title: "New title" });
    expect(searchCache("notary", detail, { data: { items: [row] } })).toMatchObject([
      { title: "New title" },
    ]);
  });

  test("decisions and risk plans are searched", () => {
    const decision = { id: "2", text: "Keep a reserve", decidedAt: "", meetingId: "meeting-1" };
    const risk = {
      id: "1",
      title: "Costs",
      status: "",
      score: 4,
      riskLevel: "",
      mitigation: "Reserve",
    };
    expect(searchCache("reserve", { data: [decision, risk] })).toMatchObject([
      { group: "decisions" },
      { group: "risks" },
    ]);
  });
});

test.each([
  ["Revisión anual", "revision", ["Revisión"]],
  ["Revisio\u0301n anual", "sio", ["sio\u0301"]],
  ["Plan, then replan", "PLAN", ["Plan", "plan"]],
  ["बजट समीक्षा", "मीक", ["मीक्षा"]],
])("%s highlights %s in whole syllables", (text, searchText, expectedTexts) => {
  const segments = splitByMatches(text, splitWords(searchText));
  expect(segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text)).toEqual(
    expectedTexts,
  );
});
