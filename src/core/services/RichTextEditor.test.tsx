import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { WebView } from "react-native-webview";

import { ThemeProvider } from "../theme";
import { DeviceRichTextEditor } from "./RichTextEditor";

const mockPostMessage = jest.fn();

jest.mock("react-native-webview", () => ({
  WebView: class extends jest.requireActual("react").Component {
    postMessage = (message) => mockPostMessage(JSON.parse(message));
    render = () => null;
  },
}));

const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;
const loadWebView = () => act(() => getWebViewProps().onLoad());
const receiveMessage = (message) =>
  act(() => getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

/** Renders the real library over a fake web view. */
function renderEditor() {
  const props = { ref: createRef(), onChange: jest.fn(), onFormatsChange: jest.fn() };
  render(<DeviceRichTextEditor initialHtml="Plan" label="Minutes" placeholder="" {...props} />, {
    wrapper: ThemeProvider,
  });
  loadWebView();
  return props;
}

test("reports each change", () => {
  const { onChange } = renderEditor();

  receiveMessage({ type: "CONTENT_CHANGE", data: "Plan A" });

  expect(onChange).toHaveBeenCalledWith("Plan A");
});

test("reports the formats at the selection", () => {
  const { onFormatsChange } = renderEditor();

  receiveMessage({ type: "SELECTION_CHANGE", data: ["bold", "unorderedList", "justifyLeft"] });

  expect(onFormatsChange).toHaveBeenCalledWith(["bold", "bulletList"]);
});

test("toggling an active heading makes a paragraph", () => {
  const { ref } = renderEditor();
  receiveMessage({ type: "SELECTION_CHANGE", data: ["heading2"] });

  ref.current.toggleFormat("heading");

  expect(mockPostMessage).toHaveBeenLastCalledWith({ type: "paragraph", name: "result" });
});

test("a crashed web view restarts with the typed text", () => {
  renderEditor();
  receiveMessage({ type: "CONTENT_CHANGE", data: "Plan A" });

  act(() => getWebViewProps().onRenderProcessGone());
  loadWebView();

  expect(mockPostMessage).toHaveBeenCalledWith({
    type: "content",
    name: "setHtml",
    data: "Plan A",
  });
});
