import { useAppState } from "../../../hooks/useServices.js";
import PlaceFormSheet from "../../places/PlaceFormSheet.js";

export default function NewPlanSheet({ onClose }) {
  const { compass, places } = useAppState();

  async function save(fields) {
    const result = await places.add(fields);
    if (result.record) compass.planFrom(result.record.id);
    return result;
  }

  return <PlaceFormSheet title="Plan from a new place" onSave={save} onClose={onClose} />;
}
