import { addJobsSamples } from "./jobs.js";
import { addNoiseSamples } from "./noise.js";
import { addPlacesSamples } from "./places.js";

/** Scale 1 is a usual store: 50 places, 20 jobs, 500 work sessions and a noise log of one hour. */
export async function addSamples(device, scale) {
  for (const add of [addPlacesSamples, addJobsSamples, addNoiseSamples]) await add(device, scale);
}
