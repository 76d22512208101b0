import { createCompass } from "./compass/createCompass.js";
import { createCollection } from "./createCollection.js";
import { createExporter } from "./createExporter.js";
import { createJobs } from "./createJobs.js";
import { createLevel } from "./createLevel.js";
import { createMeasuring } from "./createMeasuring.js";
import { createNotices } from "./createNotices.js";
import { createPermissions } from "./createPermissions.js";
import { createPhoneStatus } from "./createPhoneStatus.js";
import { createPhotos } from "./createPhotos.js";
import { createPosition } from "./createPosition.js";
import { createReminder } from "./createReminder.js";
import { createSettings } from "./createSettings.js";
import { createNoise } from "./noise/createNoise.js";
import { createSurveys } from "./createSurveys.js";

/**
 * Builds every store, once, for the screens and the background handlers alike. It reads nothing and starts no sensor.
 * Each store is a zustand store with its actions beside `getState`. One that holds user data has `reset()`, which
 * empties its memory after a wipe.
 */
export function createAppState(device) {
  const notices = createNotices();
  const core = {
    notices,
    settings: createSettings({ device, notices }),
    permissions: createPermissions({ device }),
    phone: createPhoneStatus({ device }),
    position: createPosition({ device }),
    exporter: createExporter({ device }),
  };
  const context = { device, ...core };
  const jobs = createJobs(context);

  const places = createCollection(context, "places", "Saved places");

  return {
    ...core,
    places,
    compass: createCompass({ ...context, places }),
    jobs,
    reminder: createReminder({ ...context, jobs }),
    noise: createNoise(context),
    photos: createPhotos(context),
    level: createLevel(context),
    surveys: createSurveys(context),
    ...createMeasuring(context),
  };
}
