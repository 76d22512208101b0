import { expect } from "@playwright/test";

// The spacing of the dots on the simulated floor.
export const TRUE_M = { ab: 0.2, cd: 0.5, ef: 1, gh: 2 };
const SETTLE_MS = 1500;

/** Points the phone at the floor. */
export async function aim(app, page, world) {
  await app.set({ tiltDeg: 45, ...world });
  await expect(app.control("Freeze")).toBeEnabled();
  await page.waitForTimeout(SETTLE_MS);
}

/** Where the red dots are in the live picture, by name, from the browser's own 3D transforms. */
export const liveDots = (page) =>
  page.evaluate(() =>
    Object.fromEntries(
      [...document.querySelectorAll("[data-testid^=floor-]")].map((dot) => {
        const { x, y, width, height } = dot.getBoundingClientRect();
        return [dot.dataset.testid.slice(-1), { x: x + width / 2, y: y + height / 2 }];
      }),
    ),
  );

/** Freezes the picture, and finds each dot in it as a user would: by its red pixels on the screen. */
export async function freeze(app, page, needed = "abcdefgh") {
  const guesses = await liveDots(page);
  await app.tap("Freeze");
  await expect(page.getByTestId("tape-photo").locator("img")).toBeAttached();

  const look = async () =>
    page.evaluate(
      async ([png, near]) => {
        const picture = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
        const pen = new OffscreenCanvas(picture.width, picture.height).getContext("2d");
        pen.drawImage(picture, 0, 0);
        const { data } = pen.getImageData(0, 0, picture.width, picture.height);
        const pixels = {};
        for (let index = 0; index < data.length; index += 4) {
          if (data[index] - data[index + 1] < 100) continue;
          const [x, y] = [((index / 4) % picture.width) + 0.5, Math.floor(index / 4 / picture.width) + 0.5];
          const away = (name) => Math.hypot(near[name].x - x, near[name].y - y);
          (pixels[Object.keys(near).sort((a, b) => away(a) - away(b))[0]] ??= []).push({ x, y });
        }
        const middle = (all, axis) => Math.round(all.reduce((sum, pixel) => sum + pixel[axis], 0) / all.length);
        return Object.fromEntries(
          Object.entries(pixels).map(([name, all]) => [name, { x: middle(all, "x"), y: middle(all, "y") }]),
        );
      },
      [(await page.screenshot()).toString("base64"), guesses],
    );
  await expect.poll(async () => Object.keys(await look())).toEqual(expect.arrayContaining([...needed]));
  return look();
}

export async function tapDots(page, dots, names) {
  for (const name of names) await page.mouse.click(dots[name].x, dots[name].y);
}
