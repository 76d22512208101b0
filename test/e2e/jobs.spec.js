import { expect, LONG_NAME, test } from "./support/app.js";
import { addJob, addSession, pick, storedSessions } from "./support/jobs.js";

const shared = (page) => page.evaluate(() => window.phone.device.files.shared);

async function openNewJob(app, name, note) {
  await addJob(app, name, note);
  await app.tap(`${name}, 0 min`);
}

test.beforeEach(async ({ app }) => {
  await app.set({ now: "2027-11-10T07:45:00+01:00" });
  await app.open("jobs");
});

test("acceptance check 1: the first job is created and its timer shows as running", async ({ app, page }) => {
  await app.sees("No jobs yet");
  await addJob(app, "Kitchen");
  await app.seesNo("Running");
  await app.tap("Start timer");
  await expect(app.control(/^Kitchen, .*Running since 07:4\d/s)).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^0:0\d:(?!00)\d\d$/);
});

test("the timer survives a kill, shows on Home, and leaves nothing switched on", async ({ app, page }) => {
  await addJob(app, "Kitchen");
  await app.tap("Start timer");
  await app.sees("Running since");
  const [{ start }] = await storedSessions(page);
  await app.set({ now: new Date(Date.parse(start) + 134 * 60_000).toISOString() });
  await app.restart();
  await expect(page.getByRole("timer")).toHaveText(/^2:1[45]:\d\d$/);
  expect(await app.running()).toEqual([]);

  await app.tap(/^Kitchen, Running since 07:4\d/);
  await app.tap("Stop timer");
  await expect(app.control(/^Wed 10 Nov 2027, 07:4\d–\d\d:\d\d, 2 h 1[456] min/)).toBeVisible();
  await app.tap("Back");
  await app.seesNo("Kitchen");
});

test("starting another job stops the first, and a double tap starts it once", async ({ app, page }) => {
  await addJob(app, "Kitchen");
  await addJob(app, "Loft");
  await app.tap("Start Kitchen");
  await app.control("Start Loft").evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 100));
    button.click();
  });
  await expect(app.control("Stop Loft")).toBeEnabled();
  const [kitchen, ...others] = await storedSessions(page);
  expect(others).toMatchObject([{ start: kitchen.end, end: null }]);
});

test("an overnight session is added, edited and deleted", async ({ app }) => {
  await openNewJob(app, "Kitchen");
  await addSession(app, "2027-11-08", "22:00", "01:30");
  await app.tap("Mon 8 Nov 2027, 22:00–01:30 next day, 3 h 30 min");
  await pick(app, { End: "22:00" });
  await app.tap("Save");
  await app.sees("The end must be later than the start.");
  await pick(app, { End: "23:15" });
  await app.tap("Save");
  await app.tap("Back");

  await app.tap("Kitchen, 1 h 15 min");
  await app.tap(/^Mon 8 Nov/);
  await app.tap("Delete session");
  await app.tap("Delete");
  await app.sees("No sessions yet");
});

test("an overlap is refused within a job, and asks first with another job", async ({ app, page }) => {
  await openNewJob(app, "Kitchen");
  await addSession(app, "2027-11-08", "08:00", "12:00");
  await addSession(app, "2027-11-08", "11:00", "13:00");
  await app.sees("This overlaps another session of this job: Mon 8 Nov 2027, 08:00–12:00.");
  await app.tap("Cancel");
  await app.tap("Discard");
  await app.tap("Back");

  await openNewJob(app, "Loft");
  await addSession(app, "2027-11-08", "11:00", "13:00");
  await app.sees("This overlaps “Kitchen” (Mon 8 Nov 2027, 08:00–12:00).");
  expect(await storedSessions(page)).toHaveLength(1);
  await app.audit("job-overlap");
  await app.tap("Save anyway");
  await expect(app.control("Mon 8 Nov 2027, 11:00–13:00, 2 h 00 min")).toBeVisible();
});

test("a failed write says so, starts no timer and keeps what was typed", async ({ app }) => {
  await openNewJob(app, "Kitchen");
  await app.set({ failWrites: true });
  await app.tap("Start timer");
  await app.sees("Not saved");
  await app.seesNo("Running");
  await app.tap("Dismiss");
  await app.tap("Add session");
  await app.type("Note", "Tiling");
  await app.tap("Save");
  await app.sees("Not saved");
  await app.set({ failWrites: false });
  await app.tap("Save");
  await expect(app.control(/Tiling, 1 h 00 min$/)).toBeVisible();
});

test("jobs that cannot be read are not shown as none", async ({ app }) => {
  await addJob(app, "Kitchen");
  await app.set({ failReads: true });
  await app.restart();
  await app.open("jobs");
  await app.sees("Jobs could not be read");
  await app.seesNo("No jobs yet");
});

test("a timesheet is clipped to its days, and a failed export opens no share sheet", async ({ app, page }) => {
  await app.set({ regionCode: "DE", failFiles: true });
  await openNewJob(app, "Küche; OG", "=1+1");
  await addSession(app, "2027-10-31", "16:30", "06:00");
  await app.tap("Timesheet");
  await app.sees("6 h 00 min in 1 session");
  await app.tap("Last month", "radio");
  await app.tap("CSV", "radio");
  await app.tap("Share");
  await app.sees("The file could not be written");
  expect(await shared(page)).toEqual([]);

  await app.set({ failFiles: false });
  await app.tap("Share");
  await app.tap("Back");
  await app.tap("Timesheet");
  await app.tap("Share");
  await expect.poll(() => shared(page)).toHaveLength(2);
  const [csv, pdf] = await shared(page);
  expect(csv.name).toBe("Timesheet 2027-10-01 to 2027-10-31 Küche OG.csv");
  expect(csv.text).toContain(`2027-10-31 16:30;2027-11-01 00:00;"Küche; OG";7,5;450;;"'=1+1"`);
  expect(pdf.mimeType).toBe("application/pdf");
  await page.setContent(pdf.text);
  await expect(page.getByRole("row").last()).toHaveText(/Total for Küche; OG\s*6,00 hours\s*6 h 00 min/);
});

test("a name and a note that look like a number and a date stay text in the CSV", async ({ app, page }) => {
  await openNewJob(app, "007", "3-4");
  await addSession(app, "2027-11-08", "08:00", "09:30");
  await app.tap("Timesheet");
  await app.tap("CSV", "radio");
  await app.tap("Share");
  await expect.poll(() => shared(page)).toHaveLength(1);
  expect((await shared(page))[0].text).toContain(`2027-11-08 08:00,2027-11-08 09:30,"'007",1.5,90,,"'3-4"`);
});

test("a job is renamed, archived, restored, and deleted with its sessions", async ({ app, page }) => {
  await openNewJob(app, "Kitchen");
  await app.tap("Start timer");
  await app.tap("More");
  await app.tap("Edit name and note");
  await app.type("Name", "Pantry");
  await app.tap("Save");
  await app.tap("More");
  await app.tap(/^Archive/);
  await app.sees("Archived");
  await expect(app.control("Start timer")).toBeDisabled();
  await app.tap("More");
  await app.tap(/^Restore/);
  await expect(app.control("Start timer")).toBeEnabled();

  await app.tap("More");
  await app.tap("Delete");
  await app.sees("“Pantry” and its 1 session cannot be brought back.");
  await app.tap("Delete");
  await app.sees("No jobs yet");
  expect(await storedSessions(page)).toEqual([]);
});

test("one hand: the list of jobs, and Home with a timer", async ({ app }) => {
  await app.audit("jobs-empty");
  await app.tap("Add job");
  await app.audit("job-new");
  await app.tap("Cancel");
  await addJob(app, "Kitchen");
  await addJob(app, LONG_NAME);
  await app.audit("jobs");
  await app.tap("Timesheet");
  await app.sees("No finished sessions on these days");
  await app.audit("jobs-timesheet");
  await app.tap("Cancel");
  await app.tap("Start Kitchen");
  await expect(app.control("Stop Kitchen")).toBeEnabled();
  await app.audit("jobs-running");
  await app.tap(`Start ${LONG_NAME}`);
  await app.tap("Back");
  await app.audit("jobs-home");
});

test("one hand: a job and its actions", async ({ app }) => {
  await openNewJob(app, LONG_NAME, "Order 4471. Key in the box by the gate.");
  await app.audit("job-empty");
  await app.tap("More");
  await app.audit("job-actions");
  await app.tap("Edit name and note");
  await app.audit("job-edit");
  await app.tap("Cancel");
  await app.tap("More");
  await app.tap("Delete");
  await app.audit("job-delete");
});

test("one hand: sessions and the timesheet", async ({ app }) => {
  await openNewJob(app, LONG_NAME);
  await addSession(app, "2027-11-08", "22:00", "01:30");
  await app.tap("Start timer");
  await app.tap(/^Mon 8 Nov/);
  await app.type("Note", LONG_NAME);
  await app.audit("job-session");
  await app.tap("Delete session");
  await app.audit("job-session-delete");
  await app.tap("Cancel");
  await app.tap("Save");
  await app.audit("job");
  await app.tap("Timesheet");
  await app.audit("job-timesheet");
});

test("one hand: a new session, its picker, and the running session", async ({ app }) => {
  await openNewJob(app, LONG_NAME);
  await app.tap("Add session");
  await app.audit("job-session-new");
  await app.tap(/^Start: /);
  await app.audit("job-session-picker");
  await app.tap("Cancel");
  await app.tap("Cancel");
  await app.tap("Start timer");
  await app.tap(/still running/);
  await app.audit("job-session-running");
});

test("one hand: a timer left running for days", async ({ app }) => {
  await openNewJob(app, LONG_NAME);
  await app.tap("Start timer");
  await app.sees("Running since");
  await app.set({ now: "2027-11-15T07:00:00+01:00" });
  await app.sees("Running since Wed 10 Nov");
  await app.audit("job-forgotten");
  await app.tap("Back");
  await app.audit("jobs-forgotten");
  await app.tap("Back");
  await app.audit("jobs-home-forgotten");
});
