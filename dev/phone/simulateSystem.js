const TRIP_TO_SETTINGS_MS = 60;

// A browser cannot print to a file, so a PDF is offered as the page that a phone would print.
function toDownload({ uri, name, text }) {
  if (text === undefined) return { text: "Photo.jpg", href: uri };
  return { text: name.replace(/\.pdf$/, ".html"), href: URL.createObjectURL(new Blob([text])) };
}

/** Keeps the clock, permissions, storage faults and the rest of the operating system in step with the world. */
export function simulateSystem({ world, device, post }) {
  const { clock, files, keyValues, lifecycle, messages, permissions, region, sensors } = device;

  function apply({
    clockOffsetMs,
    denied,
    approximate,
    missing,
    locationOn,
    failReads,
    failWrites,
    failFiles,
    regionCode,
  }) {
    files.failing = failFiles;
    clock.set(Date.now() + clockOffsetMs);
    Object.assign(permissions, { denied, approximate });
    Object.assign(sensors, { missing, locationOn });
    Object.assign(keyValues.faults, { read: failReads, write: failWrites });
    Object.assign(region, { regionCode, decimalSeparator: regionCode === "DE" ? "," : "." });
  }

  permissions.asked.push(...world.getState().asked);
  apply(world.getState());
  world.subscribe((now, before) => {
    apply(now);
    if (now.foreground !== before.foreground) lifecycle.setForeground(now.foreground);
    // On a phone these change only while the user is away from the app.
    else if (["denied", "approximate", "missing"].some((key) => String(now[key]) !== String(before[key]))) {
      lifecycle.setForeground(false);
      setTimeout(() => lifecycle.setForeground(world.getState().foreground), TRIP_TO_SETTINGS_MS);
    }
  });

  afterEachCall(permissions, "request", () => world.setState({ asked: [...permissions.asked] }));
  afterEachCall(permissions, "openSettings", () => post({ text: "Opened the phone's settings" }));
  afterEachCall(messages, "share", (text) => post({ text: `Shared: ${text}` }));
  afterEachCall(files, "share", () => post(toDownload(files.shared.at(-1))));
}

/** Runs `watch` with the same arguments after each call of a stand-in's method. */
export function afterEachCall(standIn, method, watch) {
  const original = standIn[method];
  standIn[method] = async (...values) => {
    const result = await original(...values);
    watch(...values);
    return result;
  };
}
