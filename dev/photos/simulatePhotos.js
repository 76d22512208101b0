import { captureRef } from "react-native-view-shot";
import { createFakeGallery } from "../../test/fakes/createFakeGallery.js";
import { createFakePhotoFiles } from "../../test/fakes/createFakePhotoFiles.js";
import { createFakeViewCapture } from "../../test/fakes/createFakeViewCapture.js";
import { createBrowserFolder } from "./createBrowserFolder.js";

/** Gives the phone a gallery and a documents folder that last, and a capture that really draws the view. */
export function simulatePhotos({ world, device }) {
  device.gallery = createFakeGallery(createBrowserFolder("simulated-gallery", device.clock));
  device.photoFiles = createFakePhotoFiles(createBrowserFolder("simulated-documents", device.clock));
  device.viewCapture = createFakeViewCapture((view) =>
    captureRef(view, { format: "jpg", quality: 0.92, result: "data-uri" }),
  );

  function apply({ failGallery, failWatermarks }) {
    device.gallery.failing = failGallery;
    device.viewCapture.failing = failWatermarks;
  }

  apply(world.getState());
  world.subscribe(apply);
}
