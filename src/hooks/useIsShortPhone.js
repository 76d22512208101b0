import { useFrameSize } from "@react-navigation/elements";

/** True where the bottom 40% has no room for a dock's readouts as well as its controls. */
export default function useIsShortPhone() {
  return useFrameSize((frame) => frame.height < 780);
}
