import { useEffect, useRef, useState } from "react";
import { NOT_TAKEN } from "../state/createPhotos.js";
import { useAppState, useDevice } from "./useServices.js";
import useSubmit from "./useSubmit.js";

/**
 * Freezes the `camera` from useCamera by taking a photo: a paused preview cannot be saved on either platform.
 * `picture` is null while live. Its file is deleted on `resume` and on leaving. `save` works once for each picture.
 */
export default function useFreezeFrame(camera) {
  const { photos, notices } = useAppState();
  const { clock, photoFiles } = useDevice();
  const [picture, setPicture] = useState(null);
  const [handedIn, setHandedIn] = useState(null);
  const mounted = useRef(false);
  const saving = useRef(null);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      // A save may still be copying the file.
      if (picture) Promise.resolve(saving.current).then(() => photoFiles.discard(picture.uri));
      saving.current = null;
    };
  }, [picture, photoFiles]);

  const { submit: freeze } = useSubmit(
    () => camera.takePhoto().catch(() => notices.report({ error: NOT_TAKEN })),
    (taken) => (mounted.current ? setPicture({ ...taken, atMs: clock.now() }) : photoFiles.discard(taken.uri)),
  );

  async function save() {
    if (saving.current) return;
    setHandedIn(picture);
    saving.current = photos.saveCopy(picture);
    if ((await saving.current).kept) return;
    saving.current = null;
    setHandedIn(null);
  }

  return { picture, canSave: picture !== handedIn, freeze, save, resume: () => setPicture(null) };
}
