import { kinds } from "@ysr/rules";
import type { Api } from "../http/api";
import type { PhotoFiles } from "../platform";
import { fieldsAfter, type Write } from "./write";

const uploadTimeoutMs = 120_000;

// No record has this version, so the server answers 404 or 409 and the device learns which.
const unknownVersion = new Date(0).toISOString();

/** Sends a write as the call that the API has for it. */
export async function request(api: Api, teamId: string, write: Write, files: PhotoFiles): Promise<unknown> {
  const headers = { "Idempotency-Key": write.id };
  const collection = `/teams/${teamId}/${kinds[write.kind].path}`;
  const address = `${collection}/${write.recordId}`;
  const updatedAt = write.attempt?.basedOn ?? undefined;
  const fields = fieldsAfter(write);

  if (write.action === "delete") return api("DELETE", address, undefined, { headers });

  if ("periods" in fields) {
    const rows = [{ ...write.changes, playerId: fields.playerId, updatedAt }];
    return api("PUT", `/matches/${fields.matchId}/stats`, { rows }, { headers });
  }

  if (write.file && "matchId" in fields && "playerId" in fields) {
    const form = new FormData();
    form.append("id", write.recordId);
    await files.attach(form, write.file.name);
    const owner = fields.matchId ? `matches/${fields.matchId}` : `players/${fields.playerId}`;
    return api("POST", `/${owner}/photos`, form, { headers, timeout: uploadTimeoutMs });
  }

  if (write.action === "create" && !updatedAt) {
    return api("POST", collection, { ...fields, id: write.recordId }, { headers });
  }

  const body = {
    ...write.changes,
    updatedAt: updatedAt ?? unknownVersion,
    confirmedCuts: write.confirmedCuts,
  };
  return api("PATCH", address, body, { headers });
}
