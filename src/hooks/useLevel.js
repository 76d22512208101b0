import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import useIsActive from "./useIsActive.js";
import useRecords from "./useRecords.js";
import { useAppState } from "./useServices.js";
import useStayAwake from "./useStayAwake.js";

/** Runs `state.level` while the screen is active, and returns its angles as a shared value. */
export default function useLevel({ enabled }) {
  const { level } = useAppState();
  const { status } = useRecords(level.calibration);
  const running = useIsActive() && enabled && status !== "loading";
  const anglesDeg = useSharedValue([0, 0]);

  useStayAwake(enabled);
  useFocusEffect(useCallback(() => level.clearZero, [level]));
  useEffect(() => {
    if (running) return level.start((tilt) => anglesDeg.set(tilt.anglesDeg));
  }, [anglesDeg, level, running]);

  return anglesDeg;
}
