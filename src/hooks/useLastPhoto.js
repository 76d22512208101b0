import { useEffect, useState } from "react";
import { useStore } from "zustand";
import useIsActive from "./useIsActive.js";
import { useAppState, useDevice } from "./useServices.js";

/** The last saved photo as `{ uri, takenAt }`, or null. It looks again on each return, since the user may delete it. */
export default function useLastPhoto() {
  const { gallery } = useDevice();
  const last = useStore(useAppState().photos, (state) => state.last);
  const active = useIsActive();
  const [found, setFound] = useState(null);

  useEffect(() => {
    if (!active || !last) return;
    let current = true;
    gallery.locate(last.uri).then((uri) => current && setFound(uri && { uri, takenAt: last.takenAt }));
    return () => {
      current = false;
    };
  }, [active, gallery, last]);

  return last && found;
}
