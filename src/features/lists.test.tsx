import { FlashList } from "@shopify/flash-list";
import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { advanceTime, renderPage } from "../../test";
import { buildMeeting } from "../../test/meetings";
import { buildNotification } from "../../test/notifications";
import { buildRisk } from "../../test/risks";
import { buildTask } from "../../test/tasks";
import { baseApi } from "../shared/api/baseApi";
import { TAG_TYPES } from "../shared/api/tags";
import { ListRow } from "../shared/components/ListRow";
import { MeetingListPage } from "./meetings/pages/MeetingListPage";
import { NotificationsPage } from "./notifications/pages/NotificationsPage";
import { RisksPage } from "./risks/pages/RisksPage";
import { TasksPage } from "./tasks/pages/TasksPage";

jest.mock("../shared/components/ListRow", () => ({
  ListRow: jest.fn(jest.requireActual("../shared/components/ListRow").ListRow),
}));

const ROW_COUNT = 1000;
const DEFAULT_PAGE_SIZE = 50;

const TASKS = { route: "GET /tasks", Page: TasksPage, buildRow: buildTask };
const RISKS = { route: "GET /risks", Page: RisksPage, buildRow: buildRisk };
const MEETINGS = {
  route: "GET /meetings",
  Page: MeetingListPage,
  params: { title: "Meetings" },
  buildRow: buildMeeting,
};
const NOTIFICATIONS = {
  route: "GET /notifications",
  Page: NotificationsPage,
  buildRow: ({ id, title, ...fields }) =>
    buildNotification({ id, parameters: { title }, ...fields }),
};

const getRenderedTitles = () => [...new Set(ListRow.mock.calls.map(([{ title }]) => title))];
const getList = () => screen.UNSAFE_getByType(FlashList);

/** Serves `rows` in one response, or by cursor if `isPaged`. Tests may change `rows`. */
async function renderList(
  { route, Page, params = {}, buildRow },
  { isPaged = false, first = {} } = {},
) {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildRow({ id: `row-${index}`, title: `Row ${index}`, ...(index === 0 && first) }),
  );
  function listRows({ query }) {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = isPaged ? startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE) : Infinity;
    const nextCursor = endIndex < rows.length ? String(endIndex) : null;
    return { items: rows.slice(startIndex, endIndex), nextCursor, totalCount: rows.length };
  }
  const { api, store } = await renderPage(Page, { params, routes: { [route]: listRows } });
  await screen.findByText("Row 0");
  await advanceTime(1000);
  ListRow.mockClear();

  const getRequestCount = () => api.getRequests(route).length;
  async function invalidateList() {
    const requestCount = getRequestCount();
    await act(async () => store.dispatch(baseApi.util.invalidateTags([...TAG_TYPES])));
    await advanceTime(1000);
    expect(getRequestCount()).toBeGreaterThan(requestCount);
  }
  return { rows, invalidateList, getRequestCount };
}

async function loadAllPages() {
  while (getList().props.data.length < ROW_COUNT) {
    const { data, onEndReached } = getList().props;
    await act(async () => onEndReached());
    await waitFor(() => expect(getList().props.data.length).toBeGreaterThan(data.length));
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 1, 12) }));

describe.each([TASKS, MEETINGS, RISKS, NOTIFICATIONS])("1,000 rows of $route", (list) => {
  test("only the rows near the viewport are mounted", async () => {
    await renderList(list);
    expect(getList().props.data).toHaveLength(ROW_COUNT);
    expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThan(40);
  });

  test("a refetch renders only the changed row", async () => {
    const { rows, invalidateList } = await renderList(list);
    rows[2] = list.buildRow({ id: "row-2", title: "Renamed" });
    await invalidateList();
    expect(getRenderedTitles()).toEqual(["Renamed"]);
  });

  test("a minute that changes no row renders none", async () => {
    await renderList(list);
    await advanceTime(60_000);
    expect(getRenderedTitles()).toEqual([]);
  });
});

test("an inserted row does not render the rows that it moves", async () => {
  const { rows, invalidateList } = await renderList(TASKS);
  rows.unshift(buildTask({ id: "new", title: "Inserted" }));
  await invalidateList();
  expect(getRenderedTitles()).toEqual(["Inserted"]);
});

test.each([
  ["a meeting starts", MEETINGS, { start: new Date(2027, 1, 1, 12, 1).toISOString() }],
  ["a notification ages", NOTIFICATIONS, { createdAt: new Date(2027, 1, 1, 11, 55).toISOString() }],
])("only its row renders when %s", async (_event, list, first) => {
  await renderList(list, { first });
  await advanceTime(60_000);
  expect(getRenderedTitles()).toEqual(["Row 0"]);
});

test("a task becomes overdue at midnight", async () => {
  jest.setSystemTime(new Date(2027, 1, 1, 23, 59));
  await renderList(TASKS, { first: { dueDate: "2027-02-01" } });
  await advanceTime(60_000);
  expect(screen.getByText("1 day overdue")).toBeOnTheScreen();
});

describe("a list paged to its 1,000th row", () => {
  test("an invalidation keeps every row, in 11 requests", async () => {
    const { invalidateList, getRequestCount } = await renderList(NOTIFICATIONS, { isPaged: true });
    await loadAllPages();
    const requestCount = getRequestCount();
    await invalidateList();
    expect(getRequestCount() - requestCount).toBe(11);
    expect(getList().props.data).toHaveLength(ROW_COUNT);
  });

  test("a pull to refresh requests only the first page", async () => {
    const { getRequestCount } = await renderList(NOTIFICATIONS, { isPaged: true });
    await loadAllPages();
    const requestCount = getRequestCount();
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(1000);
    expect(getRequestCount() - requestCount).toBe(1);
  });
});
