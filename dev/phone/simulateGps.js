const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** Emits a fix each second, and at once when the phone is moved or a watch starts. Walks the phone along its heading. */
export function simulateGps({ world, device: { sensors, clock } }) {
  function report() {
    const { lat, lon, accuracyM, approximate, gpsSignal, locationOn, missing, needsFigureEight } = world.getState();
    sensors.headingAccuracy.emit({ low: needsFigureEight });
    if (!gpsSignal || !locationOn || missing.includes("gps")) return;
    const blur = (angleDeg) => Math.round(angleDeg * 30) / 30;
    const seen = approximate ? { lat: blur(lat), lon: blur(lon), accuracyM: 3000 } : { lat, lon, accuracyM };
    sensors.positions.emit({ ...seen, atMs: clock.now() });
  }

  function walk() {
    const { lat, lon, headingDeg, walkMS } = world.getState();
    const stepDeg = walkMS / METRES_PER_DEGREE;
    world.setState({
      lat: lat + stepDeg * Math.cos(headingDeg * RADIANS),
      lon: lon + (stepDeg * Math.sin(headingDeg * RADIANS)) / Math.cos(lat * RADIANS),
    });
  }

  setInterval(() => (world.getState().walkMS ? walk() : report()), 1000);
  world.subscribe((now, before) => {
    if (["lat", "lon", "accuracyM", "clockOffsetMs"].some((key) => now[key] !== before[key])) report();
  });
  sensors.watchPosition = (listener) => {
    setTimeout(report);
    return sensors.positions.watch(listener);
  };
}
