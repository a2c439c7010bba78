import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMember, createErrorResponse, renderPage } from "../../test";
import { buildRisk } from "../../test/risks";
import { RiskEditorPage } from "../features/risks/pages/RiskEditorPage";
import { meApi } from "../shared/api/me";

const RISK_ROUTE = "GET /risks/risk-1";
const TYPED_TEXT = "Order from a second supplier";

/** Types into the editor and demotes its user; the risk's route then answers `laterResponse`. */
async function demoteWhileEditing(laterResponse) {
  const { api, store } = await renderPage(RiskEditorPage, {
    params: { riskId: "risk-1" },
    routes: { [RISK_ROUTE]: buildRisk() },
  });
  const field = await screen.findByLabelText(/^Mitigation/);
  await act(async () => fireEvent.changeText(field, TYPED_TEXT));
  api.routes["GET /me"] = buildMember({ role: "member" });
  api.routes[RISK_ROUTE] = laterResponse;
  await act(() =>
    store.dispatch(meApi.endpoints.getMe.initiate(undefined, { forceRefetch: true })),
  );
  await waitFor(() => expect(api.getRequests(RISK_ROUTE)).toHaveLength(2));
}

test("a demotion keeps the input of an editor whose record is still visible", async () => {
  await demoteWhileEditing(buildRisk({ allowedActions: ["update"] }));
  expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

test("a demotion closes the form of a record that is no longer visible", async () => {
  await demoteWhileEditing(createErrorResponse(404, "not_found"));
  await waitFor(() => expect(screen.queryByDisplayValue(TYPED_TEXT)).toBeNull());
});
