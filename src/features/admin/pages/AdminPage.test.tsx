import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { FormikProvider, useFormik } from "formik";

import { buildMember, createErrorResponse, renderPage } from "../../../../test";
import { MemberField } from "../components/MemberField";
import { MembersField } from "../components/MembersField";
import { AdminPage } from "./AdminPage";
import { InvitationEditorPage } from "./InvitationEditorPage";
import { MemberDetailPage } from "./MemberDetailPage";

const admin = buildMember({ role: "admin" });
const ravi = {
  id: "2",
  name: "Ravi Menon",
  email: "ravi@example.com",
  role: "member",
  active: true,
};
const lucia = { ...ravi, id: "3", name: "Lucía Gil", email: "lucia@example.com" };
const DIRECTORY_ROUTE = {
  "GET /members": ({ query }) => ({ items: query.q ? [lucia] : [lucia, ravi], nextCursor: null }),
};

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const fillField = (label, text) =>
  act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));

const renderAdminPage = (Page, routes, params = {}) =>
  renderPage(Page, { member: admin, params, routes: { ...DIRECTORY_ROUTE, ...routes } });

beforeEach(() => jest.useFakeTimers());

describe("Admin", () => {
  test("search narrows the directory", async () => {
    await renderAdminPage(AdminPage, {});
    await screen.findByText("Ravi Menon");
    await fillField("Search by name or e-mail", "lucia");
    await waitFor(() => expect(screen.queryByText("Ravi Menon")).toBeNull());
    expect(await screen.findByText("Lucía Gil")).toBeOnTheScreen();
  });

  test("an organiser gets no controls", async () => {
    await renderPage(AdminPage);
    expect(screen.getByText("Only admins can open this page.")).toBeOnTheScreen();
  });

  test("a refused toggle returns to its saved value", async () => {
    await renderAdminPage(AdminPage, { "PATCH /organisation": createErrorResponse(503, "down") });
    await press("tab", "Organisation");
    const maskingSwitch = screen.getByLabelText("Mask sensitive screens");
    await act(async () => void fireEvent.press(maskingSwitch));
    await screen.findByText(/The server had a problem/);
    // The native prop is `value` on iOS and `on` on Android.
    expect(maskingSwitch).not.toBeChecked();
  });

  test("a taken address is shown under its field", async () => {
    const fields = { email: "email_taken" };
    await renderAdminPage(InvitationEditorPage, {
      "POST /members": createErrorResponse(409, "email_taken", { fields }),
    });
    await fillField("Name", "Ravi Menon");
    await fillField("E-mail", ravi.email);
    await press("button", "Invite");
    expect(await screen.findByText("This address is already a member's.")).toBeOnTheScreen();
  });
});

describe("member", () => {
  const renderMember = (routes) =>
    renderAdminPage(MemberDetailPage, { "GET /members/2": ravi, ...routes }, { memberId: "2" });

  test("choosing a role saves it", async () => {
    const { api } = await renderMember({ "PATCH /members/2": ravi });
    await press("button", /^Role/);
    await press("radio", /^Organiser/);
    await screen.findByText("Role changed");
    expect(api.getRequests("PATCH /members/2")).toMatchObject([{ body: { role: "organiser" } }]);
  });

  test("cancelling the confirmation deactivates nobody", async () => {
    const { api } = await renderMember({});
    await press("button", "Deactivate");
    await press("button", "Cancel");
    expect(api.getRequests("PATCH /members/2")).toEqual([]);
  });

  test("deactivation offers to reassign open work", async () => {
    await renderMember({
      "PATCH /members/2": { ...ravi, active: false },
      "GET /members/2/open-work": { taskCount: 2, reviewCount: 0, riskCount: 0 },
    });
    await press("button", "Deactivate");
    await screen.findByText("Deactivate Ravi Menon?");
    await press("button", "Deactivate");
    expect(await screen.findByRole("heading", { name: /Reassign.*Ravi Menon/ })).toBeOnTheScreen();
  });

  test("the refusal to lose the last admin is explained", async () => {
    await renderMember({ "PATCH /members/2": createErrorResponse(409, "last_admin") });
    await press("button", "Deactivate");
    await screen.findByText("Deactivate Ravi Menon?");
    await press("button", "Deactivate");
    expect(await screen.findByText(/needs an active admin/)).toBeOnTheScreen();
  });
});

describe("pickers", () => {
  async function renderField(field, initialValue) {
    const onValue = jest.fn();
    function FormPage() {
      const form = useFormik({ initialValues: { value: initialValue }, onSubmit() {} });
      onValue(form.values.value);
      return <FormikProvider value={form}>{field}</FormikProvider>;
    }
    return { onValue, ...(await renderPage(FormPage, { routes: DIRECTORY_ROUTE })) };
  }

  test("MemberField stores the id and shows the name", async () => {
    const { onValue } = await renderField(<MemberField name="value" label="Owner" />, "");
    await press("button", "Owner");
    await press("radio", /Ravi Menon/);
    expect(screen.getByRole("button", { name: "Owner: Ravi Menon" })).toBeOnTheScreen();
    expect(onValue).toHaveBeenLastCalledWith("2");
  });

  test("MemberField offers only active members who are not excluded", async () => {
    const field = <MemberField name="value" label="Owner" excludedIds={["2"]} />;
    const { api } = await renderField(field, "");
    await press("button", "Owner");
    expect(await screen.findAllByRole("radio")).toHaveLength(1);
    expect(api.getRequests("GET /members")).toMatchObject([{ query: { active: "true" } }]);
  });

  test("MembersField adds from the drawer and removes by chip", async () => {
    const field = <MembersField name="value" label="Participants" knownMembers={[ravi]} />;
    const { onValue } = await renderField(field, ["2"]);
    await press("button", "Add people");
    await press("checkbox", /Lucía Gil/);
    await press("button", "Done");
    await press("button", "Remove Ravi Menon");
    expect(onValue).toHaveBeenLastCalledWith(["3"]);
  });
});
