import { useState } from "react";
import { View } from "react-native";
import { markRise, measureFocalLength } from "../../../domain/camera/measureFocalLength.js";
import { toVector } from "../../../domain/directions.js";
import { useAppState } from "../../../hooks/useServices.js";
import useSetting from "../../../hooks/useSetting.js";
import Button from "../../Button.js";
import AimingDock from "../AimingDock.js";

const RING = 36;

/** Measures the camera's field of view from one object, held first at the reticle and then in a ring near the top. */
export default function LensCalibration({ view, onDone }) {
  const { compass, notices } = useAppState();
  const [focalLengthMm, setFocalLengthMm] = useSetting("focalLengthMm");
  const [object, setObject] = useState(null);
  const [error, setError] = useState(null);

  async function save(value, confirmation) {
    if ((await setFocalLengthMm(value)).error) return;
    notices.confirm(confirmation);
    onDone();
  }

  function mark() {
    const pointing = compass.heading.now();
    if (!pointing) return;
    if (!object) return setObject(toVector(pointing.sight));
    const measured = measureFocalLength(object, pointing.axes, view);
    if (measured.error) setError(measured.error);
    else save(measured.focalLengthMm, `Camera calibrated: a ${Math.round(measured.focalLengthMm)} mm lens`);
  }

  return (
    <>
      {object && (
        <View
          testID="lens-ring"
          className="absolute rounded-full border-[3px] border-white"
          style={{
            width: RING,
            height: RING,
            left: (view.width - RING) / 2,
            top: (view.height - RING) / 2 - markRise(view),
            boxShadow: "0 0 3px black",
          }}
        />
      )}
      <AimingDock
        instruction={
          object
            ? "2 of 2: tilt the phone down until the same object is in the ring."
            : "1 of 2: put the reticle on a small, distant object."
        }
        error={error}
        confirmLabel={object ? "Finish" : "Next"}
        onConfirm={mark}
        onCancel={onDone}
      >
        {focalLengthMm && !object ? (
          <Button label="Reset" wide onPress={() => save(null, "Camera calibration reset")} />
        ) : null}
      </AimingDock>
    </>
  );
}
