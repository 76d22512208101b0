import { createStore } from "zustand/vanilla";

/** Whether the app is in the foreground, and which sensors the phone lacks (null until known). */
export function createPhoneStatus({ device }) {
  const store = createStore(() => ({ foreground: device.lifecycle.isForeground(), missing: null }));
  const load = async () => store.setState({ missing: await device.sensors.listMissing() });

  device.lifecycle.watch((foreground) => {
    store.setState({ foreground });
    if (foreground) load();
  });
  return { ...store, load };
}
