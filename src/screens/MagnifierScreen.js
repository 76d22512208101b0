import { useState } from "react";
import { useStore } from "zustand";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import FrozenPicture from "../components/magnifier/FrozenPicture.js";
import ZoomHint from "../components/magnifier/ZoomHint.js";
import ZoomView from "../components/magnifier/ZoomView.js";
import CameraStage from "../components/photo/CameraStage.js";
import FractionSlider from "../components/photo/FractionSlider.js";
import PhotoTray from "../components/photo/PhotoTray.js";
import TorchButton from "../components/photo/TorchButton.js";
import Row from "../components/Row.js";
import useCamera from "../hooks/useCamera.js";
import useFraction from "../hooks/useFraction.js";
import useFreezeFrame from "../hooks/useFreezeFrame.js";
import { useAppState } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";

export default function MagnifierScreen() {
  const { photos } = useAppState();
  const camera = useCamera();
  const { picture, canSave, freeze, resume, save } = useFreezeFrame(camera);
  const zoom = useFraction();
  const taking = useStore(photos, (state) => state.taking);
  const [torch, setTorch] = useState(false);
  const ready = camera.status === "ready";
  const live = ready && !picture;
  useStayAwake();

  return (
    <CameraStage
      title="Magnifier"
      detail={picture && "Frozen"}
      backdrop={
        <>
          <ZoomView camera={camera} torch={torch} zoom={zoom} />
          {picture && <FrozenPicture picture={picture} />}
        </>
      }
      camera={camera}
      need="The magnifier needs the camera to enlarge what you point it at."
      dock={
        <>
          {live && <FractionSlider label="Zoom" icon="search" lowest="Widest" fraction={zoom} />}
          <Row>
            <TorchButton on={torch && ready} disabled={!ready} onChange={setTorch} />
            <Button
              label="Save"
              icon="download-outline"
              className="flex-1"
              disabled={picture ? !canSave : !ready || taking}
              onPress={() => (picture ? save() : photos.take(camera.takePhoto))}
            />
          </Row>
          <Row>
            <BackButton />
            {picture ? (
              <Button label="Resume" icon="play" tone="primary" wide onPress={resume} />
            ) : (
              <Button label="Freeze" icon="pause" tone="primary" wide disabled={!ready} onPress={freeze} />
            )}
            <PhotoTray />
          </Row>
        </>
      }
    >
      {live && <ZoomHint />}
    </CameraStage>
  );
}
