import { isWall } from "../../domain/room/surfaces.js";
import { useDevice } from "../../hooks/useServices.js";
import Button from "../Button.js";
import Row from "../Row.js";

/** Hands `onAdd` a surface to fill in. A wall starts as high as the last one, and an opening starts in it. */
export default function AddSurfaceButtons({ surfaces, onAdd }) {
  const { ids } = useDevice();
  const lastWall = surfaces.filter(isWall).at(-1);
  const add = (fields) => onAdd({ id: ids.next(), ...fields });

  return (
    <Row>
      <Button
        label="Add wall"
        tone={lastWall ? "accent" : "primary"}
        wide
        onPress={() => add({ type: "wall", heightM: lastWall?.heightM, parentWallId: null })}
      />
      {["door", "window"].map((type) => (
        <Button
          key={type}
          label={`Add ${type}`}
          tone="accent"
          wide
          disabled={!lastWall}
          onPress={() => add({ type, parentWallId: lastWall.id })}
        />
      ))}
    </Row>
  );
}
