import { useStore } from "zustand";
import { Section } from "./controls.js";

export default function Notifications({ phone }) {
  const notifications = useStore(phone.world, (world) => world.notifications);
  return (
    <Section title="Notifications">
      {notifications.length === 0 && <p>None.</p>}
      {notifications.map((notification) => (
        <div key={notification.id}>
          <p>
            <strong>{notification.title}</strong>
          </p>
          <p>{notification.body}</p>
          {notification.actions.map(({ id, title }) => (
            <button key={id} onClick={() => phone.device.notifier.press(notification, title)}>
              {title}
            </button>
          ))}
        </div>
      ))}
    </Section>
  );
}
