import { createNoiseRig } from "../../support/noiseRig.js";
import { steady } from "../../support/sound.js";

test("the signal rides out a moment of silence, but not a second of it, and shows an overload for a while", () => {
  const { noise, device } = createNoiseRig();
  function after(levelsDb, flags) {
    device.meter.play(levelsDb, flags);
    return noise.live.getState();
  }

  noise.live.start();
  expect(after(steady(null, 0.3))).toMatchObject({ signal: "waiting", db: null });
  expect(after(steady(60, 1))).toMatchObject({ signal: "live", db: expect.closeTo(60, 6) });
  expect(after(steady(null, 1.1))).toMatchObject({ signal: "none", db: null });
  expect(after([110], { clipped: true }).signal).toBe("clipped");
  expect(after(steady(60, 0.5)).signal).toBe("clipped");
  expect(after(steady(60, 1)).signal).toBe("live");
});
