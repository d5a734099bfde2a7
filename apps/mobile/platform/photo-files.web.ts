import type { PhotoFiles } from "@ysr/client";
import { type IDBPDatabase, openDB } from "idb";
import { newId } from "./ids";

// Bytes, since Safari's private windows refuse to store a Blob.
type Folder = { key: string; value: ArrayBuffer };
type Folders = { waiting: Folder; downloads: Folder };

let opening: Promise<IDBPDatabase<Folders>> | undefined;
const shown = new Map<string, string>();

function database(): Promise<IDBPDatabase<Folders>> {
  return (opening ??= openDB<Folders>("youth-soccer-record-photos", 1, {
    upgrade(created) {
      created.createObjectStore("waiting");
      created.createObjectStore("downloads");
    },
  }));
}

async function copyInto(folder: keyof Folders, name: string, uri: string): Promise<void> {
  const response = await fetch(uri, { cache: "no-store" });
  // A Wi-Fi login page answers 200 to anything.
  if (response.headers.get("Content-Type") !== "image/jpeg") throw new Error("The answer is not a photo");
  await (await database()).put(folder, await response.arrayBuffer(), name);
}

async function read(folder: keyof Folders, name: string): Promise<Blob> {
  const bytes = await (await database()).get(folder, name);
  if (!bytes) throw new Error("The photo is no longer on this device");
  return new Blob([bytes], { type: "image/jpeg" });
}

async function show(folder: keyof Folders, name: string): Promise<string> {
  const uri = shown.get(name) ?? URL.createObjectURL(await read(folder, name));
  shown.set(name, uri);
  return uri;
}

export async function keepForUpload(uri: string): Promise<string> {
  const name = `${newId()}.jpg`;
  await copyInto("waiting", name, uri);
  URL.revokeObjectURL(uri);
  return name;
}

export function waitingUri(name: string): Promise<string> {
  return show("waiting", name);
}

export async function downloadedUri(name: string, address: () => Promise<string>): Promise<string> {
  if (!(await (await database()).getKey("downloads", name)))
    await copyInto("downloads", name, await address());
  return show("downloads", name);
}

export const photoFiles: PhotoFiles = {
  async attach(form, name) {
    form.append("photo", await read("waiting", name), name);
  },
  async remove(name) {
    URL.revokeObjectURL(shown.get(name) ?? "");
    shown.delete(name);
    await (await database()).delete("waiting", name);
  },
  async clearCache() {
    await (await database()).clear("downloads");
  },
};
