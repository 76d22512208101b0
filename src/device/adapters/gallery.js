import { Album, Asset, getPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { createQueue } from "../../utils/createQueue.js";

const ALBUM = "Thumbrule";
// Two first saves at once would each create the album.
const enqueue = createQueue();

// An iOS album is a list of references, which limited access hides. The photo is in the library before that step,
// so a failure there must not reject: the retry would save it twice.
async function saveOnIos(fileUri) {
  const asset = await Asset.create(fileUri);
  try {
    const album = await Album.get(ALBUM);
    await (album ? album.add([asset]) : Album.create(ALBUM, [asset]));
    return { uri: asset.id, inAlbum: true };
  } catch {
    return { uri: asset.id, inAlbum: false };
  }
}

// An Android album is a folder that exists only while it holds a photo, so its handle is never kept.
async function saveOnAndroid(fileUri) {
  const album = await Album.get(ALBUM);
  if (album) return { uri: (await Asset.create(fileUri, album)).id, inAlbum: true };
  const [asset] = await (await Album.create(ALBUM, [fileUri])).getAssets();
  return { uri: asset.id, inAlbum: true };
}

// Image loads the gallery's own URIs. The file name is asked for only to learn that the photo is there, since getUri
// would fetch the whole original back from iCloud.
async function locate(uri) {
  try {
    await new Asset(uri).getFilename();
    return uri;
  } catch {
    return null;
  }
}

async function deleteAlbum() {
  if (Platform.OS === "ios" && (await getPermissionsAsync()).accessPrivileges !== "all") return false;
  const album = await Album.get(ALBUM);
  if (album) await Album.delete([album], true);
  // Android 10 and earlier swallow a failure to delete.
  if (await Album.get(ALBUM)) throw new Error("The album is still there.");
  return true;
}

export const gallery = {
  /** Copies a photo in. Resolves to `{ uri, inAlbum }`, where `uri` is the gallery's lasting name for it. */
  save: (fileUri) => enqueue(() => (Platform.OS === "ios" ? saveOnIos : saveOnAndroid)(fileUri)),
  /** What an Image can show of a saved photo, or null once it is deleted or out of reach. */
  locate,
  /** Deletes the album with its photos. Resolves to false if albums are out of reach, and rejects if refused. */
  deleteAlbum: () => enqueue(deleteAlbum),
};
