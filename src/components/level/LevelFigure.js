import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import { formatFixed } from "../../utils/numbers.js";
import Text from "../Text.js";

export default function LevelFigure({ isLevel }) {
  const slopeDeg = useStore(useAppState().level, ({ readout }) => readout?.slopeDeg ?? 0);
  return (
    <Text variant="figure" testID="level-angle" className={isLevel && "text-good"}>
      {`${formatFixed(slopeDeg, 1)}°`}
    </Text>
  );
}
