import useSetting from "../../hooks/useSetting.js";
import CoordinateField from "../CoordinateField.js";
import Segmented from "../Segmented.js";
import useTypedCoordinate from "./useTypedCoordinate.js";

const FORMATS = [
  { value: "dd", label: "DD" },
  { value: "dms", label: "DMS" },
];

export default function CoordinateEntry() {
  const [format, setFormat] = useSetting("coordinateFormat");
  const { text, setText } = useTypedCoordinate();
  return (
    <CoordinateField value={text} onChangeText={setText}>
      <Segmented
        label="Coordinate format"
        options={FORMATS}
        value={format}
        onChange={setFormat}
        className="w-[72px] flex-col"
      />
    </CoordinateField>
  );
}
