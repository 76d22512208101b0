import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import Banner from "../Banner.js";
import PermissionNotice from "../PermissionNotice.js";

const NEED = "Thumbrule needs the microphone to measure how loud it is. It keeps only the level, never the sound.";

/** Says why there is no level, and nothing when there is one. `access` comes from useMicrophone. */
export default function MicrophoneNotice({ access }) {
  const unheard = useStore(useAppState().noise.live, (live) => live.signal === "none");

  if (access === "denied") return <PermissionNotice name="microphone" need={NEED} className="mt-auto" />;
  if (access === "missing") {
    return <Banner tone="caution" title="This phone has no microphone" text="Connect one to measure noise." />;
  }
  if (!unheard) return null;
  return (
    <Banner
      tone="caution"
      title="The microphone is not answering"
      text="End any call, and close other apps that use it. Measuring then carries on by itself."
    />
  );
}
