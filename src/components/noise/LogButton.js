import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";

// Start and Stop share one place, so the second half of a double tap would undo the first.
const DOUBLE_TAP_MS = 500;

/** Starts and stops a log, and offers to save again when storage has refused the end of one. */
export default function LogButton({ canStart }) {
  const { noise, notices } = useAppState();
  const status = useStore(noise, (state) => state.status);
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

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

  function press() {
    setResting(true);
    run();
  }

  return <Button wide {...look} disabled={resting || (status === "idle" && !canStart)} onPress={press} />;
}
