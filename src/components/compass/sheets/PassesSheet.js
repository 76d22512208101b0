import { useState } from "react";
import { bearingPasses } from "../../../domain/sky/bearingPasses.js";
import { bearingDoubt, spotDoubt } from "../../../domain/sky/passDoubt.js";
import useCanAlign from "../../../hooks/compass/useCanAlign.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import useYearSearch from "../../../hooks/compass/useYearSearch.js";
import { useAppState, useDevice } from "../../../hooks/useServices.js";
import { formatFixed } from "../../../utils/numbers.js";
import Button from "../../Button.js";
import Sheet from "../../Sheet.js";
import Text from "../../Text.js";
import PassList from "../sky/PassList.js";

// Nothing that has risen comes within a degree of a lower spot.
const LOWEST_SPOT_DEG = -2;

function findRefusal({ sight }, inCamera) {
  if (!sight) return "The compass has no heading yet.";
  return (
    inCamera &&
    sight.altitudeDeg < LOWEST_SPOT_DEG &&
    "The reticle is below the horizon. Hold the phone up, put it on a spot in the sky, and ask again."
  );
}

function YearAnswer({ question, onClose }) {
  const north = useNorth();
  const search = useYearSearch(question);
  const { body, sight } = question;
  const spot = `${north.bearing(sight.azimuthDeg)}, ${formatFixed(sight.altitudeDeg)}° high`;

  if (!search.passes) return <Text className="px-1 py-6">Searching twelve months… {search.percent}%</Text>;
  return (
    <PassList
      question={question}
      {...search}
      doubtOf={spotDoubt}
      found={`In the next twelve months the ${body} passes within 1° of ${spot}, at these times.`}
      never={`In the next twelve months the ${body} never passes ${spot}.`}
      onClose={onClose}
    />
  );
}

function DayAnswer({ question, day, onClose }) {
  const bearing = useNorth().bearing(question.headingDeg);
  const answer = bearingPasses(day, question.headingDeg);
  return (
    <PassList
      question={question}
      {...answer}
      doubtOf={bearingDoubt}
      found={`The ${day.body} bears ${bearing} at ${answer.passes.length > 1 ? "these times" : "this time"}.`}
      never={`On this day the ${day.body} is never up on ${bearing}.`}
      onClose={onClose}
    />
  );
}

/** Asks about the spot under the reticle, or on the rose the bearing, at the instant that the sheet opened. */
export default function PassesSheet({ day, inCamera, onOpen, onClose }) {
  const { heading } = useAppState().compass;
  const { clock } = useDevice();
  const canAlign = useCanAlign();
  const [question] = useState(() => ({
    ...heading.now(),
    body: day.body,
    observer: day.observer,
    nowMs: clock.now(),
    uncertaintyDeg: Math.ceil(heading.getState().uncertaintyDeg),
  }));
  const Answer = inCamera ? YearAnswer : DayAnswer;
  const refusal = findRefusal(question, inCamera);

  return (
    <Sheet
      title={`When is the ${day.body} here?`}
      scroll={false}
      onClose={onClose}
      action={canAlign && <Button label="Align" icon="locate" tone="accent" wide onPress={() => onOpen("align")} />}
    >
      {refusal ? <Text className="px-1">{refusal}</Text> : <Answer question={question} day={day} onClose={onClose} />}
    </Sheet>
  );
}
