import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { View } from "react-native";

const PlaceSheetContext = createContext(null);

/** Draws `element` over the whole screen for as long as the caller is mounted, wherever the caller sits. */
export function useSheetLayer(element) {
  const id = useId();
  const setSheets = useContext(PlaceSheetContext);

  useLayoutEffect(() => setSheets((sheets) => new Map(sheets).set(id, element)), [element, id, setSheets]);
  useLayoutEffect(
    () => () => setSheets((sheets) => new Map([...sheets].filter(([key]) => key !== id))),
    [id, setSheets],
  );
}

/**
 * Stacks sheets over a screen. They are plain views and not native modals, since iOS will not present a modal or a
 * share sheet while another is still leaving, and one sheet often leads straight to the next.
 */
export default function SheetHost({ children }) {
  const [sheets, setSheets] = useState(new Map());
  const layers = [["screen", children], ...sheets];

  return (
    <PlaceSheetContext value={setSheets}>
      <View className="flex-1">
        {layers.map(([id, element], index) => {
          const covered = index < layers.length - 1;
          return (
            <View key={id} className="absolute inset-0" collapsable={false} aria-hidden={covered} inert={covered}>
              {element}
            </View>
          );
        })}
      </View>
    </PlaceSheetContext>
  );
}
