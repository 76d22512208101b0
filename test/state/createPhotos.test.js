import { addPhotoSamples } from "../../dev/samples/photos.js";
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const STILL = { uri: "file:///cache/Camera/still.jpg", width: 3000, height: 4000 };
const WATERMARK = { lines: ["Loft", "48.14, 11.58"], text: "Loft", fix: { lat: 48.14, lon: 11.58 } };
const WATERMARKED_URI = "file:///cache/Camera/capture.jpg";
const shutter = async () => STILL;

/** Starts the app, or restarts it on the storage of an earlier one. `drawn` lists the watermarks that were asked for. */
function start(earlier) {
  const { keyValues, gallery, photoFiles } = earlier?.device ?? createFakeDevice();
  const device = { ...createFakeDevice({ keyValues }), gallery, photoFiles };
  const { photos, notices } = createAppState(device);
  const drawn = [];
  photos.watermarker.subscribe(({ job }) => job && drawn.push(job.lines) && job.onDrawn({}));
  return { device, photos, notices, drawn, album: gallery.album.list, kept: photoFiles.listKept };
}

test("a saved photo leaves a record, and no file behind", async () => {
  const { device, photos, album } = start();
  const discard = jest.spyOn(device.photoFiles, "discard");
  expect(await photos.take(shutter, WATERMARK)).toEqual({});
  expect(await album()).toMatchObject([{ source: WATERMARKED_URI }]);
  const [record] = await device.store.list("photos");
  expect(Object.keys(record)).toEqual(["id", "uri", "takenAt", "lat", "lon", "watermarkText"]);
  expect(record).toMatchObject({ lat: 48.14, lon: 11.58, watermarkText: "Loft" });
  expect(discard.mock.calls.flat()).toEqual([STILL.uri, WATERMARKED_URI, `file:///documents/Photos/${record.id}.jpg`]);
});

test("a double tap takes one photo, which without a watermark is not redrawn", async () => {
  const { photos, album, drawn } = start();
  await Promise.all([photos.take(shutter), photos.take(shutter)]);
  expect(await album()).toHaveLength(1);
  expect(drawn).toEqual([]);
});

test("a camera that gives nothing says so, and the shutter works again", async () => {
  const { photos, notices } = start();
  await photos.take(() => Promise.reject(new Error("Failed")));
  expect(notices.getState().shown).toMatchObject([{ text: expect.stringMatching("gave no picture") }]);
  await photos.take(shutter);
  expect(notices.getState().shown).toMatchObject([{ text: "Photo saved" }]);
});

test("a photo survives a kill on its way to the gallery, and two retries save it once", async () => {
  const before = start();
  await new Promise((killed) => {
    jest.spyOn(before.device.gallery, "save").mockImplementationOnce(() => new Promise(() => killed()));
    before.photos.take(shutter, WATERMARK);
  });

  const { photos, album, kept, drawn } = start(before);
  await Promise.all([photos.load(), photos.load()]);
  expect(photos.getState().unsaved).toHaveLength(1);
  expect(await Promise.all([photos.retry(), photos.retry()])).toEqual([{}, {}]);
  expect(drawn).toEqual([WATERMARK.lines]);
  expect(await album()).toHaveLength(1);
  expect(await kept()).toEqual([]);
});

test("a store that takes no write costs no photo", async () => {
  const before = start();
  before.device.keyValues.faults.write = true;
  expect(await before.photos.take(shutter)).toEqual({});
  before.device.gallery.failing = true;
  expect((await before.photos.take(shutter)).error).toMatch("The photo is kept");

  const { device, photos, album } = start(before);
  device.gallery.failing = false;
  await photos.load();
  await photos.retry();
  expect(await album()).toHaveLength(2);
});

test("with no room for a copy, the camera's own file is what is kept", async () => {
  const { device, photos } = start();
  const discard = jest.spyOn(device.photoFiles, "discard");
  device.photoFiles.failing = device.gallery.failing = true;
  await photos.take(shutter);
  await photos.share(photos.getState().unsaved[0].id);
  expect(device.files.shared).toMatchObject([{ uri: STILL.uri, mimeType: "image/jpeg" }]);
  expect(discard).not.toHaveBeenCalled();
});

test("a watermark that never gets drawn is given up, and the photo is kept", async () => {
  jest.useFakeTimers();
  const device = createFakeDevice();
  const taking = createAppState(device).photos.take(shutter, WATERMARK);
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect((await taking).error).toMatch("The watermark could not be added");
  expect(await device.photoFiles.listKept()).toHaveLength(1);
});

test("old records make way for new ones, except that of an unsaved photo", async () => {
  const { device, photos } = start();
  device.gallery.failing = true;
  await photos.take(shutter, WATERMARK);
  device.gallery.failing = false;
  await addPhotoSamples(device, 21);
  await photos.take(shutter);
  const records = await device.store.list("photos");
  expect(records).toHaveLength(1001);
  expect([records[0].pending.lines, records.at(-1)]).toEqual([WATERMARK.lines, photos.getState().last]);
});

describe("deleting everything", () => {
  test("takes the album, the kept photos, and a photo that is still in the camera", async () => {
    const { device, photos, album, kept } = start();
    device.gallery.failing = true;
    await photos.take(shutter);
    device.gallery.failing = false;
    const taking = photos.take(() => new Promise((resolve) => setTimeout(resolve, 5, STILL)), WATERMARK);
    expect(await Promise.all([photos.deleteAlbum(), photos.deleteFiles()])).toEqual([{}, {}]);
    await device.store.wipe();
    photos.reset();
    await taking;
    expect([await album(), await kept(), await device.store.list("photos")]).toEqual([[], [], []]);
    expect(photos.getState()).toMatchObject({ unsaved: [], last: null });
  });

  test("asks for no permission, and is content when no photo was ever saved", async () => {
    const { device, photos } = start();
    expect(await photos.deleteAlbum()).toEqual({});
    expect(device.permissions.asked).toEqual([]);
  });

  test("says what remains", async () => {
    const { device, photos } = start();
    await photos.take(shutter);
    device.gallery.failing = device.photoFiles.failing = true;
    expect((await photos.deleteAlbum()).error).toMatch("Thumbrule album remain");
    expect((await photos.deleteFiles()).error).toMatch("unsaved photos remain");
    device.permissions.denied = ["photos"];
    expect((await photos.deleteAlbum()).error).toMatch("lacks full photo access");
  });
});
