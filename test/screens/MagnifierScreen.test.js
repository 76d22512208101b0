import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";

const STILL = { uri: "file:///cache/Camera/frozen.jpg", width: 3000, height: 4000 };

async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function freeze(still = STILL) {
  const { device } = await renderApp({ tool: "magnifier" });
  device.camera.still = still;
  const discard = jest.spyOn(device.photoFiles, "discard");
  await press("Freeze");
  return { device, discard };
}

test.each(["Resume", "Back"])("%s deletes the frozen picture's file", async (name) => {
  const { discard } = await freeze();
  await screen.findByText("Frozen");
  expect(discard).not.toHaveBeenCalled();
  await press(name);
  await waitFor(() => expect(discard).toHaveBeenCalledWith(STILL.uri));
});

test("a picture that arrives after leaving is deleted", async () => {
  let arrive;
  const { discard } = await freeze(new Promise((resolve) => (arrive = resolve)));
  await press("Back");
  arrive(STILL);
  await waitFor(() => expect(discard).toHaveBeenCalledWith(STILL.uri));
});

test("a frozen picture that could not be saved stays, and can be saved again", async () => {
  const { device } = await freeze();
  device.photoFiles.failing = true;
  await press("Save");
  await screen.findByText(/The picture was not saved/);
  device.photoFiles.failing = false;
  await press("Save");
  await screen.findByRole("button", { name: "Last photo" });
  expect(await device.gallery.album.list()).toHaveLength(1);
});

test("a screen reader can zoom", async () => {
  await renderApp({ tool: "magnifier" });
  const slider = await screen.findByRole("slider", { name: "Zoom" });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(screen.getByTestId("camera-preview").props.dataSet.zoom).toBe(0.1);
});
