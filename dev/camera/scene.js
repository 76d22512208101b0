// The landscape, as flat shapes placed by CSS transforms. It uses none of the app's projection, so it can check it.
// In CSS, x is east, y is down and z is south, and the lens is at the origin.
import { getMoonPosition, getPosition } from "suncalc";
import { splitRoll } from "../../test/fakes/physics.js";
import { floorShapes, PX_PER_M } from "./floor.js";

const HORIZON_PX = 1000;

/** The focal length, in the picture's own pixels, of a 26 mm equivalent lens whose 3:4 frame covers this size. */
export function focalLengthPx({ width, height }, zoom) {
  const diagonalPx = 5 * Math.max(width / 3, height / 4);
  return ((diagonalPx * 26) / Math.hypot(36, 24)) * (zoom === undefined ? 1 : 2 * 5 ** zoom);
}

/** The transform that turns the world in front of the lens. */
export function viewTransform(hand, tS) {
  const pose = hand.poseAt(tS);
  const { aboutTopDeg, aboutLensDeg } = splitRoll(pose);
  const [east, north, up] = hand.driftAt(tS).map((metres) => metres * PX_PER_M);
  return `rotateZ(${aboutLensDeg}deg) rotateY(${aboutTopDeg}deg) rotateX(${pose.tiltDeg - 90}deg) rotateY(${pose.headingDeg}deg) translate3d(${-east}px, ${up}px, ${north}px)`;
}

const standing = (azimuthDeg, awayPx, upPx) => `rotateY(${-azimuthDeg}deg) translate3d(0, ${-upPx}px, ${-awayPx}px)`;

const disc = (id, { azimuth, altitude }, color) => ({
  id,
  color,
  form: "disc",
  width: 70,
  height: 70,
  place: `rotateY(${-azimuth}deg) rotateX(${-altitude}deg) translateZ(${-2 * HORIZON_PX}px)`,
});

// The lower half of a box around the lens, so that its rim is exactly the horizon.
const GROUND = [
  ...[0, 90, 180, 270].map((azimuthDeg) => ({
    height: HORIZON_PX + 10,
    place: standing(azimuthDeg, HORIZON_PX, -(HORIZON_PX + 10) / 2),
  })),
  { height: 2 * HORIZON_PX + 10, place: `translateY(${HORIZON_PX}px) rotateX(90deg)` },
].map((face) => ({ ...face, width: 2 * HORIZON_PX + 10, color: "#6C7F5C" }));

const house = (azimuthDeg) => [
  { width: 30, height: 90, color: "#5E4036", place: `${standing(azimuthDeg, 910, 170)} translateX(70px)` },
  { width: 260, height: 150, color: "#B9AE9F", place: standing(azimuthDeg, 905, 45) },
  { width: 300, height: 90, color: "#7B4B3A", form: "gable", place: standing(azimuthDeg, 900, 160) },
];

const tree = (azimuthDeg) => [
  { width: 16, height: 110, color: "#54443A", place: standing(azimuthDeg, 905, 30) },
  { width: 150, height: 150, color: "#4A6B45", form: "disc", place: standing(azimuthDeg, 900, 140) },
];

const tower = (azimuthDeg) => [
  { width: 44, height: 250, color: "#9A9FA6", place: standing(azimuthDeg, 905, 110) },
  { width: 60, height: 70, color: "#3F5A66", form: "gable", place: standing(azimuthDeg, 900, 265) },
];

const LANDMARKS = [...house(245), ...house(20), ...tree(272), ...tree(95), ...tree(335), ...tree(200), ...tower(150)];

/** Every shape, from far to near: `{ width, height, color, place, form?, id? }`, centred on its `place`. */
export function sceneShapes({ lat, lon, heightM }, nowMs) {
  return [
    disc("scene-sun", getPosition(new Date(nowMs), lat, lon), "#FFF3B0"),
    disc("scene-moon", getMoonPosition(new Date(nowMs), lat, lon), "#E6E8F0"),
    ...GROUND,
    ...LANDMARKS,
    ...floorShapes(heightM),
  ];
}

export const SKY_COLOR = "#7FAEDC";
