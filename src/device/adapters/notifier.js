import notifee, { AndroidImportance, AndroidStyle, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { escapeHtml } from "../../utils/escapeHtml.js";

const CHANNEL = { id: "reminders", name: "Leave-site reminders", importance: AndroidImportance.HIGH, sound: "default" };
// Prebuild makes it from the adaptive icon. The default, the launcher icon, shows as a blob in the status bar.
const SMALL_ICON = "ic_launcher_monochrome";
const BODY_PRESS = "default";

const isAndroid = Platform.OS === "android";

// Android reads a notification's words as HTML.
const asText = (words) => (isAndroid ? escapeHtml(words) : words);

export const notifier = {
  /** Replaces any notification with this id. `actions` are `{ id, title }` and open the app. `data` holds strings. */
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
        pressAction: { id: BODY_PRESS },
        actions: actions.map((action) => ({
          title: action.title,
          pressAction: { id: action.id, launchActivity: "default" },
        })),
      },
    });
  },

  withdraw: (id) => notifee.cancelNotification(id),

  /** `handler` gets `{ actionId, data }`, perhaps twice for one press. The phone keeps the app alive until it resolves. */
  onAction(handler) {
    const handOver = ({ pressAction, notification }) => handler({ actionId: pressAction.id, data: notification.data });
    async function receive({ type, detail }) {
      if (type === EventType.ACTION_PRESS) await handOver(detail);
    }
    notifee.onBackgroundEvent(receive);
    notifee.onForegroundEvent(receive);

    // Expo shuts React down after a geofence event that started it, and from then on notifee drops its events on
    // Android. Such a press survives only as the notification that opened the app.
    if (!isAndroid) return;
    notifee.getInitialNotification().then((opener) => {
      if (opener?.pressAction && opener.pressAction.id !== BODY_PRESS) return handOver(opener);
    });
  },
};
