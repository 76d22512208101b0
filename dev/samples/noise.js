import { createLogDraft } from "../../src/domain/noise/createLogDraft.js";
import { LEVEL_MS, LEVELS_PER_S } from "../../src/domain/noise/levels.js";
import { createLevelChunks } from "../../src/state/noise/createLevelChunks.js";
import { DAY_MS, HOUR_MS } from "../../src/utils/dates.js";
import { createRandom } from "../../test/fakes/physics.js";

/** One log of `scale` hours, from yesterday: a workshop where a saw runs for some seconds every few minutes. */
export async function addNoiseSamples(device, scale = 1) {
  const log = { id: device.ids.next(), name: "Workshop, table saw", thresholdDb: 85, offsetDb: 0 };
  const draft = createLogDraft(log);
  const random = createRandom(3);
  let cut = { untilS: 0 };

  for (let slot = 0; slot < (scale * HOUR_MS) / LEVEL_MS; slot += 1) {
    const t = slot / LEVELS_PER_S;
    if (random() < 1 / 2000) cut = { untilS: t + 4 + 12 * random(), db: 88 + 8 * random() };
    draft.add({ t, db: (t < cut.untilS ? cut.db : 58) + 4 * random() });
  }

  const chunks = createLevelChunks(device.store);
  for (const chunk of draft.unsavedChunks()) await chunks.write(log.id, chunk);
  await device.store.put("noiseLogs", { ...log, ...draft.figures(device.clock.now() - DAY_MS) });
}
