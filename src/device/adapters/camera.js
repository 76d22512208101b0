import { CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform } from "react-native";
import { createQueue } from "../../utils/createQueue.js";
import { clamp } from "../../utils/numbers.js";

const CAPTURE_TIMEOUT_MS = 10_000;

// With M the lens's largest factor, which is not exposed, Android magnifies by max(1, zoom × M) and iOS by M ** zoom.
// Android's curve starts at 1/4 so that it has no dead zone on any lens with M of 4 or more.
const ZOOM_CURVES = {
  android: (level) => 0.25 * 4 ** level,
  ios: (level) => 0.13 + 0.42 * level,
};

// Android may drop the zoom when it reopens the camera, and applies the prop again only if it has changed.
const nativeZoom = (level, openings) =>
  level === undefined ? 0 : ZOOM_CURVES[Platform.OS](clamp(level, 0, 1)) - (openings % 2) * 0.001;

// On Android a capture on a camera that is not configured never settles.
function capture(view) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("The camera did not answer.")), CAPTURE_TIMEOUT_MS);
  });
  // Only without EXIF does Android turn the pixels upright.
  const photo = Promise.resolve().then(() => view.takePictureAsync({ exif: false, quality: 0.92 }));
  return Promise.race([photo, timeout])
    .then(({ uri, width, height }) => ({ uri, width, height }))
    .finally(() => clearTimeout(timer));
}

function Preview({ style, torch, zoom, onSession }) {
  const view = useRef(null);
  // iOS throws when captures overlap. Each preview has its own queue, since Android abandons a capture on unmount.
  const [enqueue] = useState(createQueue);
  const [openings, setOpenings] = useState(0);
  const close = useEffectEvent(() => onSession(null));
  useEffect(() => () => close(), []);

  return (
    <CameraView
      ref={view}
      style={style}
      facing="back"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      // A torch that is on at mount can go out again on iOS.
      enableTorch={torch && openings > 0}
      zoom={nativeZoom(zoom, openings)}
      onCameraReady={() => {
        setOpenings((count) => count + 1);
        onSession({ takePhoto: () => enqueue(() => capture(view.current)) });
      }}
      onMountError={() => onSession({ failed: true })}
    />
  );
}

export const camera = { Preview };
