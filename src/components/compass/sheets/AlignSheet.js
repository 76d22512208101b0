import { useState } from "react";
import { findReference } from "../../../domain/heading/alignment.js";
import useCanAlign from "../../../hooks/compass/useCanAlign.js";
import { useHeading, useSite } from "../../../hooks/compass/useCompassStores.js";
import useNow from "../../../hooks/useNow.js";
import { useAppState } from "../../../hooks/useServices.js";
import { MINUTE_MS } from "../../../utils/dates.js";
import Button from "../../Button.js";
import ListRow from "../../ListRow.js";
import PlacePickerSheet from "../../places/PlacePickerSheet.js";
import Sheet from "../../Sheet.js";
import Text from "../../Text.js";

const LANDMARKS = [
  { kind: "sun", icon: "sunny", color: "sun-ink", title: "On the sun", hint: "Never look at the sun itself" },
  {
    kind: "shadow",
    icon: "contrast",
    color: "secondary",
    title: "On a shadow",
    hint: "Of a plumb line, post or corner",
  },
  { kind: "moon", icon: "moon", color: "moon", title: "On the moon", hint: "Through the camera" },
];

export default function AlignSheet({ onStep, onClose }) {
  const { compass, position } = useAppState();
  const canAlign = useCanAlign();
  const here = useSite((site) => site.here);
  const aligned = useHeading((figures) => figures.aligned);
  const nowMs = useNow(MINUTE_MS);
  const [choosingPlace, setChoosingPlace] = useState(false);

  function clear() {
    compass.heading.clearAlignment();
    onClose();
  }

  if (!canAlign) return null;
  if (choosingPlace) {
    return (
      <PlacePickerSheet
        title="Which place can you see?"
        refusalOf={(place) => findReference({ kind: "place", place }, position.getState().fix ?? here).error}
        onPick={(place) => onStep({ kind: "place", place })}
        onClose={() => setChoosingPlace(false)}
      />
    );
  }
  return (
    <Sheet
      title="Align the compass"
      onClose={onClose}
      action={aligned && <Button label="Clear alignment" tone="danger" wide onPress={clear} />}
    >
      <Text variant="detail" className="px-1">
        Sighting something with a known bearing fixes the heading, even on a steel roof, until you walk away.
      </Text>
      {LANDMARKS.map(({ kind, hint, ...look }) => {
        const { error } = findReference({ kind }, here, nowMs);
        return (
          <ListRow
            key={kind}
            inset
            {...look}
            detail={error ?? hint}
            disabled={Boolean(error)}
            onPress={() => onStep({ kind })}
          />
        );
      })}
      <ListRow
        inset
        icon="location"
        title="On a saved place"
        detail="One in sight, and well away"
        onPress={() => setChoosingPlace(true)}
      />
    </Sheet>
  );
}
