import { vec3 } from "gl-matrix";
import { localField } from "../../src/domain/geo/magneticModel.js";
import { createMotionSensors, fieldVector } from "../../test/fakes/physics.js";
import { nowS } from "./createHand.js";

const SAMPLE_MS = 16;
const MAX_BURST_S = 10;
const STEEL_DIRECTION = [0.8, 0.1, -0.6];

/** Feeds the motion sensors from the hand's pose and the local field, or from a recording while one plays. */
export function simulateMotion({ world, hand, device: { sensors, clock } }) {
  const sense = createMotionSensors();
  const earthField = () => fieldVector(localField(world.getState(), new Date(clock.now())));
  let earth = earthField();
  let playing = null;
  let sampledS = nowS();
  world.subscribe(() => (earth = earthField()));

  // Real sensors keep sampling while JavaScript is busy, and their samples then arrive in a burst.
  function simulated(untilS) {
    const { steelUt, noisy } = world.getState();
    const field = vec3.scaleAndAdd([], earth, STEEL_DIRECTION, steelUt);
    const spanS = Math.min(untilS - sampledS, MAX_BURST_S);
    const count = Math.max(1, Math.round((spanS * 1000) / SAMPLE_MS));
    sampledS = untilS;
    return Array.from({ length: count }, (_, index) => {
      const tS = untilS - spanS * (1 - (index + 1) / count);
      return sense({ tS, noisy, field, pose: hand.poseAt(tS) });
    });
  }

  // A recording keeps its own timestamps, so that the app meets it as a new start of the sensors.
  function recorded(tS) {
    const dueCount = playing.samples.findIndex((sample) => sample.tS > tS - playing.startS);
    const due = playing.samples.splice(0, dueCount < 0 ? Infinity : dueCount);
    if (dueCount < 0) playing = null;
    return due;
  }

  setInterval(() => {
    const { missing } = world.getState();
    const lacks = (name) => missing.includes(name);
    for (const sample of playing ? recorded(nowS()) : simulated(nowS())) {
      if (lacks("gyroscope")) Object.assign(sample, { gyro: null, attitude: null });
      if (lacks("magnetometer")) Object.assign(sample, { mag: null, attitude: null });
      if (!lacks("accelerometer")) sensors.motion.emit(sample);
    }
  }, SAMPLE_MS);

  return { play: (samples) => void (playing = { samples, startS: nowS() }) };
}
