import { useStore } from "zustand";
import { useAppState } from "./useServices.js";
import useSetting from "./useSetting.js";

const REASONS = {
  accelerometer: "No tilt sensor",
  magnetometer: "No compass sensor",
  gps: "No GPS",
  camera: "No camera",
  microphone: "No microphone",
};

/** The registry's tools with the last-used one first, and `unavailable` set to the reason where a sensor is missing. */
export default function useToolList(tools) {
  const [lastTool] = useSetting("lastTool");
  const missing = useStore(useAppState().phone, (phone) => phone.missing);

  return tools
    .map((tool) => ({
      ...tool,
      lastUsed: tool.id === lastTool,
      unavailable: REASONS[tool.needs.find((sensor) => missing.includes(sensor))],
    }))
    .sort((a, b) => b.lastUsed - a.lastUsed);
}
