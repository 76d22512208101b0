import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { findLayoutFaults } from "./findLayoutFaults.js";

// The usual phone comes last, so that a test carries on where it started.
const PHONES = [
  { width: 360, height: 640, colorScheme: "dark", fontScale: 2, scan: true },
  { width: 360, height: 640, colorScheme: "light", fontScale: 1 },
  { width: 430, height: 932, colorScheme: "dark", fontScale: 1 },
  { width: 390, height: 844, colorScheme: "light", fontScale: 1, scan: true },
];

async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`));
}

/**
 * Holds what is on screen to the one-hand rules on each phone, in both themes and with large type.
 * With SHOTS set to a folder, it also saves a picture of each there.
 */
export async function auditScreen(page, name) {
  for (const [index, { width, height, colorScheme, fontScale, scan }] of PHONES.entries()) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate((world) => window.phone.set(world), { fontScale });
    await page.waitForTimeout(250);
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}-${index}.png` });

    const message = `${name} at ${width}×${height}, ${colorScheme}, type ×${fontScale}`;
    await expect.poll(() => page.evaluate(findLayoutFaults), { message, timeout: 8000 }).toEqual([]);
    if (scan) expect(await findAccessibilityFaults(page), message).toEqual([]);
  }
}
