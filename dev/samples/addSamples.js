import { addJobsSamples } from "./jobs.js";
import { addMeasureSamples } from "./measure.js";
import { addNoiseSamples } from "./noise.js";
import { addPhotoSamples } from "./photos.js";
import { addPlacesSamples } from "./places.js";
import { addRoomSamples } from "./room.js";

/** Scale 1 is a usual store: 50 places, 20 jobs, 500 work sessions and a noise log of one hour. */
export async function addSamples(device, scale) {
  const adders = [
    addPlacesSamples,
    addMeasureSamples,
    addRoomSamples,
    addJobsSamples,
    addNoiseSamples,
    addPhotoSamples,
  ];
  for (const add of adders) await add(device, scale);
}
