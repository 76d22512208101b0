import { useStore } from "zustand";
import { watermarkLines } from "../domain/photo/watermark.js";
import { useAppState } from "./useServices.js";
import useSetting from "./useSetting.js";

function useSwitch(key) {
  const [on, onChange] = useSetting(key);
  return { on: Boolean(on), onChange };
}

/**
 * The watermark as the user has set it up: its `text`, and a switch each for text, position and date.
 * `compose(fix, atMs)` gives the `{ lines, text, fix }` of a photo taken there and then.
 */
export default function useWatermark() {
  const { photos } = useAppState();
  const [defaultText] = useSetting("watermarkText");
  const [coordinateFormat] = useSetting("coordinateFormat");
  const [units] = useSetting("units");
  const typed = useStore(photos, (state) => state.typed);
  const switches = {
    text: useSwitch("watermarkTextOn"),
    position: useSwitch("watermarkPositionOn"),
    date: useSwitch("watermarkDateOn"),
  };
  const text = typed?.insteadOf === defaultText ? typed.text : defaultText;

  function compose(fix, atMs) {
    const parts = { text: (switches.text.on && text) || null, fix: switches.position.on ? fix : null };
    const lines = watermarkLines({ ...parts, atMs: switches.date.on ? atMs : null, coordinateFormat, units });
    return { ...parts, lines };
  }

  return { text, setText: (next) => photos.setText(next, defaultText), switches, compose };
}
