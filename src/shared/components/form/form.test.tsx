import { useNavigation } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";
import { object, string } from "yup";

import { renderPage } from "../../../../test";
import { EditorScreen, SelectField, TextEditDrawer, TextField, useForm } from "..";

const SERVER_ERROR = { status: 500, data: {} };
const TITLE_ERROR = { status: 422, data: { code: "invalid", fields: { title: "too_long" } } };
const PRIORITY_OPTIONS = [
  { value: "low", label: "Low" },
  { value: "high", label: "High" },
];

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));
const enterTitle = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText("Title"), text));

async function renderEditor({ closesOnSuccess = true } = {}) {
  const onSubmit = jest.fn().mockResolvedValue({});
  function EditorPage() {
    const navigation = useNavigation();
    const form = useForm({
      initialValues: { title: "", priority: "low" },
      validationSchema: object({ title: string().required("Enter a title.") }),
      onSubmit,
      onSuccess: () => closesOnSuccess && navigation.goBack(),
    });
    return (
      <EditorScreen title="New record" form={form}>
        <TextField name="title" label="Title" />
        <SelectField name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      </EditorScreen>
    );
  }
  const getIdempotencyKeys = () => new Set(onSubmit.mock.calls.map(([, key]) => key));
  return { ...(await renderPage(EditorPage)), onSubmit, getIdempotencyKeys };
}

describe("EditorScreen", () => {
  test("shows a validation error and sends nothing", async () => {
    const { onSubmit } = await renderEditor();
    await pressButton("Save");
    expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("submits the option chosen in a drawer", async () => {
    const { onSubmit } = await renderEditor();
    await enterTitle("Budget");
    await pressButton("Priority: Low");
    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "High" })));
    await pressButton("Save");
    expect(onSubmit).toHaveBeenCalledWith(
      { title: "Budget", priority: "high" },
      expect.any(String),
    );
  });

  test("closes without a question after a save", async () => {
    const { isPageOpen } = await renderEditor();
    await enterTitle("Budget");
    await pressButton("Save");
    expect(isPageOpen()).toBe(false);
  });

  test("keeps the input after a failed save", async () => {
    const { onSubmit } = await renderEditor();
    onSubmit.mockRejectedValue(SERVER_ERROR);
    await enterTitle("Budget");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/The server had a problem/);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Budget");
  });

  test("shows a server field error until that field changes", async () => {
    const { onSubmit } = await renderEditor();
    onSubmit.mockRejectedValue(TITLE_ERROR);
    await enterTitle("Budget");
    await pressButton("Save");
    expect(screen.getByText("This is too long.")).toBeOnTheScreen();
    await enterTitle("Bud");
    expect(screen.queryByText("This is too long.")).toBeNull();
  });

  test("refuses to save while offline", async () => {
    const { onSubmit, setOnline } = await renderEditor();
    await enterTitle("Budget");
    await setOnline(false);
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/You're offline/);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("repeats the idempotency key after a failure", async () => {
    const { onSubmit, getIdempotencyKeys } = await renderEditor();
    onSubmit.mockRejectedValueOnce(SERVER_ERROR);
    await enterTitle("Budget");
    await pressButton("Save");
    await pressButton("Save");
    expect(onSubmit).toHaveBeenCalledTimes(2);
    expect(getIdempotencyKeys().size).toBe(1);
  });

  test("uses a new idempotency key for values edited after a failure", async () => {
    const { onSubmit, getIdempotencyKeys } = await renderEditor();
    onSubmit.mockRejectedValueOnce(SERVER_ERROR);
    await enterTitle("Budget");
    await pressButton("Save");
    await enterTitle("Budget for 2028");
    await pressButton("Save");
    expect(getIdempotencyKeys().size).toBe(2);
  });

  test("uses a new idempotency key for the entry after a saved one", async () => {
    const { getIdempotencyKeys } = await renderEditor({ closesOnSuccess: false });
    await enterTitle("Budget");
    await pressButton("Save");
    await enterTitle("Hiring");
    await pressButton("Save");
    expect(getIdempotencyKeys().size).toBe(2);
  });

  test("closes an unchanged form without a question", async () => {
    const { isPageOpen } = await renderEditor();
    await pressButton("Close");
    expect(isPageOpen()).toBe(false);
  });

  test.each([
    ["Keep editing", true],
    ["Discard", false],
  ])("after Back and %s, the page being open is %s", async (answer, expectedIsOpen) => {
    const { goBack, isPageOpen } = await renderEditor();
    await enterTitle("Budget");
    await goBack();
    await pressButton(answer);
    expect(isPageOpen()).toBe(expectedIsOpen);
  });

  test("Android Back closes an open drawer and not the page", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderEditor();
    await pressButton("Priority: Low");
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => expect(handleBackPress()).toBe(true));
    expect(screen.queryByRole("radio")).toBeNull();
  });
});

describe("TextEditDrawer", () => {
  async function renderDrawer() {
    const onSubmit = jest.fn().mockResolvedValue({});
    function DrawerPage() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        <TextEditDrawer
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title="Rename"
          label="Title"
          maxLength={10}
          onSubmit={onSubmit}
        />
      );
    }
    await renderPage(DrawerPage);
    return onSubmit;
  }

  test("submits the trimmed text and closes", async () => {
    const onSubmit = await renderDrawer();
    await enterTitle(" Budget\n");
    await pressButton("Save");
    expect(onSubmit).toHaveBeenCalledWith("Budget", expect.any(String));
    expect(screen.queryByLabelText("Title")).toBeNull();
  });

  test("names the limit for a text that exceeds it", async () => {
    await renderDrawer();
    await enterTitle("Budget review");
    await pressButton("Save");
    expect(screen.getByText("Use at most 10 characters.")).toBeOnTheScreen();
  });

  test("asks before a press on the backdrop discards the text", async () => {
    await renderDrawer();
    await enterTitle("Budget");
    await pressButton("Close drawer");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Budget");
  });
});
