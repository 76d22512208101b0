import { DEFAULT_ROLL, planWallpaper } from "../../src/domain/room/planWallpaper.js";
import { DAY_MS } from "../../src/utils/dates.js";

const ROOMS = ["Living room", "Bedroom", "Hall", "Dining room", "Study"];

function sampleSurvey(index, nowMs) {
  const id = `sample-survey-${index}`;
  const [longM, shortM, heightM] = [(36 + (index % 7) * 3) / 10, (27 + (index % 4) * 2) / 10, (24 + (index % 3)) / 10];
  const surfaces = [
    ...[longM, shortM, longM, shortM].map((widthM) => ({ type: "wall", widthM, heightM, parentWallId: null })),
    { type: "door", widthM: 0.84, heightM: 1.98, parentWallId: `${id}-0` },
    { type: "window", widthM: 1.2, heightM: 1.05, parentWallId: `${id}-2` },
  ].map((surface, place) => ({ id: `${id}-${place}`, surveyId: id, ...surface }));
  const { netAreaSqm, rolls } = planWallpaper(surfaces, DEFAULT_ROLL);

  return {
    id,
    name: `${ROOMS[index % ROOMS.length]}, flat ${Math.floor(index / ROOMS.length) + 1}`,
    source: "manual",
    ...DEFAULT_ROLL,
    netAreaSqm,
    rolls,
    createdAt: new Date(nowMs - index * DAY_MS).toISOString(),
    surfaces,
  };
}

export async function addRoomSamples(device, scale = 1) {
  const surveys = Array.from({ length: Math.ceil(20 * scale) }, (_, index) => sampleSurvey(index, device.clock.now()));
  await device.store.put("surveys", surveys.reverse());
}
