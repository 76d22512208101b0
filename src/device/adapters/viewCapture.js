import { File } from "expo-file-system";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { capturesFolder } from "./photoFiles.js";

// No size, which iOS would read as points. Its default renderer can pass off a blank image of a large view as success.
// Android shows the file's name in the gallery.
const OPTIONS = { format: "jpg", quality: 0.92, useRenderInContext: true, fileName: "Thumbrule-" };

export const viewCapture = {
  /** Draws a mounted view, pixel for pixel, to a JPEG among the camera's captures, and resolves to its URI. */
  async capture(view) {
    const snapshot = await captureRef(view, OPTIONS);
    try {
      const file = new File(Platform.OS === "ios" ? `file://${snapshot}` : snapshot);
      const folder = capturesFolder();
      folder.create({ idempotent: true });
      const moved = new File(folder, file.name);
      await file.move(moved);
      return moved.uri;
    } finally {
      releaseCapture(snapshot);
    }
  },
};
