import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeCamera } from "../fakes/createFakeCamera.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { createMotionSensors } from "../fakes/physics.js";
import { renderApp } from "../support/renderApp.js";

test("on a phone held sideways, the landscape photo is laid back over the portrait view", async () => {
  const camera = createFakeCamera({ photograph: async () => ({ uri: "file:///1.jpg", width: 4000, height: 3000 }) });
  const { device } = await renderApp({ tool: "measure", device: { ...createFakeDevice(), camera } });
  await waitFor(() => expect(device.sensors.running()).toEqual(["motion"]));
  const layout = { width: 390, height: 844 };
  await act(async () => fireEvent(screen.getByLabelText("Live picture"), "layout", { nativeEvent: { layout } }));

  const pose = { headingDeg: 0, tiltDeg: 55, rollDeg: 90 };
  device.sensors.motion.emit(createMotionSensors()({ tS: 0, pose, field: [0, 20, -40] }));
  await act(async () => fireGestureHandler(getByGestureTestId("tape-tap"), [{ x: 195, y: 422 }]));

  await screen.findByText("Tap the end point");
  expect(screen.getByTestId("tape-photo")).toHaveStyle({ width: 844, height: 390, transform: [{ rotate: "90deg" }] });
});

test("a camera that does not start can be tried again", async () => {
  const device = createFakeDevice();
  device.camera.broken = true;
  await renderApp({ tool: "measure", device });
  await screen.findByText("The camera did not start");
  device.camera.broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByRole("button", { name: "Freeze" })).toBeEnabled();
});
