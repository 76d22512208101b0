import { act, fireEvent, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { renderApp } from "../support/renderApp.js";

const HIDDEN = { includeHiddenElements: true };

test("on a 3× phone, the watermark is laid out upright at the photo's pixels, and captured once loaded", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  const { device, state } = await renderApp({ tool: "light" });
  const capture = jest.spyOn(device.viewCapture, "capture");
  await act(() =>
    Promise.all([state.settings.set("watermarkText", "Loft"), state.settings.set("watermarkTextOn", true)]),
  );
  fireEvent.press(await screen.findByRole("button", { name: "Take photo", disabled: false }));

  const stage = await screen.findByTestId("watermark-stage", HIDDEN);
  expect(stage).toHaveStyle({ width: 1000, height: 4000 / 3 });
  expect(screen.getByTestId("watermark", HIDDEN)).toHaveStyle({ position: "absolute", bottom: 0, left: 0, right: 0 });
  expect(screen.getByText("Loft", HIDDEN)).toHaveStyle({ fontFamily: "Barlow_600SemiBold" });

  fireEvent(stage, "layout");
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(capture).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId("watermark-picture", HIDDEN), "load");
  await screen.findByRole("button", { name: "Last photo" });
  expect(capture).toHaveBeenCalledTimes(1);
});

test("text typed in the tool leaves the default alone, and gives way to a new default", async () => {
  const { state } = await renderApp({ tool: "light" });
  await act(() => state.settings.set("watermarkText", "Old firm"));
  fireEvent.press(await screen.findByRole("button", { name: "Watermark", disabled: false }));
  fireEvent.press(screen.getByRole("button", { name: "Edit text" }));
  fireEvent.changeText(screen.getByDisplayValue("Old firm"), "Flat 3");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByRole("switch", { name: "Text, Flat 3", checked: true });
  expect(state.settings.get("watermarkText")).toBe("Old firm");

  await act(() => state.settings.set("watermarkText", "New firm"));
  expect(screen.getByRole("switch", { name: "Text, New firm" })).toBeOnTheScreen();
});
