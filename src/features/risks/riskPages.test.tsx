import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildMember, createErrorResponse, renderPage } from "../../../test";
import { buildRisk } from "../../../test/risks";
import { MeetingRisksSection } from "./components/MeetingRisksSection";
import { getRiskLevel } from "./components/riskScale";
import { FilteredRisksPage } from "./pages/FilteredRisksPage";
import { RiskDetailPage } from "./pages/RiskDetailPage";
import { RiskEditorPage } from "./pages/RiskEditorPage";
import { RisksPage } from "./pages/RisksPage";

const UPDATE = "PATCH /risks/risk-1";
const DELETE = "DELETE /risks/risk-1";
const OWNED_RISK = buildRisk({ allowedActions: ["update"] });

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

function renderRiskPage(Page, { risk = buildRisk(), routes = {}, ...options } = {}) {
  return renderPage(Page, {
    params: { riskId: risk.id },
    routes: {
      "GET /risks": { items: [risk], nextCursor: null, totalCount: 1 },
      "GET /risks/risk-1": risk,
      [UPDATE]: risk,
      ...routes,
    },
    ...options,
  });
}

test.each([
  [4, "low"],
  [5, "medium"],
  [9, "medium"],
  [10, "high"],
  [16, "high"],
  [20, "critical"],
])("a score of %i is %s", (score, expectedLevel) => {
  expect(getRiskLevel(score)).toBe(expectedLevel);
});

test.each([
  ["list", RisksPage],
  ["filtered list", FilteredRisksPage],
  ["detail page", RiskDetailPage],
  ["editor", RiskEditorPage],
])("the %s blocks screenshots when masking is on", async (_name, Page) => {
  const member = buildMember({
    organisation: { ...buildMember().organisation, maskScreens: true },
  });
  const { services } = await renderRiskPage(Page, { member });
  expect(services.screenCapture.blockCapture).toHaveBeenCalled();
});

describe("lists", () => {
  test("the tab starts without closed risks", async () => {
    const { api } = await renderRiskPage(RisksPage);
    expect(api.getRequests("GET /risks")).toMatchObject([{ query: { includeClosed: "false" } }]);
  });

  test("a status tab requests that status", async () => {
    const { api } = await renderRiskPage(RisksPage);
    await pressControl("tab", "Closed");
    await waitFor(() =>
      expect(api.getRequests("GET /risks").at(-1).query).toEqual({ status: "closed" }),
    );
  });

  test("a member has no New button", async () => {
    await renderRiskPage(RisksPage, { member: buildMember({ role: "member" }) });
    await screen.findByText("1 risk");
    expect(screen.queryByRole("button", { name: "New risk" })).toBeNull();
  });

  test("a meeting's Add button opens the editor for that meeting", async () => {
    const { onNavigate } = await renderRiskPage(() => (
      <MeetingRisksSection meetingId="meeting-1" />
    ));
    await pressControl("button", "Add risk");
    expect(onNavigate).toHaveBeenCalledWith("RiskEditor", { meetingId: "meeting-1" });
  });
});

describe("editor", () => {
  test("the score follows the pickers", async () => {
    await renderRiskPage(RiskEditorPage, { params: {} });
    await pressControl("radio", "3 · Possible");
    await pressControl("radio", "4 · Major");
    expect(screen.getByLabelText("Score 12")).toBeOnTheScreen();
  });

  test("a new risk needs both ratings", async () => {
    await renderRiskPage(RiskEditorPage, { params: {} });
    await pressControl("button", "Save");
    expect(await screen.findAllByText("Choose a rating from 1 to 5.")).toHaveLength(2);
  });

  test("a save sends only the changed fields", async () => {
    const { api } = await renderRiskPage(RiskEditorPage);
    await pressControl("radio", "2 · Unlikely");
    await pressControl("button", "Save");
    await screen.findByText("Risk saved");
    expect(api.getRequests(UPDATE).map(({ body }) => body)).toEqual([{ probability: 2 }]);
  });

  test("an owner has no title, owner or meeting field", async () => {
    await renderRiskPage(RiskEditorPage, { risk: OWNED_RISK });
    await screen.findByText("Probability");
    expect(screen.queryAllByText(/^(Title|Owner|Meeting)$/)).toEqual([]);
  });
});

describe("detail page", () => {
  test("an owner cannot delete", async () => {
    await renderRiskPage(RiskDetailPage, { risk: OWNED_RISK });
    await pressControl("button", "More actions");
    await screen.findByText("Edit risk");
    expect(screen.queryByText("Delete risk")).toBeNull();
  });

  test("deleting waits for a confirmation that names the risk", async () => {
    const { api } = await renderRiskPage(RiskDetailPage, { routes: { [DELETE]: {} } });
    await pressControl("button", "More actions");
    await pressControl("button", "Delete risk");
    await screen.findByText("Delete “Backup link fails”?");
    expect(api.getRequests(DELETE)).toEqual([]);
    await pressControl("button", "Delete risk");
    await screen.findByText("Risk deleted");
    expect(api.getRequests(DELETE)).toHaveLength(1);
  });

  test("a failed save keeps the typed plan", async () => {
    await renderRiskPage(RiskDetailPage, {
      routes: { [UPDATE]: createErrorResponse(500, "internal_error") },
    });
    await pressControl("button", "Add contingency");
    fireEvent.changeText(await screen.findByLabelText(/if it happens/), "Roll back");
    await pressControl("button", "Save");
    await screen.findByRole("alert");
    expect(screen.getByDisplayValue("Roll back")).toBeOnTheScreen();
  });

  test("a status change is refused offline", async () => {
    const { setOnline } = await renderRiskPage(RiskDetailPage);
    await pressControl("button", /Identified/);
    await setOnline(false);
    await pressControl("radio", /Closed/);
    // The banner and the refusal's toast.
    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  });

  test("has no link to a hidden meeting", async () => {
    await renderRiskPage(RiskDetailPage, { risk: buildRisk({ meetingId: "meeting-1" }) });
    await screen.findByText("Owner");
    expect(screen.queryByText("Meeting")).toBeNull();
  });
});
