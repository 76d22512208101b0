import { useEffect, useRef, useState } from "react";
import { Image, PixelRatio, View } from "react-native";
import { useStore } from "zustand";
import { watermarkedSize } from "../../domain/photo/watermark.js";
import { useAppState } from "../../hooks/useServices.js";
import WatermarkBand from "./WatermarkBand.js";

// Android crashes on drawing a bitmap of over 100 MB, at four bytes a pixel.
const MAX_WHOLE_PIXELS = 25_000_000;

function WatermarkedPicture({ job }) {
  const view = useRef(null);
  const [laidOut, setLaidOut] = useState(false);
  const [loaded, setLoaded] = useState(false);
  const pixels = watermarkedSize(job);
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };

  useEffect(() => {
    if (!laidOut || !loaded) return;
    const request = requestAnimationFrame(() => job.onDrawn(view.current));
    return () => cancelAnimationFrame(request);
  }, [job, laidOut, loaded]);

  return (
    <View
      ref={view}
      testID="watermark-stage"
      aria-hidden
      collapsable={false}
      onLayout={() => setLaidOut(true)}
      // Beside the display, since a view that is made invisible is captured so too.
      style={{ position: "absolute", top: 0, left: -size.width - 1, ...size }}
    >
      <Image
        testID="watermark-picture"
        source={{ uri: job.uri }}
        style={size}
        // Otherwise Android fades the picture in and samples it down.
        fadeDuration={0}
        resizeMethod={job.width * job.height > MAX_WHOLE_PIXELS ? "resize" : "none"}
        onLoad={() => setLoaded(true)}
        onError={job.onFail}
      />
      <WatermarkBand lines={job.lines} size={size} />
    </View>
  );
}

/** Draws a photo at full size with its watermark, to be captured. It sits above the screens, to outlast leaving one. */
export default function WatermarkStage() {
  const job = useStore(useAppState().photos.watermarker, (state) => state.job);
  return job && <WatermarkedPicture key={job.id} job={job} />;
}
