import { Platform } from "react-native";
import { gallery as adapter } from "../../../src/device/adapters/gallery.js";
import { createFakeGallery } from "../../fakes/createFakeGallery.js";

let mockLibrary;

// An iOS album lists references and may be empty or share its name. An Android album is a folder with photos in it.
jest.mock("expo-media-library", () => {
  const isIos = () => require("react-native").Platform.OS === "ios";
  const refuseIf = async (condition, message) => condition && Promise.reject(new Error(message));
  const needFullAccess = () => refuseIf(isIos() && mockLibrary.access !== "all", "Full access is needed");

  class Asset {
    constructor(id) {
      this.id = id;
    }
    static async create(_, album) {
      await refuseIf(mockLibrary.failing, "Failed to create asset");
      const id = `${isIos() ? "ph:/" : "content://media"}/${++mockLibrary.count}`;
      mockLibrary.photos.set(id, album?.title ?? null);
      return new Asset(id);
    }
    async getFilename() {
      await refuseIf(!mockLibrary.photos.has(this.id), "Asset not found");
      return "IMG_0001.JPG";
    }
  }

  class Album {
    constructor(title) {
      this.title = title;
    }
    static async get(title) {
      await needFullAccess();
      return (isIos() ? mockLibrary.albums : [...mockLibrary.photos.values()]).includes(title)
        ? new Album(title)
        : null;
    }
    static async create(title, items) {
      await needFullAccess();
      await refuseIf(!isIos() && !/^[\w -]+$/.test(title), "Invalid relative path");
      const album = new Album(title);
      mockLibrary.albums.push(title);
      await (typeof items[0] === "string" ? Asset.create(items[0], album) : album.add(items));
      return album;
    }
    static async delete([{ title }], deleteAssets) {
      await needFullAccess();
      await refuseIf(mockLibrary.failing, "The user refused");
      if (mockLibrary.swallowsDeletes) return;
      mockLibrary.albums = mockLibrary.albums.filter((each) => each !== title);
      if (isIos() && !deleteAssets) return;
      mockLibrary.photos = new Map([...mockLibrary.photos].filter(([, album]) => album !== title));
    }
    async getAssets() {
      return [...mockLibrary.photos].filter(([, album]) => album === this.title).map(([id]) => new Asset(id));
    }
    async add(assets) {
      for (const { id } of assets) mockLibrary.photos.set(id, this.title);
    }
  }

  return { Album, Asset, getPermissionsAsync: async () => ({ granted: true, accessPrivileges: mockLibrary.access }) };
});

const FILE = "file:///documents/Photos/a.jpg";

function phone(os, conditions) {
  jest.replaceProperty(Platform, "OS", os);
  mockLibrary = { photos: new Map(), albums: [], count: 0, access: "all", ...conditions };
  return { gallery: adapter, faults: mockLibrary };
}

function standIn() {
  const gallery = createFakeGallery();
  return { gallery, faults: gallery };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["the adapter on iOS", () => phone("ios")],
  ["the adapter on Android", () => phone("android")],
  ["the stand-in", standIn],
])("%s", (_, create) => {
  test("saves photos, finds them, deletes them with the album, and starts a new album", async () => {
    const { gallery } = create();
    const saved = await Promise.all([gallery.save(FILE), gallery.save(FILE)]);
    const locateAll = () => Promise.all(saved.map(({ uri }) => gallery.locate(uri)));
    expect(saved).toMatchObject([{ inAlbum: true }, { inAlbum: true }]);
    expect(saved[0].uri).not.toBe(saved[1].uri);
    expect(await locateAll()).toEqual([expect.any(String), expect.any(String)]);

    expect([await gallery.deleteAlbum(), await gallery.deleteAlbum()]).toEqual([true, true]);
    expect(await locateAll()).toEqual([null, null]);
    expect(await gallery.save(FILE)).toMatchObject({ inAlbum: true });
  });

  test("rejects a save or a deletion that is refused", async () => {
    const { gallery, faults } = create();
    const { uri } = await gallery.save(FILE);
    faults.failing = true;
    await expect(gallery.save(FILE)).rejects.toThrow();
    await expect(gallery.deleteAlbum()).rejects.toThrow();
    expect(await gallery.locate(uri)).not.toBeNull();
  });
});

test.each(["ios", "android"])("on %s, two first saves make one album, and no other photo is deleted", async (os) => {
  const { gallery } = phone(os, { photos: new Map([["holiday", "Summer"]]) });
  await Promise.all([gallery.save(FILE), gallery.save(FILE)]);
  expect(mockLibrary.albums).toEqual(["Thumbrule"]);
  expect([...mockLibrary.photos.values()]).toEqual(["Summer", "Thumbrule", "Thumbrule"]);
  await gallery.deleteAlbum();
  expect([...mockLibrary.photos.keys()]).toEqual(["holiday"]);
});

test("with limited access on iOS, a photo is saved once, outside the album", async () => {
  const { gallery } = phone("ios", { access: "limited" });
  expect(await gallery.save(FILE)).toEqual({ uri: "ph://1", inAlbum: false });
  expect(await gallery.deleteAlbum()).toBe(false);
  expect(mockLibrary.photos.size).toBe(1);
});

test("a deletion that an old Android swallows is not passed off as done", async () => {
  const { gallery } = phone("android", { swallowsDeletes: true });
  await gallery.save(FILE);
  await expect(gallery.deleteAlbum()).rejects.toThrow();
});
