import { useState } from "react";
import { Keyboard } from "react-native";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";
import Sheet from "../Sheet.js";
import SurfaceRow from "./SurfaceRow.js";

/** Chooses the wall that an opening is in. `walls` are entries from reviewSurfaces. */
export default function WallPicker({ walls, wallId, onChange }) {
  const [picking, setPicking] = useState(false);
  const chosen = walls.find(({ id }) => id === wallId);

  function pick(id) {
    onChange(id);
    setPicking(false);
  }

  return (
    <>
      <ListRow
        inset
        icon="square"
        color="good"
        title={chosen ? `In ${chosen.name}` : "Choose its wall"}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        <Sheet title="Which wall is it in?" scroll={false} onClose={() => setPicking(false)}>
          <RecordList
            records={walls}
            renderRow={(wall) => (
              <SurfaceRow entry={wall} inset selected={wall.id === wallId} onPress={() => pick(wall.id)} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
