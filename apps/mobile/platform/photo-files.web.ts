import type { PhotoFiles } from "@ysr/client";
import { connectTo } from "@ysr/client/connection";
import { newId } from "./ids";

// Bytes, since Safari's private windows refuse to store a Blob.
type Folder = { key: string; value: { bytes: ArrayBuffer; savedAt: number }; indexes: { savedAt: number } };
type Folders = { waiting: Folder; downloads: Folder };

// A phone's system empties a full cache, but a browser would refuse to store the next edit.
const mostDownloads = 500;

const shown = new Map<string, string>();

const run = connectTo<Folders>("youth-soccer-record-pictures", (created) => {
  created.createObjectStore("waiting");
  created.createObjectStore("downloads").createIndex("savedAt", "savedAt");
});

async function write(folder: keyof Folders, name: string, bytes: ArrayBuffer): Promise<void> {
  await run((database) => database.put(folder, { bytes, savedAt: Date.now() }, name));
}

async function copyInto(folder: keyof Folders, name: string, uri: string): Promise<void> {
  const response = await fetch(uri, { cache: "no-store" });
  // A Wi-Fi login page answers 200 to anything.
  if (response.headers.get("Content-Type") !== "image/jpeg") throw new Error("The answer is not a photo");
  await write(folder, name, await response.arrayBuffer());
}

async function read(folder: keyof Folders, name: string): Promise<Blob> {
  const file = await run((database) => database.get(folder, name));
  if (!file) throw new Error("The photo is no longer on this device");
  return new Blob([file.bytes], { type: "image/jpeg" });
}

async function show(folder: keyof Folders, name: string): Promise<string> {
  const uri = shown.get(name) ?? URL.createObjectURL(await read(folder, name));
  shown.set(name, uri);
  return uri;
}

async function remove(folder: keyof Folders, name: string): Promise<void> {
  URL.revokeObjectURL(shown.get(name) ?? "");
  shown.delete(name);
  await run((database) => database.delete(folder, name));
}

async function removeOldestDownloads(): Promise<void> {
  const oldestFirst = await run((database) => database.getAllKeysFromIndex("downloads", "savedAt"));
  await Promise.all(oldestFirst.slice(0, -mostDownloads).map((name) => remove("downloads", name)));
}

export async function keepForUpload(uri: string): Promise<string> {
  const name = `${newId()}.jpg`;
  await copyInto("waiting", name, uri);
  URL.revokeObjectURL(uri);
  return name;
}

export function discardPicked(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function waitingUri(name: string): Promise<string> {
  return show("waiting", name);
}

export async function downloadedUri(name: string, address: () => Promise<string>): Promise<string> {
  if (!(await run((database) => database.getKey("downloads", name)))) {
    await copyInto("downloads", name, await address());
    await removeOldestDownloads();
  }
  return show("downloads", name);
}

export const photoFiles: PhotoFiles = {
  async attach(form, name) {
    form.append("photo", await read("waiting", name), name);
  },
  remove: (name) => remove("waiting", name),
  async copyToDownloads(name, downloadName) {
    const bytes = await (await read("waiting", name)).arrayBuffer();
    await write("downloads", downloadName, bytes);
    await removeOldestDownloads();
  },
  async removeDownloads(isUnwanted) {
    const names = await run((database) => database.getAllKeys("downloads"));
    await Promise.all(names.filter(isUnwanted).map((name) => remove("downloads", name)));
  },
};
