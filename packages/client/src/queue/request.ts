import { defaultsOf, kinds, parentOfRecord, type Receipt, sameValue, type SentWrite } from "@ysr/rules";
import type { Api } from "../http/api";
import { ApiError, unanswered } from "../http/api-error";
import type { PhotoFiles } from "../platform";
import { changesToSend, isSave, type Write } from "./write";

const uploadTimeoutMs = 120_000;

/** So that a server older than a field can still take a new record that does not use it. */
function withoutDefaults(write: Write): object {
  const defaults = new Map(defaultsOf(write.kind));
  const given = Object.entries(write.changes).filter(
    ([name, value]) => !sameValue(value, defaults.get(name)),
  );
  return Object.fromEntries(given);
}

function asSent(write: Write): SentWrite {
  const { id: key, kind, recordId: id, action, confirmedCuts } = write;
  const updatedAt = write.attempt?.basedOn ?? undefined;
  if (!isSave(write))
    return { key, kind, id, action, updatedAt, versionsUnder: write.attempt?.versionsUnder };
  if (action === "create" && !updatedAt) return { key, kind, id, action, fields: withoutDefaults(write) };
  return { key, kind, id, action: "edit", fields: changesToSend(write), updatedAt, confirmedCuts };
}

/** Null unless the answer names every write as saved, which no proxy's answer does. */
async function send(api: Api, teamId: string, writes: readonly Write[]): Promise<Receipt | null> {
  try {
    const receipt = await api<Receipt | null>("POST", `/teams/${teamId}/writes`, {
      writes: writes.map(asSent),
    });
    const saved = new Set(Array.isArray(receipt?.saved) ? receipt.saved : []);
    return writes.every(({ id }) => saved.has(id)) ? receipt : null;
  } catch (error) {
    const lacksTheCall = error instanceof ApiError && error.code === "not_found" && error.key === null;
    if (!lacksTheCall) throw error;
    throw new ApiError(501, { code: "server_outdated", message: "The server is older than this app" });
  }
}

async function upload(api: Api, write: Write, fileName: string, files: PhotoFiles): Promise<void> {
  const form = new FormData();
  form.append("id", write.recordId);
  await files.attach(form, fileName);
  const parent = parentOfRecord(write.kind, write.seen);
  const path = `/${parent && kinds[parent.kind].path}/${parent?.id}/${kinds[write.kind].path}`;
  await api("POST", path, form, { headers: { "Idempotency-Key": write.id }, timeout: uploadTimeoutMs });
}

/**
 * Sends writes all or none. An upload goes alone, and its file only if the server does not have it yet.
 * Null when the user deleted the photo while the server was being asked that.
 */
export async function request(
  api: Api,
  teamId: string,
  writes: readonly Write[],
  files: PhotoFiles,
  isWithdrawn: (upload: Write) => boolean,
): Promise<Receipt | null> {
  const [first] = writes;
  let receipt = await send(api, teamId, writes);
  if (!receipt && first?.file) {
    if (isWithdrawn(first)) return null;
    await upload(api, first, first.file.name, files);
    receipt = await send(api, teamId, writes);
  }
  if (!receipt) throw unanswered("offline");
  return receipt;
}
