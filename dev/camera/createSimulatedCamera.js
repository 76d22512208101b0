import { createFakeCamera } from "../../test/fakes/createFakeCamera.js";
import LiveScene from "./LiveScene.js";
import { photograph } from "./photograph.js";

export function createSimulatedCamera(phone) {
  const Picture = (lens) => <LiveScene phone={phone} {...lens} />;
  return createFakeCamera({ Picture, photograph: ({ zoom }) => photograph(phone, zoom) });
}
