import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { renderPage } from "../../../test";
import { OFFLINE_ERROR } from "../api/errors";
import { EmptyState, QueryList, QueryView, Screen, Text } from ".";

const budget = { id: "1", title: "Budget", day: "Monday" };
const hiring = { id: "2", title: "Hiring", day: "Monday" };
const audit = { id: "3", title: "Audit", day: "Tuesday" };
const SERVER_ERROR = { status: 500, data: {} };

function createQuery(overrides) {
  return { isFetching: false, refetch: jest.fn(), fetchNextPage: jest.fn(), ...overrides };
}

function createPages(...itemLists) {
  return { pages: itemLists.map((items) => ({ items })) };
}

async function renderList(overrides) {
  const query = createQuery(overrides);
  const page = await renderPage(() => (
    <Screen>
      <QueryList
        query={query}
        renderItem={(item) => <Text>{item.title}</Text>}
        getSectionTitle={(item) => item.day}
        empty={<EmptyState icon="list" title="No records" />}
      />
    </Screen>
  ));
  return { ...page, query };
}

describe("QueryList", () => {
  test("shows a skeleton during the first load", async () => {
    await renderList({ isFetching: true });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("shows the empty state for a result without items", async () => {
    await renderList({ currentData: { items: [] } });
    expect(screen.getByText("No records")).toBeOnTheScreen();
  });

  test("refetches on Retry after a failed first load", async () => {
    const { query } = await renderList({ error: SERVER_ERROR });
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  test("keeps cached rows after a failed refresh", async () => {
    await renderList({ currentData: createPages([budget]), error: SERVER_ERROR });
    expect(screen.getByText("Budget")).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
  });

  test("shows one banner over cached rows while offline", async () => {
    const { setOnline } = await renderList({
      currentData: createPages([budget]),
      error: OFFLINE_ERROR,
    });
    await setOnline(false);
    expect(screen.getByText("Budget")).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn't refresh/)).toBeNull();
  });

  test("hides cached rows after a 403", async () => {
    await renderList({ currentData: createPages([budget]), error: { status: 403 } });
    expect(screen.queryByText("Budget")).toBeNull();
    expect(screen.getByText("No longer available")).toBeOnTheScreen();
  });

  test("shows one header for a section that spans two pages", async () => {
    await renderList({ currentData: createPages([budget], [hiring, audit]) });
    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "Monday",
      "Tuesday",
    ]);
  });

  test("shows an item once when two pages contain it", async () => {
    await renderList({ currentData: createPages([budget], [budget, hiring]) });
    expect(screen.getAllByText("Budget")).toHaveLength(1);
  });

  test("requests the next page at the end of the rows", async () => {
    const { query } = await renderList({ currentData: createPages([budget]), hasNextPage: true });
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  test("requests a failed page again only on Retry", async () => {
    const { query } = await renderList({
      currentData: createPages([budget]),
      hasNextPage: true,
      isFetchNextPageError: true,
      error: SERVER_ERROR,
    });
    expect(query.fetchNextPage).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  test("refetches on a pull", async () => {
    const { query } = await renderList({ currentData: createPages([budget]) });
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});

describe("QueryView", () => {
  function renderView(overrides) {
    return renderPage(() => (
      <QueryView query={createQuery(overrides)}>
        {(record) => <Text>{record.title}</Text>}
      </QueryView>
    ));
  }

  test("replaces a cached record after a 404", async () => {
    await renderView({ currentData: budget, error: { status: 404 } });
    expect(screen.queryByText("Budget")).toBeNull();
    expect(screen.getByText("No longer available")).toBeOnTheScreen();
  });

  test("explains that an uncached record needs a connection", async () => {
    await renderView({ error: OFFLINE_ERROR });
    expect(screen.getByText("No connection")).toBeOnTheScreen();
  });
});
