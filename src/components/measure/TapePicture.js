import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { coverView } from "../../domain/measure/fitting.js";
import { useDevice } from "../../hooks/useServices.js";
import CameraPreview from "../CameraPreview.js";
import TapeMarks from "./TapeMarks.js";

// Someone who aims with care presses for longer than the usual half second.
const LONGEST_TAP_MS = 3000;

/** The live or the frozen picture, filling the `view`. `onTap` gets a point of that picture. */
export default function TapePicture({ camera, reading, view, onTap }) {
  const { haptics } = useDevice();
  const { frame } = reading;
  const cover = frame && view && coverView(frame.lens, view);
  const sideways = frame?.turnDeg % 180 === 90;

  const tap = Gesture.Tap()
    .withTestId("tape-tap")
    .maxDuration(LONGEST_TAP_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      haptics.press();
      onTap(cover ? cover.toPicture({ x, y }) : { x, y });
    });

  return (
    <GestureDetector gesture={tap}>
      <View
        role="img"
        aria-label={frame ? "Frozen picture" : "Live picture"}
        collapsable={false}
        className="absolute inset-0 items-center justify-center overflow-hidden"
      >
        {cover ? (
          <>
            {/* "cover" crops Android's whole frame as the preview did, and leaves alone what iOS has cropped. */}
            <Image
              testID="tape-photo"
              source={{ uri: frame.uri }}
              resizeMode="cover"
              fadeDuration={0}
              style={{
                width: sideways ? cover.height : cover.width,
                height: sideways ? cover.width : cover.height,
                transform: [{ rotate: `${frame.turnDeg}deg` }],
              }}
            />
            <TapeMarks reading={reading} view={view} toView={cover.toView} />
          </>
        ) : (
          <CameraPreview camera={camera} />
        )}
      </View>
    </GestureDetector>
  );
}
