import { fireEvent, screen } from "@testing-library/react-native";
import { addJobsSamples } from "../../dev/samples/jobs.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { renderApp } from "../support/renderApp.js";

const tap = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("with native styles, 200 jobs draw only their first rows, and a started job opens on its running session", async () => {
  const device = createFakeDevice();
  await addJobsSamples(device, 10);
  await renderApp({ tool: "jobs", device });

  await tap("Start Fence, 200 Quarry Hill");
  expect(screen.getAllByLabelText(/^Start /).length).toBeLessThan(20);
  await tap(/^Fence, 200 Quarry Hill, \d+ h.*Running since/s);
  await tap(/still running/);
  expect(await screen.findByText("The timer is still running.")).toBeOnTheScreen();
  expect([device.permissions.asked, device.sensors.running()]).toEqual([[], []]);
});
