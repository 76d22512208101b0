import { useStore } from "zustand";
import { Section } from "./controls.js";

export default function Outbox({ phone }) {
  const items = useStore(phone.outbox, (outbox) => outbox.items);
  return (
    <Section title="Shared from the app">
      {items.length === 0 && <p>Nothing yet.</p>}
      {items.map(({ text, href }, index) => (
        <p key={items.length - index}>
          {href ? (
            <a href={href} download={text}>
              {text}
            </a>
          ) : (
            text
          )}
        </p>
      ))}
    </Section>
  );
}
