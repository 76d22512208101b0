import { useState } from "react";
import { useStore } from "zustand";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import PlaceActionsSheet from "../components/places/PlaceActionsSheet.js";
import PlaceList from "../components/places/PlaceList.js";
import SavePlaceSheet from "../components/places/SavePlaceSheet.js";
import PositionNotice from "../components/PositionNotice.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useGps from "../hooks/useGps.js";
import { useAppState } from "../hooks/useServices.js";

export default function PlacesScreen() {
  const { position } = useAppState();
  const live = useStore(position, (state) => state.signal === "live");
  const [chosen, setChosen] = useState(null);
  const [fixToSave, setFixToSave] = useState(null);
  useGps();

  return (
    <Screen
      title="Places"
      scroll={false}
      dock={
        <Row>
          <BackButton />
          <Button
            label="Save current position"
            icon="add"
            tone="primary"
            wide
            disabled={!live}
            onPress={() => setFixToSave(position.freshFix())}
          />
        </Row>
      }
    >
      <PlaceList
        header={<PositionNotice need="Thumbrule needs your position to save it, and to show how far each place is." />}
        onPick={setChosen}
      />
      {chosen && <PlaceActionsSheet place={chosen} onClose={() => setChosen(null)} />}
      {fixToSave && <SavePlaceSheet point={fixToSave} onClose={() => setFixToSave(null)} />}
    </Screen>
  );
}
