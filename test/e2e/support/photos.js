import { expect } from "@playwright/test";
import { inspectPhoto } from "./inspectPhoto.js";

export const listAlbum = (page) => page.evaluate(() => window.phone.device.gallery.album.list());

export const listKept = (page) => page.evaluate(() => window.phone.device.photoFiles.listKept());

/** Waits until the album holds `count` photos and the app is done with them, and inspects the newest. */
export async function savedPhoto(page, count, questions) {
  await expect.poll(() => listAlbum(page), { timeout: 60_000 }).toHaveLength(count);
  await expect.poll(() => listKept(page)).toEqual([]);
  return page.evaluate(inspectPhoto, { uri: (await listAlbum(page)).at(-1).uri, ...questions });
}

/** Makes the camera return a known picture: red at the top left, blue at the top right, and white below. */
export const aimAtTestCard = (page, size = { width: 1500, height: 2000 }) =>
  page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const paint = (fillStyle, ...box) => Object.assign(canvas.getContext("2d"), { fillStyle }).fillRect(...box);
    paint("#FFFFFF", 0, 0, width, height);
    paint("#FF0000", 0, 0, width / 2, height / 2);
    paint("#0000FF", width / 2, 0, width / 2, height / 2);
    window.phone.device.camera.still = { uri: canvas.toDataURL("image/jpeg", 0.95), width, height };
  }, size);

/** Matches a colour to within what JPEG does to it. */
export const nearColor = (...channels) => channels.map((channel) => expect.closeTo(channel, -1));
