import { screen } from "@testing-library/react-native";
import { ErrorBoundary } from "react-error-boundary";
import { ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { renderPage } from "../../../test";
import { Drawer, Text } from ".";

function renderDrawer(content) {
  return renderPage(() => (
    <ErrorBoundary fallback={<Text>Crash page</Text>}>
      <Drawer isOpen title="Rename" onClose={jest.fn()}>
        {content}
      </Drawer>
    </ErrorBoundary>
  ));
}

test("the content can scroll clear of the keyboard", async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await renderDrawer(<Text>Form</Text>);
  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  expect(contentContainerStyle.paddingBottom).toBeGreaterThanOrEqual(300);
});

test("a render error reaches the error boundary of the page", async () => {
  function FailingContent(): never {
    throw new Error("Render failed.");
  }
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  await renderDrawer(<FailingContent />);
  expect(await screen.findByText("Crash page")).toBeOnTheScreen();
  consoleError.mockRestore();
});
