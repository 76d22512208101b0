import { useAppState } from "../../hooks/useServices.js";
import useSubmit from "../../hooks/useSubmit.js";
import AimingDock from "./AimingDock.js";

const INSTRUCTIONS = {
  sun: "Put the reticle on the sun. Watch the screen only: never look at the sun itself.",
  moon: "Put the reticle on the middle of the moon.",
  place: "Put the reticle on the place itself, not on its label.",
  shadow: "Lay the phone flat along the shadow of something plumb, with its top towards the shadow's tip.",
};

export default function AlignDock({ landmark, onDone }) {
  const { heading } = useAppState().compass;
  const { submit, error } = useSubmit(() => heading.align(landmark), onDone);
  return (
    <AimingDock
      instruction={INSTRUCTIONS[landmark.kind]}
      error={error}
      confirmLabel="Align now"
      onConfirm={submit}
      onCancel={onDone}
    />
  );
}
