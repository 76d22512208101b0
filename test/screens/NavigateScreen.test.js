import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";

test("a thumb key lands at the caret when Android reports a keystroke and its caret together", async () => {
  await renderApp({ tool: "navigate" });
  const field = () => screen.getByTestId("coordinate-input");
  fireEvent.changeText(field(), "4 11");

  const { onChangeText, onSelectionChange } = field().props;
  act(() => {
    onChangeText("48 11");
    onSelectionChange({ nativeEvent: { selection: { start: 2, end: 2 } } });
  });
  fireEvent.press(screen.getByLabelText("Insert degrees"));

  expect(field()).toHaveDisplayValue("48° 11");
});
