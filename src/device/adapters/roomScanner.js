import { modelId } from "expo-device";
import { Directory, File, Paths } from "expo-file-system";
import { useRef } from "react";
import { Platform } from "react-native";

// The library cannot be asked. These are the Pro iPhones from the 12 on, and the iPad Pros from 2020 on.
const LIDAR_MODELS = {
  iPhone13: [3, 4],
  iPhone14: [2, 3],
  iPhone15: [2, 3],
  iPhone16: [1, 2],
  iPhone17: [1, 2],
  iPhone18: [1, 2],
  iPhone19: [2, 3, 7],
  iPad8: [9, 10, 11, 12],
  iPad13: [4, 5, 6, 7, 8, 9, 10, 11],
  iPad14: [3, 4, 5, 6],
  iPad16: [3, 4, 5, 6],
  iPad17: [1, 2, 3, 4],
};

function isSupported() {
  if (Platform.OS !== "ios" || !modelId) return false;
  const [family, variant] = modelId.split(",");
  return LIDAR_MODELS[family]?.includes(Number(variant)) ?? false;
}

// The library writes a JSON and a USDZ file to tmp/Export, even for an export that then fails, and removes neither.
async function clearFiles() {
  if (!isSupported()) return;
  const folder = new Directory(Paths.document.parentDirectory, "tmp", "Export");
  if (folder.exists) folder.delete();
}

function Scanner({ style, finishing, onResult }) {
  // Importing it throws wherever its native module is not linked, which is everywhere but iOS.
  const { RoomPlanView } = require("expo-roomplan");
  const ended = useRef(false);

  async function end(read) {
    if (ended.current) return;
    ended.current = true;
    const result = await read().catch(() => ({ failure: "failed" }));
    // The scan is worth keeping even so. The next clearFiles tries again, and reports.
    await clearFiles().catch(() => {});
    onResult(result);
  }

  return (
    <RoomPlanView
      style={style}
      scanName="Room"
      running
      sendFileLoc
      exportOnFinish
      finishTrigger={finishing ? 1 : undefined}
      onExported={({ nativeEvent: { jsonUrl } }) => end(async () => ({ json: await new File(jsonUrl).text() }))}
      // "OK" can come before the file exists, so only an error means anything.
      onStatus={({ nativeEvent: { status, errorMessage } }) => {
        if (status !== "Error") return;
        end(async () => ({ failure: /^RoomPlan is not supported/.test(errorMessage) ? "unsupported" : "failed" }));
      }}
    />
  );
}

/**
 * A Scanner scans from when it mounts until `finishing`. It calls `onResult` once, with `{ json }` or with a
 * `{ failure }` of "unsupported" or "failed". The view keeps earlier rooms, so each scan mounts its own.
 */
export const roomScanner = { isSupported, Scanner, clearFiles };
