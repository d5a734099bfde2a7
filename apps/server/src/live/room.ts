import { type Change, socketCloseCodes, type SocketMessage } from "@ysr/rules";
import type { ServerWebSocket } from "bun";
import { readEpoch } from "../database/epoch";
import { giveWay } from "../database/give-way";
import { Refusal } from "../errors";
import type { Parts } from "../parts";
import { findSession } from "../services/accounts/sessions";
import { readWholeChanges } from "../services/feed";
import { changeSeenBy } from "../services/teams/invitations";

export interface Listener {
  socket: ServerWebSocket<unknown>;
  token: string;
  userId: string;
  /** The revision of its `ready`. Undefined until then. */
  joinedAt?: number;
}

const serverErrorCode = 1011;

/** The sockets of one team on this process. Its tasks run in single file, so events leave in revision order. */
export class Room {
  readonly listeners = new Set<Listener>();
  /** The newest revision sent. Undefined until the first socket is ready. */
  private sent: number | undefined;
  private tasks = Promise.resolve();

  constructor(
    private readonly parts: Parts,
    private readonly teamId: string,
  ) {}

  /** Answers a token with `ready` and a ping with `pong`, if the account is still signed in and a member. */
  greet(listener: Listener): Promise<void> {
    return this.inTurn(async () => {
      if (!(await this.keepsSession(listener))) return;
      const { db } = this.parts;
      const team = await db
        .selectFrom("memberships")
        .innerJoin("teams", "teams.id", "memberships.teamId")
        .select("revision")
        .where("teamId", "=", this.teamId)
        .where("userId", "=", listener.userId)
        .executeTakeFirst();
      if (!team) return this.dismiss(listener, socketCloseCodes.notMember);
      const type = listener.joinedAt === undefined ? "ready" : "pong";
      const message: SocketMessage = {
        type,
        epoch: await readEpoch(db, this.teamId),
        revision: team.revision,
      };
      listener.joinedAt ??= team.revision;
      this.sent ??= team.revision;
      listener.socket.send(JSON.stringify(message));
    });
  }

  /** Changes that follow on from the last go out as they are. For anything else the feed is read. */
  announce(changes: Change[]): Promise<void> {
    return this.inTurn(async () => {
      if (this.sent === undefined || this.listeners.size === 0) return;
      if (changes[0]?.revision !== this.sent + 1) return this.catchUp(this.sent);
      const team = changes.findLast((change) => change.type === "team.updated");
      if (team) this.keepOnly(team.record.members);
      this.send(changes);
    });
  }

  checkSessions(userId?: string): Promise<void> {
    return this.inTurn(async () => {
      for (const listener of this.listeners) {
        if (userId === undefined || listener.userId === userId) await this.keepsSession(listener);
      }
    });
  }

  /** A socket that may have missed something is closed, and its device catches up by itself. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    this.tasks = this.tasks.then(task).catch((err: unknown) => {
      const teamIsGone = err instanceof Refusal;
      if (!teamIsGone && this.listeners.size > 0)
        this.parts.log.error({ err }, "Could not serve a team's sockets");
      for (const listener of this.listeners) {
        this.dismiss(listener, teamIsGone ? socketCloseCodes.notMember : serverErrorCode);
      }
    });
    return this.tasks;
  }

  private async catchUp(since: number): Promise<void> {
    const page = await readWholeChanges(this.parts, this.teamId, { since });
    if (page.changes.length === 0) return;
    // Read after the page, so that nothing written after a removal reaches the removed member.
    const members = this.parts.db
      .selectFrom("memberships")
      .select("userId")
      .where("teamId", "=", this.teamId);
    this.keepOnly(await members.execute());
    this.send(page.changes);
    if (page.revision >= page.latest) return;
    await giveWay();
    await this.catchUp(page.revision);
  }

  private send(changes: Change[]): void {
    for (const change of changes) {
      const text = JSON.stringify(change);
      for (const { socket, userId, joinedAt = Infinity } of this.listeners) {
        if (change.revision <= joinedAt) continue;
        const seen = changeSeenBy(change, userId);
        socket.send(seen === change ? text : JSON.stringify(seen));
      }
      this.sent = change.revision;
    }
  }

  private keepOnly(members: { userId: string }[]): void {
    const userIds = new Set(members.map((member) => member.userId));
    for (const listener of this.listeners) {
      const isRemoved = listener.joinedAt !== undefined && !userIds.has(listener.userId);
      if (isRemoved) this.dismiss(listener, socketCloseCodes.notMember);
    }
  }

  private async keepsSession(listener: Listener): Promise<boolean> {
    const session = await findSession(this.parts, listener.token);
    if (!session) this.dismiss(listener, socketCloseCodes.signedOut);
    return session !== undefined;
  }

  private dismiss(listener: Listener, code: number): void {
    this.listeners.delete(listener);
    listener.socket.close(code);
  }
}
