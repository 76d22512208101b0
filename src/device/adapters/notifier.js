import notifee, { AndroidImportance, AndroidStyle, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { escapeHtml } from "../../utils/escapeHtml.js";

const CHANNEL = { id: "reminders", name: "Leave-site reminders", importance: AndroidImportance.HIGH, sound: "default" };
// Prebuild makes it from the adaptive icon. The default, the launcher icon, shows as a blob in the status bar.
const SMALL_ICON = "ic_launcher_monochrome";

// Android reads a notification's words as HTML.
const asText = (words) => (Platform.OS === "android" ? escapeHtml(words) : words);

export const notifier = {
  /** Replaces any notification with this id. `actions` are `{ id, title }`, and `data` holds strings. */
  async show(id, actions, { title, body, data }) {
    // Each of these does nothing on the other platform.
    await notifee.createChannel(CHANNEL);
    await notifee.setNotificationCategories([
      { id, actions: actions.map((action) => ({ ...action, foreground: true })) },
    ]);
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data,
      ios: { categoryId: id, sound: "default" },
      android: {
        channelId: CHANNEL.id,
        smallIcon: SMALL_ICON,
        style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
        pressAction: { id: "default" },
        actions: actions.map((action) => ({ title: action.title, pressAction: { id: action.id } })),
      },
    });
  },

  withdraw: (id) => notifee.cancelNotification(id),

  /** `handler` gets `{ actionId, data }`. The phone keeps the app alive until it resolves. */
  onAction(handler) {
    async function receive({ type, detail }) {
      if (type !== EventType.ACTION_PRESS) return;
      await handler({ actionId: detail.pressAction.id, data: detail.notification.data });
    }
    notifee.onBackgroundEvent(receive);
    notifee.onForegroundEvent(receive);
  },
};
