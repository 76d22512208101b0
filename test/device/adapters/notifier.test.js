import { createFakeNotifier } from "../../fakes/createFakeNotifier.js";

const [PRESS, ACTION_PRESS] = [1, 2];
const ACTIONS = [{ id: "stop", title: "Stop timer" }];
const CONTENT = { title: "Kitchen", body: "You left at 16:02.", data: { sessionId: "s1" } };

/** The adapter on notifee's own JavaScript, which validates every call, over a double of its native half. */
function onPhone(os, { openedBy = null } = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require("react-native");
  const [tray, headless, channels, categories] = [new Map(), new Map(), [], []];
  Platform.OS = os;
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((name, provider) => headless.set(name, provider));
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getInitialNotification: async () => openedBy,
    createChannel: async (channel) => channels.push(channel),
    setNotificationCategories: async (list) => categories.push(...list),
    cancelNotification: async (id) => tray.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => tray.delete(id),
    // Android drops a notification whose channel is unknown, and iOS shows only a known category's actions.
    async displayNotification({ android, ios, ...content }) {
      if (os === "android" && !channels.some(({ id }) => id === android.channelId)) return;
      const actions = os === "android" ? android.actions : categories.find(({ id }) => id === ios.categoryId)?.actions;
      tray.set(content.id, { ...content, android, actions });
    },
  };

  function send(event, foreground) {
    const name = "app.notifee.notification-event";
    if (!foreground && os === "android") return headless.get(name)()(event);
    DeviceEventEmitter.emit(foreground ? name : `${name}-background`, event);
  }

  return {
    notifier: require("../../../src/device/adapters/notifier.js").notifier,
    shown: () => [...tray.values()],
    send,
    press(notification, foreground) {
      const [action] = notification.actions;
      return send(
        { type: ACTION_PRESS, detail: { notification, pressAction: action.pressAction ?? action } },
        foreground,
      );
    },
  };
}

function onStandIn() {
  const notifier = createFakeNotifier();
  return { notifier, shown: () => notifier.shown, press: (notification) => notifier.press(notification, "Stop timer") };
}

describe.each([
  ["the adapter on iOS", () => onPhone("ios")],
  ["the adapter on Android", () => onPhone("android")],
  ["the stand-in", onStandIn],
])("%s", (_, setUp) => {
  test("shows one notification for an id, with its action, and withdraws it however often asked", async () => {
    const { notifier, shown } = setUp();
    await notifier.show("left", ACTIONS, { ...CONTENT, title: "Loft" });
    await notifier.show("left", ACTIONS, CONTENT);
    expect(shown()).toMatchObject([{ id: "left", ...CONTENT, actions: [{ title: "Stop timer" }] }]);
    await notifier.withdraw("left");
    await notifier.withdraw("left");
    expect(shown()).toEqual([]);
  });

  test.each([true, false])("hands over a pressed action with its data (foreground: %s)", async (foreground) => {
    const { notifier, shown, press } = setUp();
    const handler = jest.fn();
    notifier.onAction(handler);
    await notifier.show("left", ACTIONS, CONTENT);
    await press(shown()[0], foreground);
    expect(handler.mock.calls).toEqual([[{ actionId: "stop", data: { sessionId: "s1" } }]]);
  });
});

test("on Android a tap on the body opens the app and is no action", async () => {
  const { notifier, shown, send } = onPhone("android");
  const handler = jest.fn();
  notifier.onAction(handler);
  await notifier.show("left", ACTIONS, CONTENT);
  const [notification] = shown();
  const { pressAction } = notification.android;
  expect(pressAction.launchActivity).toBe("default");
  await send({ type: PRESS, detail: { notification, pressAction } });
  expect(handler).not.toHaveBeenCalled();
});

describe("on Android, where no event arrives once React has been shut down", () => {
  async function actionsAtStart(openedBy) {
    const handler = jest.fn();
    onPhone("android", { openedBy }).notifier.onAction(handler);
    await new Promise((resolve) => setTimeout(resolve));
    return handler.mock.calls.flat();
  }

  test("an action opens the app, which then hands it over", async () => {
    const { notifier, shown } = onPhone("android");
    await notifier.show("left", ACTIONS, CONTENT);
    const [notification] = shown();
    const [{ pressAction }] = notification.actions;
    expect(pressAction.launchActivity).toBe("default");
    expect(await actionsAtStart({ notification, pressAction })).toEqual([
      { actionId: "stop", data: { sessionId: "s1" } },
    ]);
  });

  test.each([
    ["the launcher", null],
    ["a tap on the body", { notification: CONTENT, pressAction: { id: "default" } }],
    ["the list of recent apps, with an old notification's intent", { notification: CONTENT }],
  ])("a start from %s is no action", async (_, openedBy) => {
    expect(await actionsAtStart(openedBy)).toEqual([]);
  });
});

test.each([
  ["android", "Flat &#60;b&#62;"],
  ["ios", "Flat <b>"],
])("on %s a job's name stays text", async (os, expected) => {
  const { notifier, shown } = onPhone(os);
  await notifier.show("left", ACTIONS, { ...CONTENT, title: "Flat <b>" });
  expect(shown()[0].title).toBe(expected);
});
