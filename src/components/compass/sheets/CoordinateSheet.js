import Button from "../../Button.js";
import CoordinateActions from "../../navigate/CoordinateActions.js";
import CoordinateEntry from "../../navigate/CoordinateEntry.js";
import Sheet from "../../Sheet.js";

/** Navigate's field over the compass, whose sensors and alignment so keep running. */
export default function CoordinateSheet({ onClose }) {
  return (
    <Sheet
      title="Point to a coordinate"
      onClose={onClose}
      footer={
        <>
          <Button label="Close" icon="chevron-down" iconOnly onPress={onClose} />
          <CoordinateActions onGo={onClose} />
        </>
      }
    >
      <CoordinateEntry />
    </Sheet>
  );
}
