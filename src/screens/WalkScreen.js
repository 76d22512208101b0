import { useState } from "react";
import Banner from "../components/Banner.js";
import EmptyState from "../components/EmptyState.js";
import { KINDS } from "../components/measure/kinds.js";
import WalkControls from "../components/measure/WalkControls.js";
import WalkSketch from "../components/measure/WalkSketch.js";
import WalkSummary from "../components/measure/WalkSummary.js";
import PositionNotice from "../components/PositionNotice.js";
import Screen from "../components/Screen.js";
import { LEAST_POINTS, measureWalk } from "../domain/measure/walk.js";
import useGps from "../hooks/useGps.js";
import usePositionProblem from "../hooks/usePositionProblem.js";
import useRecords from "../hooks/useRecords.js";
import { useAppState } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";
import { pointsOf } from "../state/createWalks.js";

const FIRST_STEPS = {
  gpsDistance: { title: "Stand at one end", text: "Press Start, then add a point at each bend and at the far end." },
  gpsArea: {
    title: "Stand at a corner",
    text: "Press Start, then add each corner in turn. Finish closes the outline.",
  },
};

export default function WalkScreen({ route: { name: kind } }) {
  const { records, status } = useRecords(useAppState().walks);
  const positionProblem = usePositionProblem();
  const noGps = positionProblem === "missing";
  const [problem, setProblem] = useState(null);
  const points = pointsOf(records, kind);
  const result = measureWalk(kind, points);
  const warning = problem ?? (points.length >= LEAST_POINTS[kind] ? result.error : null);
  const cannotStart = points.length === 0 && ["missing", "denied", "off"].includes(positionProblem);
  useGps({ enabled: !noGps });
  useStayAwake(points.length > 0);

  return (
    <Screen
      title={KINDS[kind].label}
      dock={<WalkControls kind={kind} points={points} result={result} onResult={({ error }) => setProblem(error)} />}
    >
      <PositionNotice
        need="Thumbrule needs your position to measure where you walk."
        className={cannotStart && "mt-auto"}
        {...(noGps && { text: "The AR tape measures short lengths without it." })}
      />
      {warning ? <Banner tone={problem ? "danger" : "caution"} text={warning} /> : null}
      {!cannotStart && <WalkSummary kind={kind} points={points} result={result} />}
      {points.length > 0 && <WalkSketch points={points} closed={kind === "gpsArea"} />}
      {points.length === 0 && status === "ready" && !cannotStart && (
        <EmptyState icon={KINDS[kind].icon} color="good" {...FIRST_STEPS[kind]} />
      )}
    </Screen>
  );
}
