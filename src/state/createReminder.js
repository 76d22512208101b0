import { createStore } from "zustand/vanilla";
import { fenceFor, nextPresence } from "../domain/time/presence.js";
import { findRunning } from "../domain/time/timer.js";
import { createQueue } from "../utils/createQueue.js";
import { formatTime } from "../utils/dates.js";
import { selectSetting } from "./createSettings.js";

const NOTIFICATION_ID = "left-site";
const STOP = { id: "stop-timer", title: "Stop timer" };

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

/**
 * The leave-site reminder. It works from storage alone, since the phone may start the app just to hand it one event.
 * `obstacle` is what `check()` last found in its way: a permission's name, "approximate", "locationOff" or null.
 * `failed` says that the phone refused the geofence.
 */
export function createReminder({ device, jobs, notices, permissions, settings }) {
  const { clock, geofence, lifecycle, notifier, sensors } = device;
  const { sessions } = jobs;
  const store = createStore(() => ({ obstacle: null, failed: false }));
  const enqueue = createQueue();
  // Undefined until this run of the app has started or stopped the geofence, which outlives it.
  let watchedId;
  // A presence that storage refused. Without it, a repeated event would move the time of leaving.
  let unsaved = null;

  /** Null if storage cannot say what is running: then everything is best left as it is. */
  async function readRunning() {
    const unread = [settings, jobs, sessions].filter((collection) => collection.getState().status !== "ready");
    const results = await Promise.all(unread.map((collection) => collection.load()));
    if (results.some((result) => result.error)) return null;
    const session = findRunning(sessions.getState().records);
    const job = session && jobs.find(session.jobId);
    const fence = settings.get("remindersOn") ? fenceFor(job, session) : null;
    return { session, job, fence, presence: unsaved ?? session?.presence };
  }

  async function findObstacle() {
    for (const name of ["location", "backgroundLocation", "notifications"]) {
      const status = await permissions.check(name);
      if (status === "denied") return name;
      if (status === "approximate") return status;
    }
    return (await sensors.isLocationOn()) ? null : "locationOff";
  }

  async function check() {
    const obstacle = await findObstacle();
    store.setState({ obstacle });
    return obstacle;
  }

  async function watch(fence) {
    const done = await succeeds(fence ? geofence.start(fence) : geofence.stop());
    watchedId = done ? (fence?.id ?? null) : undefined;
    store.setState({ failed: Boolean(fence) && !done });
    return done;
  }

  const withdraw = () => succeeds(notifier.withdraw(NOTIFICATION_ID));

  // The user may stop the timer while an event is being dealt with.
  const savePresence = ({ id }, presence) =>
    sessions.save((all) => all.filter((each) => each.id === id && !each.end).map((each) => ({ ...each, presence })));

  /** Brings the geofence and the notification in line with the timer, the job, the setting and the permissions. */
  async function follow({ renew = false } = {}) {
    const running = await readRunning();
    if (!running) return;
    // Location may be back on before the app is next opened, so the geofence stays through that.
    const allowed = running.fence && [null, "locationOff"].includes(await check());
    const fence = allowed ? running.fence : null;
    if (!fence || running.presence?.fenceId !== fence.id) {
      unsaved = null;
      await withdraw();
      if (running.session?.presence) await savePresence(running.session, undefined);
    }
    if (watchedId !== (fence?.id ?? null) || (fence && renew)) await watch(fence);
  }

  const notify = (title, body, data) => succeeds(notifier.show(NOTIFICATION_ID, [STOP], { title, body, data }));

  async function cross(event, atMs) {
    const { session, job, fence, presence: before } = (await readRunning()) ?? {};
    const presence = fence?.id === event.fenceId ? nextPresence(before, event, atMs) : null;
    if (!presence) return;
    const { leftAt } = presence;
    if (leftAt) {
      const body = `You left the site at ${formatTime(leftAt)}. Stop timer ends the session at that time.`;
      await notify(`Timer still running: ${job.name}`, body, { sessionId: session.id, leftAt });
    } else await withdraw();
    const { error } = await savePresence(session, presence);
    unsaved = error ? presence : null;
  }

  async function press({ actionId, data }) {
    if (actionId !== STOP.id) return;
    const { error } = notices.report(await jobs.stopTimer(data.sessionId, Date.parse(data.leftAt)));
    // The press has dismissed the notification, and there may be no screen to show the error on.
    await (error ? notify("The timer is still running", error, data) : follow());
  }

  const sync = (options) => enqueue(() => follow(options));
  const syncOnChange = (source, select) => source.subscribe((now, before) => select(now) !== select(before) && sync());

  return {
    ...store,
    check,

    /** For the entry to call at module scope: an event that finds no handler makes the phone drop the geofence. */
    registerHandlers() {
      geofence.onCrossing((event) => {
        const atMs = clock.now();
        return enqueue(() => cross(event, atMs));
      });
      notifier.onAction((action) => enqueue(() => press(action)));
      syncOnChange(settings, selectSetting("remindersOn"));
      for (const collection of [jobs, sessions]) syncOnChange(collection, (state) => state.records);
      // A geofence can lapse without a word, and permissions change while the app is away.
      lifecycle.watch((foreground) => foreground && sync({ renew: true }));
    },

    async switchOn(jobId) {
      // Notifications first: iOS lists them in its settings only once they have been asked for.
      await permissions.ask("notifications");
      if ((await permissions.ask("location")) !== "denied") await permissions.ask("backgroundLocation");
      await check();
      return jobs.update(jobId, { reminderOn: true });
    },

    /** Stops the geofence and withdraws the notification, ahead of a wipe. */
    shutDown: () =>
      enqueue(async () => {
        const [stopped, withdrawn] = [await watch(null), await withdraw()];
        if (!stopped) return { error: "The phone is still watching the job site. Restart Thumbrule to stop it." };
        return withdrawn ? {} : { error: "The leave-site notification may still be showing. Swipe it away." };
      }),

    reset() {
      unsaved = null;
      store.setState({ obstacle: null, failed: false });
    },
  };
}
