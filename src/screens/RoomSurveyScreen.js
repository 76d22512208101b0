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
import useEditedSurvey from "../hooks/useEditedSurvey.js";
import { useAppState } from "../hooks/useServices.js";

/** Its params are what useEditedSurvey takes. A survey has no name until it is first saved. */
export default function RoomSurveyScreen({ route: { params } }) {
  const { notices } = useAppState();
  const { survey, warning, unsaved, change, save, discard } = useEditedSurvey(params);
  const [surface, setSurface] = useState(null);
  const [sheet, setSheet] = useState(null);

  const { name, surfaces } = survey;
  const plan = planWallpaper(surfaces, survey);
  const entries = reviewSurfaces(surfaces);
  const closeSheet = () => setSheet(null);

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
            {warning ? <Banner tone="caution" text={warning} /> : null}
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
      <UnsavedSurveyGuard unsaved={unsaved} onDiscard={discard} />
    </Screen>
  );
}
