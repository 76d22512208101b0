import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import * as stayAwake from "../../src/hooks/useStayAwake.js";
import * as shortPhone from "../../src/hooks/useIsShortPhone.js";
import * as sharedAim from "../../src/hooks/compass/useSharedAim.js";
import * as north from "../../src/hooks/compass/useNorth.js";
import { createMotionSensors, fieldVector } from "../fakes/physics.js";

const FIELD = fieldVector({ strengthUt: 48.9, dipDeg: 64.5, declinationDeg: 4.4 });

async function openCompass() {
  const app = await renderApp({ tool: "compass" });
  const sense = createMotionSensors();
  let tS = 0;
  app.device.clock.set("2027-04-14T17:30");
  await act(() => jest.advanceTimersByTimeAsync(10));
  act(
    () =>
      void app.device.sensors.positions.emit({ lat: 48.14, lon: 11.58, accuracyM: 4, atMs: app.device.clock.now() }),
  );

  async function turn(fromDeg, toDeg) {
    for (let step = 0; step <= 70; step += 1) {
      const pose = { headingDeg: fromDeg + (toDeg - fromDeg) * Math.min(1, step / 60), tiltDeg: 90 };
      await act(async () => {
        app.device.sensors.motion.emit(sense({ tS: (tS += 0.016), pose, field: FIELD, noisy: false }));
        await jest.advanceTimersByTimeAsync(16);
      });
    }
  }
  return { ...app, turn };
}

beforeEach(() => jest.useFakeTimers());

test.each(["rose", "camera view"])("turning the phone in the %s re-renders no screen, only readouts", async (view) => {
  const { turn } = await openCompass();
  if (view !== "rose") fireEvent.press(screen.getByTestId("view-toggle"));
  await turn(30, 30);

  // The screen, the dock and the target's drawing each call one of these hooks whenever they render; each readout calls useNorth.
  const [ofScreen, ofDock, ofDrawing, ofReadouts] = [stayAwake, shortPhone, sharedAim, north].map((hook) =>
    jest.spyOn(hook, "default").mockClear(),
  );
  await turn(30, 120);

  expect(screen.getByTestId("heading")).toHaveTextContent("120° SE");
  expect([ofScreen, ofDock, ofDrawing].map((hook) => hook.mock.calls.length)).toEqual([0, 0, 0]);
  expect(ofReadouts.mock.calls.length).toBeGreaterThan(5);
  expect(ofReadouts.mock.calls.length).toBeLessThan(30);
});

test("scrubbing within a day recomputes no path and stores nothing", async () => {
  const { state, device, turn } = await openCompass();
  await act(() => state.compass.chooseTarget({ kind: "sun" }));
  fireEvent.press(screen.getByTestId("view-toggle"));
  await turn(250, 250);
  const { day } = state.compass.aim.getState();
  const stored = new Map(device.keyValues.disk);

  for (const actionName of ["increment", "increment", "decrement"]) {
    fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName } });
    await act(() => jest.advanceTimersByTimeAsync(150));
  }
  expect(screen.getByText("Wed 14 Apr, 17:45")).toBeOnTheScreen();
  expect(state.compass.aim.getState().day).toBe(day);
  expect(device.keyValues.disk).toEqual(stored);
});
