import { expect, test as base } from "@playwright/test";
import { auditScreen } from "./audit.js";

/** The app on the dev page, in its user's terms. */
function drive(page) {
  const control = (name, role = "button") => page.getByRole(role, { name, exact: true });
  const app = {
    control,
    /** Changes the simulated world: see dev/phone/createWorld.js. */
    set: (world) => page.evaluate((changes) => window.phone.set(changes), world),
    open: (tool) => page.getByTestId(`tool-${tool}`).click(),
    tap: (name, role) => control(name, role).click(),
    type: (label, text) => control(label, "textbox").fill(text),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    seesNo: (text) => expect(page.getByText(text).filter({ visible: true })).toHaveCount(0),
    running: () => page.evaluate(() => window.phone.running()),
    audit: (name) => auditScreen(page, name),
    async restart() {
      await page.goto("/");
      await page.getByRole("heading", { name: "Thumbrule" }).waitFor();
    },
  };
  return app;
}

/** Starts each test on Home, and fails it on any console error or any request that leaves the page's origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("request", (request) => {
      if (!/^(data|blob):/.test(request.url()) && !request.url().startsWith(baseURL)) faults.push(request.url());
    });

    const app = { ...drive(page), faults };
    await app.restart();
    await run(app);
    expect(faults).toEqual([]);
  },
});

export const LONG_NAME = "Oberammergau Waterworks pumping station number three, north entrance by the weir";
export { expect };
