import { useState } from "react";
import { parseRecording } from "../phone/parseRecording.js";
import { Section } from "./controls.js";

export default function RecordingPlayer({ phone }) {
  const [status, setStatus] = useState("Replaces the motion sensors while it plays.");

  async function play(file) {
    const stream = file.name.endsWith(".gz")
      ? file.stream().pipeThrough(new DecompressionStream("gzip"))
      : file.stream();
    const samples = parseRecording(await new Response(stream).text());
    if (!samples[0]?.accel) throw new Error("It needs the columns t, ax, ay and az.");
    setStatus(`Started ${file.name}: ${Math.round(samples.at(-1).tS)} s.`);
    phone.play(samples);
  }

  function choose({ target: { files } }) {
    if (files[0]) play(files[0]).catch((error) => setStatus(`That is not a recording. ${error.message}`));
  }

  return (
    <Section title="Play a recording">
      <input type="file" accept=".csv,.gz" aria-label="Recording" onChange={choose} />
      <button onClick={() => phone.play([])}>Stop</button>
      <p>{status}</p>
    </Section>
  );
}
