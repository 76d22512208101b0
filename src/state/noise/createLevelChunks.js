import { fromTenths, LEVEL_MS } from "../../domain/noise/levels.js";
import { CHUNK_LEVELS, logDurationMs } from "../../domain/noise/logRules.js";

const ROOT = "noiseSamples/";
const RECORD_ID = "levels";
const nameOf = (logId, index = "") => `${ROOT}${logId}/${index}`;

/** The levels of every log, in one stored chunk a minute. Each call rejects as the Store does. */
export function createLevelChunks(store) {
  // Once a read has failed the Store distrusts an absent key. A chunk that was never written has nothing to lose.
  async function unlockIfAbsent(name) {
    if (!(await store.collections(name)).includes(name)) await store.drop([name]);
  }

  return {
    write(logId, { index, tenthsDb }) {
      const name = nameOf(logId, index);
      const put = () => store.put(name, { id: RECORD_ID, tenthsDb });
      return put().catch((problem) =>
        problem.kind === "unreadable" ? unlockIfAbsent(name).then(put) : Promise.reject(problem),
      );
    },

    /** Yields a log's levels a minute at a time. A damaged minute is a gap, so that it does not cost the whole log. */
    async *read(log) {
      const count = logDurationMs(log) / LEVEL_MS;
      const stored = new Set(await store.collections(nameOf(log.id)));
      const orGap = (problem) => (problem.kind === "damaged" ? null : Promise.reject(problem));
      for (let index = 0; index * CHUNK_LEVELS < count; index += 1) {
        const name = nameOf(log.id, index);
        const chunk = stored.has(name) ? await store.get(name, RECORD_ID).catch(orGap) : null;
        const length = Math.min(CHUNK_LEVELS, count - index * CHUNK_LEVELS);
        const levelsDb = Array.isArray(chunk?.tenthsDb) ? chunk.tenthsDb.slice(0, length).map(fromTenths) : [];
        yield levelsDb.concat(Array(length - levelsDb.length).fill(null));
      }
    },

    count: async () => (await store.collections(ROOT)).length,

    drop: async (logId) => store.drop(await store.collections(nameOf(logId))),

    async dropAllBut(logIds) {
      const kept = new Set(logIds);
      await store.drop((await store.collections(ROOT)).filter((name) => !kept.has(name.split("/")[1])));
    },
  };
}
