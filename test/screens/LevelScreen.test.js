import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";

async function openLevel() {
  const { device } = await renderApp({ tool: "level" });
  await screen.findByText("Waiting for the tilt sensor");
  let tS = 0;
  return (accel) =>
    act(async () => {
      for (let count = 0; count < 100; count += 1) device.sensors.motion.emit({ tS: (tS += 0.02), accel });
    });
}

test("the zero is the tilt at first touch, not that of a phone rocked by the press", async () => {
  const hold = await openLevel();
  await hold([0.1, 0, 1]);
  const zero = screen.getByRole("button", { name: "Zero here (temporary)" });
  fireEvent(zero, "pressIn");
  await hold([0.12, 0, 1]);
  fireEvent.press(zero);
  await hold([0.1, 0, 1]);
  expect(screen.getByTestId("level-x")).toHaveTextContent("0.0°");
});

test("both dials draw with native components, and the gauge turns to the edge that is down", async () => {
  const hold = await openLevel();
  await hold([0.1, 0, 1]);
  fireEvent(screen.getByTestId("level-gauge"), "layout", { nativeEvent: { layout: { width: 360, height: 500 } } });
  expect(screen.getByTestId("level-angle")).toHaveTextContent("5.7°");

  await hold([1, 0, 0]);
  expect(screen.getByTestId("level-on-left")).toHaveStyle({ width: 500, transform: [{ rotate: "90deg" }] });
  expect(screen.getByText("Dead level")).toBeOnTheScreen();
});
