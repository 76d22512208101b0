import { Check, CheckList, Choice, Degrees, PhoneContext, Section, Slider } from "./controls.js";
import Notifications from "./Notifications.js";
import Gallery from "./Gallery.js";
import Outbox from "./Outbox.js";
import RecordingPlayer from "./RecordingPlayer.js";

const PERMISSIONS = ["location", "backgroundLocation", "camera", "microphone", "notifications", "photos"];
const SENSORS = ["accelerometer", "gyroscope", "magnetometer", "gps", "camera", "microphone"];

export default function Panel({ phone }) {
  return (
    <PhoneContext value={phone}>
      <aside className="panel">
        <h1>Simulated phone</h1>
        <div className="sections">
          <Section title="Hold">
            <Slider name="headingDeg" label="Heading" unit="°" min={0} max={360} />
            <Slider name="tiltDeg" label="Tilt" unit="°" min={-20} max={170} step={0.5} />
            <Slider name="rollDeg" label="Roll" unit="°" min={-180} max={180} step={0.5} />
            <Slider name="turnDegS" label="Keep turning" unit="°/s" min={-90} max={90} step={5} />
            <Slider name="heightM" label="Height" unit=" m" min={0.3} max={2} step={0.05} />
            <Slider name="handDriftM" label="Hand drift" unit=" m" min={0} max={0.05} step={0.01} />
            <Check name="noisy" label="Sensor noise" />
          </Section>
          <Section title="Position">
            <Degrees name="lat" label="Latitude" limit={90} />
            <Degrees name="lon" label="Longitude" limit={180} />
            <Slider name="walkMS" label="Walk ahead" unit=" m/s" min={0} max={15} step={0.5} />
            <Slider name="accuracyM" label="Accuracy" unit=" m" min={1} max={100} />
            <Check name="gpsSignal" label="GPS signal" />
            <Check name="locationOn" label="Location on" />
            <Check name="approximate" label="Approximate only" />
          </Section>
          <Section title="Surroundings">
            <Slider name="steelUt" label="Steel" unit=" µT" min={0} max={60} />
            <Slider name="soundDb" label="Sound" unit=" dB" min={30} max={120} />
            <Check name="needsFigureEight" label="Compass needs a figure eight" />
          </Section>
          <Section title="System">
            <label className="line">
              Set the clock
              <input type="datetime-local" onChange={(event) => phone.set({ now: event.target.value })} />
            </label>
            <Slider name="fontScale" label="Type size" unit="×" min={1} max={2} step={0.1} />
            <Choice name="regionCode" label="Region" options={["GB", "DE", "US"]} />
            <Check name="foreground" label="App in the foreground" />
            <Check name="onCall" label="A call has the microphone" />
          </Section>
          <Section title="Deny a permission">
            <CheckList name="denied" options={PERMISSIONS} />
          </Section>
          <Section title="Remove a sensor">
            <CheckList name="missing" options={SENSORS} />
          </Section>
          <Section title="Room scanner">
            <Check name="lidar" label="LiDAR (then reopen Room survey)" />
            <Check name="failScans" label="Scans fail" />
          </Section>
          <Section title="Storage">
            <Check name="failReads" label="Reads fail" />
            <Check name="failWrites" label="Writes fail" />
            <Check name="failFiles" label="Exports fail" />
            <button onClick={() => phone.addSamples(1).then(() => location.reload())}>Load sample data</button>
          </Section>
          <RecordingPlayer phone={phone} />
          <Notifications phone={phone} />
          <Gallery phone={phone} />
          <Outbox phone={phone} />
        </div>
      </aside>
    </PhoneContext>
  );
}
