import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import { inputLimits } from "@ysr/rules";
import { tooLarge } from "../../errors";

const formOverheadBytes = 64 * 1024;
const mostFormBytes = inputLimits.photoBytes + formOverheadBytes;

interface PhotoForm {
  id?: unknown;
  photo?: unknown;
}

interface WaitingForm extends AsyncDisposable {
  /** A body that is not a form is an empty one. */
  read: () => Promise<PhotoForm>;
}

function requireAtMost(most: number, bytes: number): void {
  if (bytes > most) throw tooLarge("A photo", inputLimits.photoBytes);
}

/** Keeps an upload on the disk until its turn comes, so that memory does not grow with the queue. */
export async function receiveForm(folder: string, { body, headers }: Request): Promise<WaitingForm> {
  requireAtMost(mostFormBytes, Number(headers.get("content-length")));
  const path = join(folder, `upload-${crypto.randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  let size = 0;
  try {
    // An open file needs no name, and without one it cannot outlast a crash.
    await rm(path);
    for await (const chunk of body ?? []) {
      size += chunk.length;
      requireAtMost(mostFormBytes, size);
      await file.appendFile(chunk);
    }
  } catch (error) {
    await file.close();
    throw error;
  }

  async function read(): Promise<PhotoForm> {
    const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
    const form = await new Response(buffer, { headers }).formData().catch(() => undefined);
    const photo = form?.get("photo");
    if (photo instanceof Blob) requireAtMost(inputLimits.photoBytes, photo.size);
    return { id: form?.get("id"), photo };
  }

  return { read, [Symbol.asyncDispose]: () => file.close() };
}
