import { FlashList } from "@shopify/flash-list";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ListCell } from "./ListCell";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

const buildList = (titles) => (
  <FlashList
    data={titles}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={ListCell}
  />
);

function getLayoutHandler(title) {
  let element = screen.getByText(title);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test("a layout event of a removed row does not throw", async () => {
  render(buildList(["First", "Second"]));
  await act(async () => {});
  const onLayout = getLayoutHandler("Second");

  screen.rerender(buildList(["First"]));
  await act(async () => {});

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});

test("a mounted cell reports its layout", () => {
  const onLayout = jest.fn();
  render(
    <ListCell onLayout={onLayout}>
      <Text>First</Text>
    </ListCell>,
  );

  getLayoutHandler("First")(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
