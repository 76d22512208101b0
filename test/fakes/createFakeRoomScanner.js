import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { ATTIC_SCAN } from "./roomScans.js";

/** A scanner, if `lidar` is set, whose scan yields `json`. With `failure` set, a scan ends in that as it starts. */
export function createFakeRoomScanner({ Picture = () => null } = {}) {
  const views = new Set();
  const scanner = {
    lidar: false,
    json: JSON.stringify(ATTIC_SCAN),
    failure: null,
    clearings: 0,
    Scanner,
    isSupported: () => scanner.lidar,
    clearFiles: async () => void scanner.clearings++,
    running: () => (views.size ? ["roomScanner"] : []),
  };

  function Scanner({ style, finishing, onResult }) {
    const ended = useRef(false);
    const report = useEffectEvent(onResult);

    useEffect(() => {
      views.add(ended);
      return () => void views.delete(ended);
    }, []);
    useEffect(() => {
      const failure = scanner.lidar ? scanner.failure : "unsupported";
      if (ended.current || !(failure || finishing)) return;
      ended.current = true;
      report(failure ? { failure } : { json: scanner.json });
    }, [finishing]);

    return (
      <View style={style} testID="room-scanner">
        <Picture />
      </View>
    );
  }

  return scanner;
}
