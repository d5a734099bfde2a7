import { idSchema } from "@ysr/rules";
import type { ChangeRow, Db } from "../../database/tables";
import { invalid, notFound } from "../../errors";

/** The id of a create: the client's, or a fresh one. */
export class NewId {
  readonly value: string;
  private readonly origin: "client" | "server" | "unreadable";

  constructor(sent: unknown) {
    const chosen = idSchema.safeParse(sent).data;
    this.value = chosen ?? Bun.randomUUIDv7();
    if (chosen) this.origin = "client";
    else this.origin = sent === undefined || sent === null ? "server" : "unreadable";
  }

  /** Whatever has this id already. Throws 404 if that was deleted from the team, which must not revive it. */
  async findHolder(db: Db, teamId: string): Promise<ChangeRow | undefined> {
    if (this.origin !== "client") return undefined;
    const holder = await db.selectFrom("changes").selectAll().where("id", "=", this.value).executeTakeFirst();
    if (holder?.deleted && holder.teamId === teamId) throw notFound();
    return holder;
  }

  requireReadable(): void {
    if (this.origin === "unreadable") throw invalid({ id: "invalid" });
  }
}
