import { expect, LONG_NAME, test } from "./support/app.js";
import { addJob, remindHere, storedSessions, switchReminderOn } from "./support/jobs.js";

const [ON_SITE, FIVE_KM_NORTH] = [48.14, 48.185];

const tray = (page) => page.evaluate(() => window.phone.device.notifier.shown);
const seenOnSite = (page) => expect.poll(() => storedSessions(page)).toMatchObject([{ presence: { leftAt: null } }]);

async function moveAt(app, time, lat) {
  await app.set({ now: `2027-11-10T${time}:01+01:00`, lat });
}

async function openNewJob(app, name = "Kitchen") {
  await moveAt(app, "07:45", ON_SITE);
  await app.open("jobs");
  await addJob(app, name);
  await app.tap(`${name}, 0 min`);
}

async function startOnSite(app, page, name) {
  await openNewJob(app, name);
  await remindHere(app);
  await app.tap("Start timer");
  await seenOnSite(page);
}

async function pressStopTimer(page) {
  await page.setViewportSize({ width: 1200, height: 900 });
  const notifications = page.getByRole("group", { name: "Notifications" });
  await expect(notifications).toContainText("Timer still running: Kitchen");
  await notifications.getByRole("button", { name: "Stop timer" }).click();
  await expect(notifications).toContainText("None.");
}

test("acceptance check 7: leaving the site brings a notification whose action stops the session", async ({
  app,
  page,
}) => {
  await startOnSite(app, page);
  expect(await tray(page)).toEqual([]);
  await moveAt(app, "16:02", FIVE_KM_NORTH);
  await app.sees("You left the site at 16:02");
  await moveAt(app, "19:30", FIVE_KM_NORTH);
  await pressStopTimer(page);
  await expect(app.control(/^Wed 10 Nov 2027, 07:4\d–16:02/)).toBeVisible();
  await app.seesNo("Running since");
  await expect.poll(app.running).toEqual([]);
});

test("acceptance check 7: the same with the app killed and no screen mounted", async ({ app, page }) => {
  async function launchWithoutScreen() {
    await page.goto("/?bare=1");
    await page.waitForFunction(() => window.phone);
  }

  await startOnSite(app, page);
  await launchWithoutScreen();
  await moveAt(app, "16:02", FIVE_KM_NORTH);
  await expect.poll(() => tray(page)).toHaveLength(1);
  await moveAt(app, "19:30", FIVE_KM_NORTH);
  await launchWithoutScreen();
  await pressStopTimer(page);
  await expect(page.getByRole("main")).toBeEmpty();
  await expect.poll(() => storedSessions(page)).toMatchObject([{ end: expect.stringMatching(/^2027-11-10T15:02/) }]);
});

test("coming back withdraws the reminder, and the next one can be answered in the app", async ({ app, page }) => {
  await startOnSite(app, page);
  await app.tap("Back");
  await moveAt(app, "12:00", FIVE_KM_NORTH);
  await app.sees("You left the site at 12:00");
  await moveAt(app, "12:40", ON_SITE);
  await app.seesNo("You left the site");
  expect(await tray(page)).toEqual([]);

  await app.tap("Back");
  await expect.poll(app.running).toEqual(["geofence"]);
  await moveAt(app, "17:10", FIVE_KM_NORTH);
  await app.tap("End session at 17:10");
  await app.seesNo("Running since");
  await expect.poll(() => tray(page)).toEqual([]);
  await expect.poll(app.running).toEqual([]);
});

test("on a small phone, the answer to leaving needs no scroll, and in Jobs it lies just above the dock", async ({
  app,
  page,
}) => {
  const answer = app.control("End session at 16:02");
  await startOnSite(app, page, LONG_NAME);
  await moveAt(app, "16:02", FIVE_KM_NORTH);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.set({ fontScale: 2 });
  for (const title of [LONG_NAME, "Jobs"]) {
    await expect(app.control(title, "heading")).toBeVisible();
    await expect(answer).toBeInViewport({ ratio: 1 });
    expect((await answer.boundingBox()).y).toBeGreaterThan(640 * 0.6);
    await app.tap("Back");
  }
  await expect(app.control("Thumbrule", "heading")).toBeInViewport({ ratio: 1 });
  await expect(answer).toBeInViewport({ ratio: 1 });
});

for (const [world, title, offersSettings] of [
  [{ denied: ["location"] }, "Location access is off", true],
  [{ denied: ["backgroundLocation"] }, "Background location is off", true],
  [{ denied: ["notifications"] }, "Notifications are off", true],
  [{ approximate: true }, "Location is only approximate", true],
  [{ locationOn: false }, "Location is switched off", false],
  [{ missing: ["gps"] }, "This phone has no GPS", false],
]) {
  test(`${title}: the job says that the reminder is off, and its timer still works`, async ({ app }) => {
    await app.set(world);
    await openNewJob(app);
    await app.tap(/^Add site/);
    await app.type("Coordinate", "48,14 N 11,58 E");
    await app.tap("Save");
    await switchReminderOn(app);
    await app.sees(title);
    await app.sees("The reminder is off");
    await expect(app.control("Open settings")).toHaveCount(offersSettings ? 1 : 0);
    await app.tap("Start timer");
    await app.sees("Running since");
    await app.tap("Stop timer");
    await expect.poll(app.running).toEqual([]);
  });
}

test("a site's radius has a least size, and the site can be removed", async ({ app, page }) => {
  await startOnSite(app, page);
  await app.tap("Site · 100 m radius, 48.14, 11.58");
  await app.type("Radius", "30");
  await app.sees("Too small: the least is 100 m.");
  await expect(app.control("Save")).toBeDisabled();
  await app.type("Radius", "0,25 KM");
  await app.tap("Save");
  await expect.poll(() => page.evaluate(() => window.phone.device.geofence.fence.radiusM)).toBe(250);

  await app.tap(/^Site · 250 m radius/);
  await app.tap("Clear");
  await app.tap("Remove site");
  await app.sees("Add site");
  await expect.poll(app.running).toEqual([]);
});

test("one hand: a site can be typed with location denied", async ({ app }) => {
  await app.set({ denied: ["location"] });
  await openNewJob(app);
  await app.tap(/^Add site/);
  await app.sees("or enter the site here");
  await app.audit("job-site-denied");
  await app.type("Coordinate", "48°08’30” n  11°34’30” e");
  await app.tap("Save");
  await app.sees("48.141667, 11.575");
});

test("one hand: the site and its reminder", async ({ app, page }) => {
  await app.set({ denied: ["backgroundLocation"] });
  await openNewJob(app, LONG_NAME);
  await app.tap(/^Add site/);
  await app.tap(/^Use current position/);
  await app.audit("job-site");
  await app.tap("Save");
  await app.tap(/^Leave-site reminder/, "switch");
  await app.audit("job-reminder-why");
  await app.tap("Continue");
  await app.audit("job-reminder-denied");

  await app.tap("Start timer");
  await app.set({ denied: [] });
  await seenOnSite(page);
  await moveAt(app, "16:02", FIVE_KM_NORTH);
  await app.audit("job-left");
  await app.tap("Back");
  await app.audit("jobs-left");
  await app.restart();
  await app.audit("jobs-home-left");
});
