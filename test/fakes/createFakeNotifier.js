/** A notification tray. `shown` is what it holds now, and `posted` all that it ever did. Set `failing` to make it throw. */
export function createFakeNotifier() {
  let handler = null;

  function dismiss(id) {
    notifier.shown = notifier.shown.filter((notification) => notification.id !== id);
  }

  function replace(id, ...notifications) {
    if (notifier.failing) throw new Error("The notification service is not available");
    dismiss(id);
    notifier.shown.push(...notifications);
    notifier.posted.push(...notifications);
  }

  const notifier = {
    shown: [],
    posted: [],
    failing: false,
    show: async (id, actions, content) => replace(id, { id, actions, ...content }),
    withdraw: async (id) => replace(id),
    onAction(next) {
      handler = next;
    },
    /** Presses a notification's action, which dismisses it, and resolves once the app has dealt with that. */
    press({ id, actions, data }, title) {
      dismiss(id);
      return handler({ actionId: actions.find((action) => action.title === title).id, data });
    },
  };
  return notifier;
}
