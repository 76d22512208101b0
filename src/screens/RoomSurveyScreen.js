import { useState } from "react";
import BackButton from "../components/BackButton.js";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import NameSheet from "../components/NameSheet.js";
import AddSurfaceButtons from "../components/room/AddSurfaceButtons.js";
import RollRow from "../components/room/RollRow.js";
import RollSheet from "../components/room/RollSheet.js";
import SurfaceList from "../components/room/SurfaceList.js";
import SurfaceSheet from "../components/room/SurfaceSheet.js";
import SurveyResult from "../components/room/SurveyResult.js";
import UnsavedSurveyGuard from "../components/room/UnsavedSurveyGuard.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import { planWallpaper } from "../domain/room/planWallpaper.js";
import { reviewSurfaces } from "../domain/room/reviewSurfaces.js";
import { useAppState } from "../hooks/useServices.js";

/** Edits the `survey` in its params, which is a stored one or a draft. A draft has no name until it is saved. */
export default function RoomSurveyScreen({ route: { params } }) {
  const { surveys, notices } = useAppState();
  const [survey, setSurvey] = useState(params.survey);
  const [untouched, setUntouched] = useState(params.survey);
  const [surface, setSurface] = useState(null);
  const [sheet, setSheet] = useState(null);

  const { name, surfaces } = survey;
  const plan = planWallpaper(surfaces, survey);
  const entries = reviewSurfaces(surfaces);
  const unsaved = survey !== untouched || (!name && surfaces.length > 0);
  const change = (fields) => setSurvey({ ...survey, ...fields });
  const closeSheet = () => setSheet(null);

  async function save(asName) {
    const result = await surveys.saveSurvey({ ...survey, name: asName });
    if (result.record) {
      // A change made while the write was under way stays, and stays unsaved.
      setSurvey((latest) => (latest === survey ? result.record : latest));
      setUntouched((latest) => (latest === untouched ? result.record : latest));
      notices.confirm("Survey saved");
    }
    return result;
  }

  return (
    <Screen
      title={name ?? "New survey"}
      scroll={false}
      dock={
        <>
          <AddSurfaceButtons surfaces={surfaces} onAdd={setSurface} />
          <Row>
            <BackButton />
            <Button label="Change the wallpaper" icon="color-palette" iconOnly onPress={() => setSheet("roll")} />
            <Button
              label={name && !unsaved ? "Saved" : "Save survey"}
              icon="checkmark"
              tone="primary"
              wide
              disabled={!unsaved || Boolean(plan.error)}
              onPress={() => (name ? save(name).then(notices.report) : setSheet("name"))}
            />
          </Row>
        </>
      }
    >
      <SurfaceList
        entries={entries}
        onPick={setSurface}
        header={
          <>
            {params.warning && !name ? <Banner tone="caution" text={params.warning} /> : null}
            {surfaces.length > 0 && <SurveyResult surfaces={surfaces} entries={entries} plan={plan} />}
            <RollRow roll={survey} onPress={() => setSheet("roll")} />
          </>
        }
      />
      {surface && (
        <SurfaceSheet
          surface={surface}
          surfaces={surfaces}
          entries={entries}
          onChange={(changed) => change({ surfaces: changed })}
          onClose={() => setSurface(null)}
        />
      )}
      {sheet === "roll" && <RollSheet roll={survey} onChange={change} onClose={closeSheet} />}
      {sheet === "name" && (
        <NameSheet title="Name this survey" placeholder="Such as Living room" onSave={save} onClose={closeSheet} />
      )}
      <UnsavedSurveyGuard unsaved={unsaved} />
    </Screen>
  );
}
