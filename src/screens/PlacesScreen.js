import { useState } from "react";
import BackButton from "../components/BackButton.js";
import PlaceActionsSheet from "../components/places/PlaceActionsSheet.js";
import PlaceList from "../components/places/PlaceList.js";
import SaveHereButton from "../components/places/SaveHereButton.js";
import PositionNotice from "../components/PositionNotice.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useGps from "../hooks/useGps.js";

export default function PlacesScreen() {
  const [chosen, setChosen] = useState(null);
  useGps();

  return (
    <Screen
      title="Places"
      scroll={false}
      dock={
        <Row>
          <BackButton />
          <SaveHereButton icon="add" tone="primary" />
        </Row>
      }
    >
      <PlaceList
        header={<PositionNotice need="Thumbrule needs your position to save it, and to show how far each place is." />}
        onPick={setChosen}
      />
      {chosen && <PlaceActionsSheet place={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
