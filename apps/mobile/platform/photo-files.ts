import type { PhotoFiles } from "@ysr/client";
import { Directory, File, Paths } from "expo-file-system";
import { newId } from "./ids";

// The system may empty the cache at any time, so a photo that is not uploaded yet lives in the documents.
const waiting = new Directory(Paths.document, "waiting-photos");
const downloads = new Directory(Paths.cache, "photos");

/** Returns a name, not a path: iOS moves the app's folders on an update. */
export async function keepForUpload(uri: string): Promise<string> {
  const name = `${newId()}.jpg`;
  waiting.create({ idempotent: true });
  await new File(uri).move(new File(waiting, name));
  return name;
}

/** The picker leaves its own copy in the app's cache, with the place where it was taken. */
export function discardPicked(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function waitingUri(name: string): Promise<string> {
  const file = new File(waiting, name);
  if (!file.exists) throw new Error("The photo is no longer on this device");
  return file.uri;
}

/** Asks for the address only when the picture is not on the device yet. */
export async function downloadedUri(name: string, address: () => Promise<string>): Promise<string> {
  const file = new File(downloads, name);
  if (file.exists) return file.uri;
  downloads.create({ idempotent: true });
  // On Android a download that breaks off leaves half a file.
  const whole = await File.downloadFileAsync(await address(), new File(downloads, `${name}.${newId()}`));
  await whole.move(file, { overwrite: true });
  return file.uri;
}

export const photoFiles: PhotoFiles = {
  async attach(form, name) {
    // React Native's FormData takes a file as this description of it.
    const part: unknown = { uri: await waitingUri(name), name, type: "image/jpeg" };
    form.append("photo", part as Blob);
  },
  async remove(name) {
    const file = new File(waiting, name);
    if (file.exists) file.delete();
  },
  async copyToDownloads(name, downloadName) {
    downloads.create({ idempotent: true });
    await new File(waiting, name).copy(new File(downloads, downloadName), { overwrite: true });
  },
  async removeDownloads(isUnwanted) {
    for (const file of downloads.exists ? downloads.list() : []) if (isUnwanted(file.name)) file.delete();
  },
};
