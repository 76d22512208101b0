import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { typeScale } from "../src/utils/theme.js";
import Panel from "./panel/Panel.js";

// A browser has no system type size, so this scales each size as a phone would.
const largeType = (fontScale) =>
  Object.entries(typeScale)
    .map(([name, { size, line, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return `.phone .text-${name} { font-size: ${size * scale}px; line-height: ${line * scale}px }`;
    })
    .join("\n");

/** The app in a phone frame beside the panel, or alone on a narrow page. */
export default function Workbench({ phone, children }) {
  const wide = useWindowDimensions().width >= 500;
  const fontScale = useStore(phone.world, (world) => world.fontScale);
  return (
    <div className={wide ? "workbench wide" : "workbench"}>
      {fontScale !== 1 && <style>{largeType(fontScale)}</style>}
      <main className="phone">{children}</main>
      {wide && <Panel phone={phone} />}
    </div>
  );
}
