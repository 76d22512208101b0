import { useEffect, useState } from "react";
import { FACES, slopeDeg } from "../../domain/level/faces.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import useSubmit from "../../hooks/useSubmit.js";
import { formatFixed } from "../../utils/numbers.js";
import Button from "../Button.js";
import ErrorText from "../ErrorText.js";
import IconBadge from "../IconBadge.js";
import Row from "../Row.js";
import Sheet from "../Sheet.js";
import Text from "../Text.js";

const FIRST = {
  title: "Calibrate: step 1 of 2",
  icon: "phone-portrait",
  text: "Put the phone on something firm, flat or on the edge you measure with. The surface need not be level.",
  label: "Take first reading",
};
const SECOND = {
  title: "Calibrate: step 2 of 2",
  icon: "sync",
  text: "Turn the phone 180° on the same spot, with the same side down, so that its ends change places.",
  label: "Take second reading",
};

export default function CalibrateSheet({ onClose }) {
  const { level, notices } = useAppState();
  const { haptics } = useDevice();
  const [first, setFirst] = useState(null);
  const [waiting, setWaiting] = useState(false);
  const step = first ? SECOND : FIRST;
  useEffect(() => level.cancelReading, [level]);

  async function read() {
    setWaiting(true);
    const reading = await level.takeReading();
    const result = first && reading.tilt ? await level.calibrate(first, reading.tilt) : reading;
    setWaiting(false);
    // Either reading of a refused pair may be the wrong one, so both are taken again.
    if (reading.tilt && result.error) setFirst(null);
    return result;
  }

  function advance({ tilt, face, offsetsDeg }) {
    haptics.tick();
    if (tilt) return setFirst(tilt);
    notices.confirm(
      `Calibration saved. The phone was ${formatFixed(slopeDeg(offsetsDeg), 1)}° out ${FACES[face].name}.`,
    );
    onClose();
  }

  const { submit, error } = useSubmit(read, advance);

  return (
    <Sheet
      title={step.title}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            label={waiting ? "Keep it still…" : step.label}
            tone="primary"
            wide
            disabled={waiting}
            onPress={submit}
          />
        </>
      }
    >
      <ErrorText>{waiting ? null : error}</ErrorText>
      <Row className="items-start gap-3 px-1 pb-1">
        <IconBadge name={step.icon} color="good" />
        <Text className="flex-1">{step.text}</Text>
      </Row>
    </Sheet>
  );
}
