import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

const STILL = { uri: "file:///cache/Camera/still.jpg", width: 3000, height: 4000 };

/**
 * A camera that is ready at once, or fails to start while `broken`. The simulated phone supplies the picture, unless
 * a test sets a `still` of its own.
 */
export function createFakeCamera({ Picture = () => null, photograph = async () => STILL } = {}) {
  let mounted = 0;
  const camera = { Preview, broken: false, still: null, running: () => (mounted ? ["camera"] : []) };

  function mount() {
    mounted += 1;
    return () => void (mounted -= 1);
  }

  function Preview({ style, torch, zoom, onSession }) {
    const lens = useRef(null);
    const report = useEffectEvent(onSession);

    useEffect(() => {
      lens.current = { torch, zoom };
    }, [torch, zoom]);
    useEffect(() => mount(), []);
    useEffect(() => {
      report(camera.broken ? { failed: true } : { takePhoto: async () => camera.still ?? photograph(lens.current) });
      return () => report(null);
    }, []);

    return (
      <View style={style} testID="camera-preview" dataSet={{ torch, zoom }}>
        <Picture torch={torch} zoom={zoom} />
      </View>
    );
  }

  return camera;
}
