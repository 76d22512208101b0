import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as microphone from "../../src/hooks/useMicrophone.js";
import { renderApp } from "../support/renderApp.js";
import { steady } from "../support/sound.js";

test("levels reach the readouts without a render of the screen", async () => {
  const renders = jest.spyOn(microphone, "default");
  const { device } = await renderApp({ tool: "noise" });
  await waitFor(() => expect(device.meter.running()).toEqual(["microphone"]));
  expect(device.permissions.asked).toEqual(["microphone"]);
  fireEvent.press(screen.getByLabelText("Start log"));
  await screen.findByLabelText("Stop log");
  expect(renders).toHaveBeenCalled();

  renders.mockClear();
  await act(async () => device.meter.play(steady(91, 2)));
  expect(screen.getByTestId("noise-level")).toHaveTextContent("91");
  expect(screen.getByTestId("noise-events")).toHaveTextContent("1");
  expect(renders).not.toHaveBeenCalled();
});
