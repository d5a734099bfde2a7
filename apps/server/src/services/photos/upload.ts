import type { Photo, PhotoFields } from "@ysr/rules";
import { listRecords } from "../../database/records";
import { type ChangeRow, inSnapshot } from "../../database/tables";
import type { Parts } from "../../parts";
import { isFileInBin } from "../bin/entries";
import { enforcePlan } from "../plan-limits";
import { NewId } from "../records/new-id";
import { requireFitAmongOthers } from "../records/siblings";
import { requireRecord, takenBy, writeRecord } from "../records/write";
import type { TeamWrite } from "../team-write";
import type { TeamCaller } from "../write-path";
import { deletePhotos, keepFiles, removeFiles, storeFiles } from "./files";
import { type Picture, readPicture } from "./picture";
import { inDecodingTurn, takePlace } from "./turns";
import { receiveForm } from "./waiting-form";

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
  await requireFitAmongOthers(write.trx, "photo", id, { matchId: parent.id, playerId: null });
  const others = await listRecords(write.trx, "photo", { matchId: parent.id });
  return (others.at(-1)?.sortOrder ?? -1) + 1;
}

/** Rolls back the write that only asked whether a photo would be taken. */
class WouldBeTaken extends Error {}

/** One upload, from its form to its record. */
class Upload {
  private readonly newId: NewId;
  private readonly fields: PhotoFields;

  constructor(
    private readonly parts: Parts,
    private readonly caller: TeamCaller,
    private readonly parent: PhotoParent,
    sentId: unknown,
  ) {
    this.newId = new NewId(sentId);
    this.fields = { matchId: null, playerId: null, [`${parent.kind}Id`]: parent.id };
  }

  /** Null if the photo is wanted. Otherwise throws the 404 or 402, or gives a repeat's answer. Saves nothing. */
  async findAnswer(): Promise<{ photo: Photo | undefined } | null> {
    try {
      return { photo: await this.write(() => Promise.reject(new WouldBeTaken())) };
    } catch (error) {
      if (error instanceof WouldBeTaken) return null;
      throw error;
    }
  }

  /** The files are written before the team is locked. */
  async save({ full, thumbnail, width, height }: Picture): Promise<Photo | undefined> {
    const { parts, newId } = this;
    const storagePath = `${this.caller.teamId}/${crypto.randomUUID()}.jpg`;
    newId.requireReadable();
    try {
      await storeFiles(parts, storagePath, full, thumbnail);
      return await this.write(async (write, holder) => {
        const conflict = holder && (await takenBy(write, "photo", holder));
        const sortOrder = await makeRoom(write, this.parent, newId.value);
        if (conflict) throw conflict;
        await keepFiles(write, storagePath);
        const stored = { ...this.fields, storagePath, width, height, sortOrder };
        return write.insert("photo", newId.value, stored);
      });
    } finally {
      await removeIfUnused(parts, newId.value, storagePath);
    }
  }

  private write(
    apply: (write: TeamWrite, holder: ChangeRow | undefined) => Promise<Photo>,
  ): Promise<Photo | undefined> {
    const { parts, caller, parent, newId } = this;
    return writeRecord(parts, caller, "photo", newId.value, async (write) => {
      const holder = await newId.findHolder(write.trx, caller.teamId);
      await requireRecord(write.trx, parent.kind, caller.teamId, parent.id);
      await enforcePlan(write, "photo", newId.value, this.fields);
      return apply(write, holder);
    });
  }
}

export async function uploadPhoto(
  parts: Parts,
  caller: TeamCaller,
  parent: PhotoParent,
  request: Request,
): Promise<Photo | undefined> {
  using place = takePlace(caller.userId);
  await using waiting = await receiveForm(parts.settings.dataDir, request);

  /** Returns the rest of the work, which need not hold up other accounts' pictures. */
  async function decode(): Promise<() => Promise<Photo | undefined>> {
    const form = await waiting.read();
    const upload = new Upload(parts, caller, parent, form.id);
    const answer = await upload.findAnswer();
    if (answer) return async () => answer.photo;
    const picture = await readPicture(form.photo);
    return () => upload.save(picture);
  }

  return await place.inTurn(async () => {
    const finish = await inDecodingTurn(decode);
    return finish();
  });
}

/** Asks the database, since a commit can go through although its answer is lost. In doubt the sweep decides. */
async function removeIfUnused(parts: Parts, id: string, storagePath: string): Promise<void> {
  try {
    const isUsed = await inSnapshot(parts.db, async (db) => {
      const photo = await db
        .selectFrom("photos")
        .select("storagePath")
        .where("id", "=", id)
        .executeTakeFirst();
      return photo?.storagePath === storagePath || isFileInBin(db, storagePath);
    });
    if (!isUsed) await removeFiles(parts, storagePath);
  } catch (err) {
    parts.log.warn({ err }, "Could not clear away an upload");
  }
}
