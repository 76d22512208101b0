import Sheet from "../Sheet.js";
import PlaceList from "./PlaceList.js";

/** Chooses one saved place, and closes. `children` are further buttons beside Close. */
export default function PlacePickerSheet({ title, selectedId, refusalOf, onPick, onClose, children }) {
  return (
    <Sheet title={title} scroll={false} onClose={onClose} action={children}>
      <PlaceList
        inset
        selectedId={selectedId}
        refusalOf={refusalOf}
        onPick={(place) => {
          onClose();
          onPick(place);
        }}
      />
    </Sheet>
  );
}
