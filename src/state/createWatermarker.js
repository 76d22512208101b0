import { createStore } from "zustand/vanilla";
import { createQueue } from "../utils/createQueue.js";

const PATIENCE_MS = 30_000;

/** Burns lines of text into pictures, one at a time. WatermarkStage draws the `job` and hands back its view. */
export function createWatermarker({ device }) {
  const store = createStore(() => ({ job: null }));
  const enqueue = createQueue();
  let count = 0;

  async function burn(picture) {
    let timer;
    try {
      return await new Promise((resolve) => {
        const onFail = () => resolve(null);
        const onDrawn = (view) => device.viewCapture.capture(view).then(resolve, onFail);
        timer = setTimeout(onFail, PATIENCE_MS);
        store.setState({ job: { id: ++count, ...picture, onDrawn, onFail } });
      });
    } finally {
      clearTimeout(timer);
      store.setState({ job: null });
    }
  }

  return {
    ...store,
    /** Takes `{ uri, width, height, lines }`, and resolves to the URI of a new picture, or to null if that failed. */
    burn: (picture) => enqueue(() => burn(picture)),
  };
}
