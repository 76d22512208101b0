import { createSimulatedMeter } from "../../../dev/phone/createSimulatedMeter.js";
import { createEmitter } from "../../fakes/createEmitter.js";
import { createFakeMeter } from "../../fakes/createFakeMeter.js";
import { createFakeSystem } from "../../fakes/createFakeSystem.js";
import { sine, steady } from "../../support/sound.js";

const wait = (durationS) => jest.advanceTimersByTimeAsync(durationS * 1000);
const tenths = (count, from = 0) => Array.from({ length: count }, (_, index) => (from + index) / 10);

/** expo-audio's stream: a slow start, a stop that ignores it, and no sign of an interruption. */
function createStreamDouble() {
  const buffers = createEmitter();
  const stream = {
    starts: 0,
    taken: false,
    engineRuns: false,
    isStreaming: false,
    addListener: (event, listener) => ({ remove: { audioStreamBuffer: buffers }[event].watch(listener) }),
    async start() {
      stream.starts += 1;
      await new Promise((resolve) => setTimeout(resolve, 30));
      if (stream.isStreaming) return;
      if (stream.taken) throw new Error("Failed to start the audio stream");
      Object.assign(stream, { isStreaming: true, engineRuns: true });
    },
    stop: () => Object.assign(stream, { isStreaming: false, engineRuns: false }),
    deliver: (samples, format) =>
      stream.engineRuns &&
      buffers.emit({ data: samples.buffer, sampleRate: 48_000, channels: 1, timestamp: 0.0024, ...format }),
  };
  return stream;
}

function onPlatform(OS) {
  const [stream, appStates] = [createStreamDouble(), createEmitter()];
  jest.resetModules();
  jest.doMock("expo-audio", () => ({ AudioModule: { AudioStream: jest.fn(() => stream) } }));
  jest.doMock("react-native", () => ({ Platform: { OS } }));
  jest.doMock("../../../src/device/adapters/system.js", () => ({ clock: Date, lifecycle: appStates }));
  const { meter } = require("../../../src/device/adapters/meter.js");

  async function sound(durationS, samples = sine({ amplitude: 0.01 }), format) {
    for (let count = 0; count < durationS * 10; count += 1) {
      await wait(0.1);
      stream.deliver(samples, format);
    }
  }
  const silence = (durationS) => sound(durationS, new Float32Array(4800));
  return { meter, stream, appStates, sound, silence, isOn: () => stream.isStreaming };
}

function scripted() {
  const meter = createFakeMeter();
  return {
    meter,
    sound: (durationS) => meter.play(steady(70, durationS)),
    silence: (durationS) => meter.play(steady(null, durationS)),
    isOn: () => meter.running().length > 0,
  };
}

function simulated() {
  const surroundings = { soundDb: 70, denied: [], missing: [] };
  const world = { getState: () => surroundings, subscribe: createEmitter().watch };
  const meter = createSimulatedMeter({ world, device: createFakeSystem() });
  const pass = (foreground) => (durationS) => Object.assign(surroundings, { foreground }) && wait(durationS);
  return { meter, sound: pass(true), silence: pass(false), isOn: () => meter.running().length > 0 };
}

function watched(rig) {
  const samples = [];
  return { ...rig, samples, stop: rig.meter.watch((sample) => samples.push(sample)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  ["the iOS adapter", () => onPlatform("ios")],
  ["the Android adapter", () => onPlatform("android")],
  ["the scripted stand-in", scripted],
  ["the simulation", simulated],
])("the Meter contract: %s", (_, create) => {
  test("emits ten levels a second, counted from 0", async () => {
    const { sound, samples } = watched(create());
    await sound(3);
    expect(samples).toEqual(tenths(30).map((t) => ({ t, db: expect.closeTo(samples[9].db, 1), clipped: false })));
  });

  test("reports a silent stream as null, never as quiet", async () => {
    const { sound, silence, samples } = watched(create());
    await sound(1);
    await silence(1);
    expect(samples.slice(10)).toEqual(tenths(10, 10).map((t) => ({ t, db: null, clipped: false })));
  });

  test("holds the microphone until the last listener has left", async () => {
    const { meter, sound, isOn, stop, samples } = watched(create());
    meter.watch(() => {})();
    await sound(1);
    expect(isOn()).toBe(true);
    stop();
    await sound(5);
    expect([isOn(), samples.length, jest.getTimerCount()]).toEqual([false, 10, 0]);
  });

  test("is off after a stop that comes before the start has finished", async () => {
    const { stop, isOn } = watched(create());
    stop();
    await wait(1);
    expect(isOn()).toBe(false);
  });
});

test("the simulation reads the world's level through the real filter", async () => {
  const { sound, samples } = watched(simulated());
  await sound(1);
  expect(samples.at(-1).db).toBeCloseTo(70, 1);
});

describe.each([
  ["ios", 125],
  ["android", 112],
])("on %s", (OS, fullScaleDb) => {
  // A sine with an amplitude of 0.01 is at −43.01 dBFS.
  const level = expect.closeTo(fullScaleDb - 43.01, 1);

  test("the filter suits the delivered rate, and reads only the first channel", async () => {
    const { sound, samples } = watched(onPlatform(OS));
    const planes = new Float32Array(2 * 4410).fill(0.5);
    planes.set(sine({ amplitude: 0.01, sampleRateHz: 44_100 }));
    await sound(1, planes, { sampleRate: 44_100, channels: 2 });
    expect(samples.map((sample) => sample.db)).toEqual(Array(10).fill(level));
  });

  test("a call is a gap of its true length, with restarts that back off", async () => {
    const { stream, sound, samples } = watched(onPlatform(OS));
    await sound(1);
    Object.assign(stream, { taken: true, engineRuns: false });
    await sound(60);
    expect(new Set(samples.slice(10).map((sample) => sample.db))).toEqual(new Set([null]));
    expect(stream.starts).toBeLessThan(12);

    stream.taken = false;
    await sound(10);
    expect(samples.at(-1)).toMatchObject({ t: expect.closeTo(70.9, 0), db: level });
    expect(samples.filter((sample, index) => sample.t <= samples[index - 1]?.t)).toEqual([]);
  });

  test("a return to the app restarts a dead stream without the wait", async () => {
    const { stream, appStates, sound, samples } = watched(onPlatform(OS));
    stream.taken = true;
    await sound(17);
    stream.taken = false;
    appStates.emit(true);
    await sound(1);
    expect(samples.at(-1).db).toEqual(level);
  });

  test("buffers held up by a busy app are no gap", async () => {
    const { stream, sound, samples } = watched(onPlatform(OS));
    await sound(1);
    jest.setSystemTime(Date.now() + 3000);
    for (let count = 0; count < 30; count += 1) stream.deliver(sine({ amplitude: 0.01 }));
    await sound(1);
    expect(samples.map((sample) => sample.t)).toEqual(tenths(50));
  });

  test("time spent suspended is skipped, also after the clock was set back", async () => {
    const { sound, samples } = watched(onPlatform(OS));
    await sound(1);
    jest.setSystemTime(Date.now() - 3_600_000);
    await sound(1);
    jest.setSystemTime(Date.now() + 600_000);
    await sound(1);
    expect(samples).toHaveLength(30);
    expect([samples[19].t, samples[20].t]).toEqual([1.9, expect.closeTo(602, 0)]);
  });
});
