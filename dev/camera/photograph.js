import { splitRoll } from "../../test/fakes/physics.js";
import { nowS } from "../phone/createHand.js";
import { focalLengthPx, sceneShapes, SKY_COLOR, viewTransform } from "./scene.js";

const SIZE = { width: 3000, height: 4000 };
const NEAR_Z = -1;

const OUTLINES = {
  box: [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ],
  gable: [
    [-1, 1],
    [0, -1],
    [1, 1],
  ],
  disc: Array.from({ length: 48 }, (_, step) => [Math.cos((step * Math.PI) / 24), Math.sin((step * Math.PI) / 24)]),
};

/** The part of an outline that lies in front of the lens. */
const inFront = (corners) =>
  corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const share = (NEAR_Z - from.z) / (to.z - from.z);
    const crossing = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share, z: NEAR_Z };
    return [from.z < NEAR_Z && from, share > 0 && share < 1 && crossing].filter(Boolean);
  });

/** Paints the whole 3:4 frame that the lens sees at this instant, turned upright as a phone does. */
export async function photograph({ world, hand, device }, zoom) {
  const quarters = Math.round(splitRoll(hand.poseAt(nowS())).aboutLensDeg / 90);
  const size = quarters % 2 ? { width: SIZE.height, height: SIZE.width } : SIZE;
  const canvas = Object.assign(document.createElement("canvas"), size);
  const pen = canvas.getContext("2d");
  const view = viewTransform(hand, nowS());
  const focalPx = focalLengthPx(SIZE, zoom);

  pen.fillStyle = SKY_COLOR;
  pen.fillRect(0, 0, size.width, size.height);
  pen.translate(size.width / 2, size.height / 2);
  pen.rotate((-quarters * Math.PI) / 2);
  for (const { width, height, color, form = "box", place } of sceneShapes(world.getState(), device.clock.now())) {
    const matrix = new DOMMatrix(`${view} ${place}`);
    const corners = OUTLINES[form].map(([x, y]) => matrix.transformPoint({ x: (x * width) / 2, y: (y * height) / 2 }));
    pen.fillStyle = color;
    pen.beginPath();
    for (const { x, y, z } of inFront(corners)) pen.lineTo((focalPx * x) / -z, (focalPx * y) / -z);
    pen.fill();
  }
  return { uri: canvas.toDataURL("image/jpeg", 0.9), ...size };
}
