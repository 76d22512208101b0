import { vec3 } from "gl-matrix";
import { localField } from "../../src/domain/geo/magneticModel.js";
import { createMotionSensors, fieldVector } from "../../test/fakes/physics.js";
import { nowS } from "./createHand.js";

const SAMPLE_MS = 16;
const STEEL_DIRECTION = [0.8, 0.1, -0.6];

/** Feeds the motion sensors from the hand's pose and the local field, or from a recording while one plays. */
export function simulateMotion({ world, hand, device: { sensors, clock } }) {
  const sense = createMotionSensors();
  const earthField = () => fieldVector(localField(world.getState(), new Date(clock.now())));
  let earth = earthField();
  let playing = null;
  world.subscribe(() => (earth = earthField()));

  function simulated(tS) {
    const { steelUt, noisy } = world.getState();
    return [sense({ tS, noisy, pose: hand.poseAt(tS), field: vec3.scaleAndAdd([], earth, STEEL_DIRECTION, steelUt) })];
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
