import { findRunning } from "../domain/time/timer.js";

async function stopTimer(jobs) {
  await jobs.sessions.load();
  const running = findRunning(jobs.sessions.getState().records);
  // Whether this write lands matters only if the wipe fails too, and that is reported.
  if (running) await jobs.stopTimer(running.id);
}

async function wipe(device, state) {
  await device.store.wipe();
  for (const store of Object.values(state)) store.reset?.();
}

/** Stops what is running and deletes what is kept. No step stops another. Resolves to sentences on what remains. */
export async function deleteAllData(device, state) {
  const steps = [
    [state.noise.shutDown, "The noise log may still be running."],
    [() => stopTimer(state.jobs), "The timer may still be running."],
    [state.reminder.shutDown, "The leave-site reminder may still be on."],
    [state.photos.deleteAlbum, "The photos in the Thumbrule album remain."],
    [state.photos.deleteFiles, "Unsaved photos remain."],
    [() => device.files.clearCache(), "Exported files remain in the app's cache."],
    [() => wipe(device, state), "Your records and settings remain."],
  ];

  const remains = [];
  for (const [step, ifItThrows] of steps) {
    const result = await step().catch(() => ({ error: ifItThrows }));
    if (result?.error) remains.push(result.error);
  }
  return remains;
}
