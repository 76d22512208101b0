import { useState } from "react";
import { useStore } from "zustand";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import NoPositionNotice from "../components/light/NoPositionNotice.js";
import ScreenLight from "../components/light/ScreenLight.js";
import Viewfinder from "../components/light/Viewfinder.js";
import WatermarkSheet from "../components/light/WatermarkSheet.js";
import CameraStage from "../components/photo/CameraStage.js";
import FractionSlider from "../components/photo/FractionSlider.js";
import PhotoTray from "../components/photo/PhotoTray.js";
import TorchButton from "../components/photo/TorchButton.js";
import Row from "../components/Row.js";
import useCamera from "../hooks/useCamera.js";
import useFraction from "../hooks/useFraction.js";
import useGps from "../hooks/useGps.js";
import { useAppState, useDevice } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";
import useWatermark from "../hooks/useWatermark.js";

export default function LightScreen() {
  const { photos, position } = useAppState();
  const { clock } = useDevice();
  const camera = useCamera();
  const { switches, compose } = useWatermark();
  const brightness = useFraction();
  const taking = useStore(photos, (state) => state.taking);
  const [torch, setTorch] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const ready = camera.status === "ready";
  const locating = switches.position.on && ready;
  useGps({ enabled: locating });
  useStayAwake();

  return (
    <CameraStage
      title="Light & Photo"
      backdrop={<ScreenLight brightness={brightness} />}
      camera={camera}
      need="The torch and photos need the camera."
      notice={locating && <NoPositionNotice />}
      dock={
        <>
          <FractionSlider label="Screen light" icon="sunny" lowest="Off" fraction={brightness} />
          <Row>
            <TorchButton on={torch && ready} disabled={!ready} onChange={setTorch} />
            <Button
              label="Watermark"
              icon="pricetag-outline"
              className="flex-1"
              disabled={!ready}
              onPress={() => setChoosing(true)}
            />
          </Row>
          <Row>
            <BackButton />
            <Button
              label="Take photo"
              icon="camera"
              tone="primary"
              wide
              disabled={!ready || taking}
              onPress={() => photos.take(camera.takePhoto, compose(position.freshFix(), clock.now()))}
            />
            <PhotoTray />
          </Row>
        </>
      }
    >
      <Viewfinder camera={camera} torch={torch} brightness={brightness} />
      {choosing && <WatermarkSheet onClose={() => setChoosing(false)} />}
    </CameraStage>
  );
}
