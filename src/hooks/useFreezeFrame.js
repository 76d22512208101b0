import { useEffect, useRef, useState } from "react";
import { alignPhoto } from "../domain/measure/createHoldTracker.js";
import { NOT_TAKEN } from "../state/createPhotos.js";
import useHold from "./useHold.js";
import useIsMissing from "./useIsMissing.js";
import { useAppState, useDevice } from "./useServices.js";
import useSubmit from "./useSubmit.js";

/**
 * Freezes the `camera` from useCamera by taking a photo: a paused preview cannot be saved on either platform.
 * `picture` is null while live. Its file is deleted on `resume` and on leaving. `save` works once for each picture.
 */
export default function useFreezeFrame(camera) {
  const { photos, notices } = useAppState();
  const { clock, photoFiles } = useDevice();
  const noTilt = useIsMissing("accelerometer");
  const readHold = useHold({ enabled: camera.status === "ready" && !noTilt });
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

  // The camera turns a photo upright, but the display stays as it is, so the photo is shown turned back.
  async function takeStill() {
    const hold = readHold();
    const photo = await camera.takePhoto();
    // One hold for before and after, since a hand that sways is no reason to refuse here.
    const { turnDeg = 0 } = hold ? alignPhoto(photo, hold, hold) : {};
    return { ...photo, turnDeg, atMs: clock.now() };
  }

  const { submit: freeze } = useSubmit(
    () => takeStill().catch(() => notices.report({ error: NOT_TAKEN })),
    (taken) => (mounted.current ? setPicture(taken) : photoFiles.discard(taken.uri)),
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
