import { AudioModule } from "expo-audio";
import { Platform } from "react-native";
import { createQueue } from "../../utils/createQueue.js";
import { createMeter } from "../createMeter.js";
import { clock, lifecycle } from "./system.js";

const isAndroid = Platform.OS === "android";

// A stop does nothing while a start is still under way, which would leave the microphone on.
const enqueue = createQueue();
let stream;

function listen(onBuffer) {
  // Not useAudioStream, whose stream ends with its component: a log outlives its screen.
  // eslint-disable-next-line import/namespace -- the linter resolves the web build, which has no stream
  stream ??= new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: "float32" });
  // More channels come only where iOS cannot convert the hardware's format, and then the first one comes whole.
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    onBuffer({ samples: samples.subarray(0, samples.length / channels), sampleRateHz: sampleRate });
  });
  // A start that fails delivers no buffers, which the meter reports and retries like any other interruption.
  enqueue(() => stream.start());
  return () => {
    subscription.remove();
    enqueue(() => stream.stop());
  };
}

export const meter = createMeter({
  listen,
  // Estimates, not checked against a reference meter. iOS records in measurement mode, which has less gain.
  fullScaleDb: isAndroid ? 112 : 125,
  // Android feeds silence to an app that is not in view.
  hearsInBackground: !isAndroid,
  clock,
  lifecycle,
});
