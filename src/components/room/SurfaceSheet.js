import { useState } from "react";
import {
  isWall,
  isWithin,
  MAX_SURFACES,
  openingsIn,
  reviseSurface,
  SIZE_LIMITS,
  withoutSurface,
  withSurface,
} from "../../domain/room/surfaces.js";
import useEditedLength from "../../hooks/useEditedLength.js";
import { formatCount } from "../../utils/numbers.js";
import Banner from "../Banner.js";
import ConfirmSheet from "../ConfirmSheet.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";
import ListRow from "../ListRow.js";
import Row from "../Row.js";
import WallPicker from "./WallPicker.js";

const FULL = { error: `A survey holds ${MAX_SURFACES} walls and openings. Save this one and start another.` };

/** Adds `surface`, or edits or removes it if it is among the `entries`. `onChange` gets the new `surfaces`. */
export default function SurfaceSheet({ surface, surfaces, entries, onChange, onClose }) {
  const limits = SIZE_LIMITS[surface.type];
  const width = useEditedLength(surface.widthM, limits.widthM);
  const height = useEditedLength(surface.heightM, limits.heightM);
  const [parentWallId, setParentWallId] = useState(surface.parentWallId);
  const [removing, setRemoving] = useState(false);

  const typed = { widthM: width.lengthM, heightM: height.lengthM, parentWallId };
  const name = entries.find(({ id }) => id === surface.id)?.name;
  const walls = entries.filter((entry) => isWall(entry.surface));
  const openingCount = openingsIn(surfaces, surface).length;

  function submit() {
    const changed = withSurface(surfaces, reviseSurface(surface, typed));
    return changed.length > MAX_SURFACES ? FULL : onChange(changed);
  }

  return (
    <FormSheet
      title={name ?? `New ${surface.type}`}
      submitLabel={name ? "Done" : "Add"}
      canSubmit={isWithin(typed, limits)}
      dirty={width.dirty || height.dirty || parentWallId !== surface.parentWallId}
      onSubmit={submit}
      onClose={onClose}
    >
      {surface.curved ? <Banner tone="caution" text="Tape this wall along its curve, and enter that width." /> : null}
      {surface.outlineAreaSqm ? <Banner text="Its scanned outline counts. A new size makes it a rectangle." /> : null}
      <Row className="items-start">
        <LengthField label="Width" className="flex-1" autoFocus={!name} {...width.field} />
        <LengthField label="Height" className="flex-1" {...height.field} />
      </Row>
      {isWall(surface) ? null : <WallPicker walls={walls} wallId={parentWallId} onChange={setParentWallId} />}
      {name ? <ListRow inset icon="trash" color="danger" title="Remove" onPress={() => setRemoving(true)} /> : null}
      {removing && (
        <ConfirmSheet
          title={`Remove this ${surface.type}?`}
          text={
            openingCount ? `${formatCount(openingCount, "opening")} in it will go too.` : "It will no longer count."
          }
          confirmLabel="Remove"
          onConfirm={() => {
            onChange(withoutSurface(surfaces, surface.id));
            onClose();
          }}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
