import { expect } from "./app.js";

export async function addJob(app, name, note = "") {
  await app.tap("Add job");
  await app.type("Name", name);
  await app.type("Client note", note);
  await app.tap("Save");
  await app.seesNo("New job");
}

/** Picks a value in each date or time field, by its label. */
export async function pick(app, fields) {
  for (const [label, value] of Object.entries(fields)) {
    await app.tap(new RegExp(`^${label}: `));
    await app.type(value.includes(":") ? "Time" : "Date", value);
    await app.tap("Set");
  }
}

export async function addSession(app, Day, Start, End) {
  await app.tap("Add session");
  await pick(app, { Day, Start, End });
  await app.tap("Save");
}

/** On a job's screen: makes where the phone is the site, and switches the reminder on. */
export async function remindHere(app) {
  await app.tap(/^Add site/);
  await app.tap(/^Use current position/);
  await app.tap("Save");
  await switchReminderOn(app);
}

export async function switchReminderOn(app) {
  await app.tap(/^Leave-site reminder/, "switch");
  await app.tap("Continue");
  await expect(app.control(/^Leave-site reminder/, "switch")).toBeChecked();
}

export const storedSessions = (page) => page.evaluate(() => window.phone.device.store.list("sessions"));
