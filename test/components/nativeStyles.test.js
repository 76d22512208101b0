import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";

test("on a phone, a control is 56 pt and takes the theme's colour and font", async () => {
  await renderApp({ tool: "places" });
  expect(screen.getByRole("button", { name: "Back" })).toHaveStyle({ minHeight: 56, minWidth: 56, borderRadius: 14 });
  expect(screen.getByTestId("dock")).toHaveStyle({ backgroundColor: "rgba(255, 255, 255, 1)" });
  expect(screen.getByText("Save current position")).toHaveStyle({
    fontFamily: "Barlow_600SemiBold",
    fontSize: 17,
    lineHeight: 21,
  });
});
