import { parseRoomScan } from "../domain/room/parseRoomScan.js";
import { DEFAULT_ROLL, planWallpaper } from "../domain/room/planWallpaper.js";
import { formatCount } from "../utils/numbers.js";
import { createCollection } from "./createCollection.js";

const SCAN_FAILURES = { unsupported: "This phone cannot scan rooms after all.", failed: "The scan did not work." };

/**
 * The saved room surveys. Each holds its surfaces, so that saving or deleting one is a single write.
 * `drafts` holds `{ id, survey, warning }` for each survey that has unsaved work, so that this outlives the app.
 */
export function createSurveys(context) {
  const { device, settings, notices } = context;
  const collection = createCollection(context, "surveys", "Room surveys");
  const drafts = createCollection(context, "surveyDrafts", "Unsaved room surveys");
  const discardDraft = (id) => drafts.remove(id).then(notices.report);
  const draft = (source, surfaces) => ({ id: device.ids.next(), source, ...DEFAULT_ROLL, surfaces });

  const clearScanFiles = () =>
    device.roomScanner.clearFiles().then(
      () => ({}),
      () => notices.report({ error: "A scan's files could not be deleted. Open Room survey again to retry." }),
    );

  return {
    ...collection,
    drafts,
    keepDraft: (survey, warning) => drafts.save({ id: survey.id, survey, warning }).then(notices.report),
    discardDraft,

    /** An empty survey, not yet stored. It has its id already, so that saving it twice stores it once. */
    draftByHand: () => draft("manual", []),

    /** Turns a scanner's result into `{ survey, warning, unsaved }`. After a failure, the survey is an empty one. */
    draftFromScan({ json, failure }) {
      if (failure === "unsupported") settings.set("cannotScanRooms", true);
      const { surfaces, skippedCount, error } = failure ? { error: SCAN_FAILURES[failure] } : parseRoomScan(json);
      if (error) return { survey: draft("manual", []), warning: `${error} Enter the walls by hand.` };
      return {
        survey: draft("scan", surfaces),
        unsaved: true,
        warning: skippedCount
          ? `The scan gave no size for ${formatCount(skippedCount, "surface")}. Add what is missing by hand.`
          : null,
      };
    },

    /** Stores a named survey, new or changed, with its results. Resolves to `{ record }` or `{ error }`. */
    async saveSurvey(survey) {
      const { netAreaSqm, rolls, error } = planWallpaper(survey.surfaces, survey);
      if (error) return { error };
      const record = {
        createdAt: new Date(device.clock.now()).toISOString(),
        ...survey,
        netAreaSqm,
        rolls,
        surfaces: survey.surfaces.map((surface) => ({ ...surface, surveyId: survey.id })),
      };
      const result = await collection.save(record);
      if (result.error) return result;
      await discardDraft(survey.id);
      return { record };
    },

    /** A scan that was left while it was finishing may have written its files afterwards. They show furniture. */
    clearScanFiles,

    reset() {
      collection.reset();
      drafts.reset();
      clearScanFiles();
    },
  };
}
