import useIsMissing from "../useIsMissing.js";

export default function useHasCompass() {
  return ![useIsMissing("magnetometer"), useIsMissing("accelerometer")].includes(true);
}
