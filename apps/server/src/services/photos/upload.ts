import { inputLimits, type Photo, type PhotoFields } from "@ysr/rules";
import { listRecords } from "../../database/records";
import { invalid, Refusal } from "../../errors";
import type { Parts } from "../../parts";
import { enforcePlan } from "../plan-limits";
import { NewId } from "../records/new-id";
import { requireRecord, takenBy, writeRecord } from "../records/write";
import type { TeamWrite } from "../team-write";
import type { TeamCaller } from "../write-path";
import { deletePhotos, keepFiles, removeFiles, storeFiles } from "./files";
import { readPicture } from "./picture";

export interface PhotoParent {
  kind: "match" | "player";
  id: string;
}

/** The new photo's place in its list. A face photo replaces the last one. */
async function makeRoom(write: TeamWrite, parent: PhotoParent, id: string): Promise<number> {
  if (parent.kind === "player") {
    await deletePhotos(write, { playerId: parent.id });
    return 0;
  }
  const others = (await listRecords(write.trx, "photo", { matchId: parent.id })).filter(
    (photo) => photo.id !== id,
  );
  if (others.length >= inputLimits.photosPerMatch) throw invalid({ photo: "tooManyPhotos" });
  return (others.at(-1)?.sortOrder ?? -1) + 1;
}

/** The slow part, decoding and writing the files, is done before the team is locked. */
export async function uploadPhoto(
  parts: Parts,
  caller: TeamCaller,
  parent: PhotoParent,
  form: { id?: unknown; photo?: unknown },
): Promise<Photo | undefined> {
  const newId = new NewId(form.id);
  const id = newId.value;
  const fields: PhotoFields = { matchId: null, playerId: null, [`${parent.kind}Id`]: parent.id };
  const storagePath = `${caller.teamId}/${crypto.randomUUID()}.jpg`;
  const picture = await readPicture(form.photo);

  async function apply(write: TeamWrite): Promise<Photo> {
    const holder = await newId.findHolder(write.trx, caller.teamId);
    await requireRecord(write.trx, parent.kind, caller.teamId, parent.id);
    await enforcePlan(write, "photo", id, fields);
    if (picture instanceof Refusal) throw picture;
    newId.requireReadable();
    const conflict = holder && (await takenBy(write, "photo", holder));
    const sortOrder = await makeRoom(write, parent, id);
    if (conflict) throw conflict;
    await keepFiles(write, storagePath);
    const stored = { ...fields, storagePath, width: picture.width, height: picture.height, sortOrder };
    return write.insert("photo", id, stored);
  }

  try {
    if (!(picture instanceof Refusal)) await storeFiles(parts, storagePath, picture.full, picture.thumbnail);
    return await writeRecord(parts, caller, "photo", id, apply);
  } finally {
    await removeIfUnused(parts, id, storagePath);
  }
}

/** Asks the database, since a commit can go through although its answer is lost. In doubt the sweep decides. */
async function removeIfUnused(parts: Parts, id: string, storagePath: string): Promise<void> {
  try {
    const photo = await parts.db
      .selectFrom("photos")
      .select("storagePath")
      .where("id", "=", id)
      .executeTakeFirst();
    if (photo?.storagePath !== storagePath) await removeFiles(parts, storagePath);
  } catch (err) {
    parts.log.warn({ err }, "Could not clear away an upload");
  }
}
