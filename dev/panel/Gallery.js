import { useEffect, useState } from "react";
import { Check, Section } from "./controls.js";

export default function Gallery({ phone }) {
  const { album } = phone.device.gallery;
  const [pictures, setPictures] = useState([]);

  useEffect(() => {
    const refresh = () => album.list().then(setPictures);
    refresh();
    return album.watch(refresh);
  }, [album]);

  // On a phone this takes a trip to another app.
  async function remove(name) {
    phone.set({ foreground: false });
    await album.remove(name);
    phone.set({ foreground: true });
  }

  return (
    <Section title="Thumbrule album">
      <Check name="failGallery" label="Gallery fails" />
      <Check name="failWatermarks" label="Watermarks fail" />
      {pictures.length === 0 && <p>No photos yet.</p>}
      {pictures.map(({ name, uri }, index) => (
        <p key={name}>
          <a href={uri} target="_blank" rel="noreferrer">
            <img src={uri} alt={`Open photo ${index + 1}`} height={72} />
          </a>{" "}
          <button onClick={() => remove(name)}>Delete from the gallery</button>
        </p>
      ))}
    </Section>
  );
}
