import { fireEvent, render, screen } from "@testing-library/react-native";
import "./nativeRendering.js";
import App from "../../App.js";
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

/** Starts the whole app on a fake device and, if a tool's id is given, opens that tool from Home. */
export async function renderApp({ tool, device = createFakeDevice() } = {}) {
  const state = createAppState(device);
  render(<App device={device} state={state} />);
  await screen.findByText("Thumbrule");
  if (tool) {
    fireEvent.press(screen.getByTestId(`tool-${tool}`));
    await screen.findAllByTestId("dock");
  }
  return { device, state };
}
