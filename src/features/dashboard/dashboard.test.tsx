import { screen, waitFor } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { useState } from "react";

import { pressButton, renderPage } from "../../../test";
import { Button } from "../../shared/components";
import { CustomRangeForm } from "./components/CustomRangeForm";
import { resolveRange } from "./dateRange";
import { useDashboardQuery } from "./hooks/useDashboardQuery";
import { DashboardPage } from "./pages/DashboardPage";

const RANGE = { from: "2026-12-13", to: "2027-01-11" };
const DASHBOARD = {
  ...RANGE,
  meetingCount: 1,
  taskCount: 2,
  riskCount: 3,
  upcomingMeetingCount: 4,
  overdueTaskCount: 5,
  meetingsByStatus: [{ status: "held", count: 1 }],
  tasksByStatus: [{ status: "done", count: 2 }],
  tasksByPriority: [{ priority: "low", count: 2 }],
  risksByLevel: [{ riskLevel: "critical", count: 3 }],
  riskMatrix: [{ probability: 4, severity: 5, riskLevel: "critical", count: 3 }],
};
const routes = { "GET /dashboard": DASHBOARD };

test.each([
  ["last7Days", "2028-02-04", "2028-02-10"],
  ["last30Days", "2028-01-12", "2028-02-10"],
  ["last90Days", "2027-11-13", "2028-02-10"],
  ["thisMonth", "2028-02-01", "2028-02-29"],
  ["thisYear", "2028-01-01", "2028-12-31"],
])("%s spans %s to %s in the device's time zone", (preset, from, to) => {
  const now = DateTime.fromISO("2028-02-10T00:30", { zone: "Asia/Kolkata" });
  expect(resolveRange(preset, now)).toEqual({ from, to });
});

test("the default range has 30 days", async () => {
  const { api } = await renderPage(DashboardPage, { routes });
  const { from, to } = api.getRequests("GET /dashboard")[0].query;
  expect(DateTime.fromISO(from).plus({ days: 29 }).toISODate()).toBe(to);
});

test.each([
  ["Meetings: 1", "MeetingList", RANGE],
  ["Held meetings: 1", "MeetingList", { ...RANGE, status: "held" }],
  ["All upcoming meetings: 4", "MeetingList", { view: "upcoming" }],
  ["Tasks: 2", "FilteredTasks", RANGE],
  ["Done tasks: 2", "FilteredTasks", { ...RANGE, status: "done" }],
  ["Low-priority tasks: 2", "FilteredTasks", { ...RANGE, priority: "low" }],
  ["Overdue now: 5", "FilteredTasks", { filter: "overdue" }],
  ["Open risks: 3", "FilteredRisks", RANGE],
  ["3 critical", "FilteredRisks", { ...RANGE, riskLevel: "critical" }],
  [/^Probability 4, severity 5/, "FilteredRisks", { ...RANGE, probability: 4, severity: 5 }],
])("%s opens %s with its filters", async (name, routeName, expectedFilters) => {
  const { onNavigate } = await renderPage(DashboardPage, { routes });
  await pressButton(name);
  expect(onNavigate).toHaveBeenCalledWith(routeName, {
    title: expect.any(String),
    ...expectedFilters,
  });
});

test("a custom range that ends before it starts is refused", async () => {
  const onSubmit = jest.fn();
  const initialRange = { from: RANGE.to, to: RANGE.from };
  await renderPage(() => <CustomRangeForm initialRange={initialRange} onSubmit={onSubmit} />);
  await pressButton("Apply");
  await screen.findByText("Choose an end date on or after the start date.");
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the counts are requested again in a later minute", async () => {
  function QueryProbe() {
    const [now, setNow] = useState(DateTime.fromISO("2027-01-11T09:00"));
    const { isSuccess } = useDashboardQuery(RANGE, now);
    return isSuccess && <Button label="Advance" onPress={() => setNow(now.plus({ minutes: 1 }))} />;
  }
  const { api } = await renderPage(QueryProbe, { routes });
  await pressButton("Advance");
  await waitFor(() => expect(api.getRequests("GET /dashboard")).toHaveLength(2));
});

describe("after midnight", () => {
  function MidnightProbe() {
    const [now, setNow] = useState(DateTime.fromISO("2027-01-11T23:59"));
    const { currentData, isError } = useDashboardQuery("last30Days", now);
    const label = `Counts to ${currentData?.to}${isError ? ", stale" : ""}`;
    return <Button label={label} onPress={() => setNow(now.plus({ minutes: 1 }))} />;
  }

  async function advanceToMidnight(handleRequest) {
    const { api } = await renderPage(MidnightProbe, { routes });
    await screen.findByText("Counts to 2027-01-11");
    api.routes["GET /dashboard"] = handleRequest;
    await pressButton("Counts to 2027-01-11");
  }

  test("a preset loads its new dates", async () => {
    await advanceToMidnight(({ query }) => ({ ...DASHBOARD, to: query.to }));
    expect(await screen.findByText("Counts to 2027-01-12")).toBeOnTheScreen();
  });

  test("a preset keeps its last counts offline", async () => {
    await advanceToMidnight(() => Promise.reject(new TypeError("Network request failed")));
    expect(await screen.findByText("Counts to 2027-01-11, stale")).toBeOnTheScreen();
  });
});
