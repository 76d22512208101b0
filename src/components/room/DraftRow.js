import { isWall } from "../../domain/room/surfaces.js";
import { formatCount } from "../../utils/numbers.js";
import ListRow from "../ListRow.js";

export default function DraftRow({ survey: { name, surfaces }, onPress }) {
  return (
    <ListRow
      icon="create"
      color="sun-ink"
      title={name ?? "New survey"}
      detail={`${name ? "Unsaved changes" : "Not saved yet"} · ${formatCount(surfaces.filter(isWall).length, "wall")}`}
      onPress={onPress}
    />
  );
}
