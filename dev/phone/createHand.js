import { wrap180 } from "../../src/domain/angles.js";
import { clamp } from "../../src/utils/numbers.js";

const MOVE_S = 0.3;
export const nowS = () => performance.now() / 1000;

/** The hand that holds the phone. It moves smoothly to each pose that the world asks for. */
export function createHand(world) {
  const aimOf = ({ headingDeg, tiltDeg, rollDeg, turnDegS }) => ({ headingDeg, tiltDeg, rollDeg, turnDegS });
  let to = aimOf(world.getState());
  let from = to;
  let startS = nowS();

  function poseAt(tS) {
    const progress = clamp((tS - startS) / MOVE_S, 0, 1);
    const eased = progress * progress * (3 - 2 * progress);
    return {
      headingDeg: from.headingDeg + wrap180(to.headingDeg - from.headingDeg) * eased + to.turnDegS * (tS - startS),
      tiltDeg: from.tiltDeg + (to.tiltDeg - from.tiltDeg) * eased,
      rollDeg: from.rollDeg + (to.rollDeg - from.rollDeg) * eased,
    };
  }

  world.subscribe((state) => {
    if (Object.keys(to).every((key) => state[key] === to[key])) return;
    const tS = nowS();
    [from, to, startS] = [poseAt(tS), aimOf(state), tS];
  });

  return {
    poseAt,
    /** How far the lens has wandered from where it should be, in metres east, north and up. */
    driftAt: (tS) =>
      [Math.sin(tS * 1.3), Math.sin(tS * 0.9 + 1), Math.sin(tS * 1.7 + 2)].map(
        (share) => share * world.getState().handDriftM,
      ),
  };
}
