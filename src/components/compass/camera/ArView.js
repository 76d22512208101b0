import { useState } from "react";
import { View } from "react-native";
import useCamera from "../../../hooks/useCamera.js";
import { scenery } from "../../../utils/theme.js";
import CameraNotice from "../../CameraNotice.js";
import CameraPreview from "../../CameraPreview.js";
import Row from "../../Row.js";
import HeadingReadout from "../HeadingReadout.js";
import TurnReadout from "../TurnReadout.js";
import Overlay from "./Overlay.js";

/** The camera and its overlay across the whole `view`, and the readouts in the room above the dock. */
export default function ArView({ pose, view, status, notice, aiming }) {
  const camera = useCamera();
  const [clear, setClear] = useState(null);
  const [explained, setExplained] = useState(false);
  const blind = ["missing", "denied", "failed"].includes(camera.status);

  return (
    <>
      <View className="absolute inset-0" style={{ backgroundColor: scenery.sky }}>
        <CameraPreview camera={camera} />
        <Overlay pose={pose} view={view} clear={clear} ground={camera.status !== "ready"} aiming={aiming} />
      </View>
      <View className="gap-1 px-3 pt-1">
        <Row>
          <View className="w-32 items-center rounded-full bg-black/75 py-1.5">
            <HeadingReadout overCamera />
          </View>
          {status}
        </Row>
        {blind && !explained ? (
          <CameraNotice
            camera={camera}
            need="Without it, this view has a plain sky and ground."
            onDismiss={() => setExplained(true)}
          />
        ) : (
          !aiming && notice
        )}
      </View>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setClear({ left: 0, right: layout.width, top: layout.y, bottom: layout.y + layout.height })
        }
      />
      <View className="px-3 pb-2">{aiming ? null : <TurnReadout overCamera />}</View>
    </>
  );
}
