import { useStore } from "zustand";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard.js";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";

/** Starts and stops a log, and offers to save again when storage has refused the end of one. */
export default function LogButton({ canStart }) {
  const { noise, notices } = useAppState();
  const status = useStore(noise, (state) => state.status);
  const { resting, guard } = useDoubleTapGuard();

  const start = () => noise.startLog().then(notices.report);

  async function stop() {
    const { error } = await noise.stopLog();
    if (!error) notices.confirm("Log saved");
  }

  const { run, ...look } = {
    idle: { label: "Start log", icon: "play", tone: "primary", run: start },
    logging: { label: "Stop log", icon: "stop", tone: "destructive", run: stop },
    saving: { label: "Save log", icon: "save", tone: "primary", run: stop },
  }[status];

  return <Button wide {...look} disabled={resting || (status === "idle" && !canStart)} onPress={() => guard(run)} />;
}
