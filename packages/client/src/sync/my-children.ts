import type { Api } from "../http/api";
import { unanswered } from "../http/api-error";
import type { Shelf } from "../storage/shelf";
import { backoffMs, sharedRuns } from "./turns";

/** "adding" and "removing" have yet to reach the server. */
export type ChildMark = "mine" | "adding" | "removing";

interface MyChildrenParts {
  api: Api;
  teamId: string;
  /** By player id. */
  marks: Shelf<ChildMark>;
  /** The server has yet to get this player, and would pass over a mark. */
  isUnsent(playerId: string): boolean;
}

/**
 * The players whom the account calls its children in one team. The marks go round the team's queue and feed,
 * because a viewer sends them too and no teammate may hear them.
 */
export class MyChildren {
  /** Sends what is due and takes what the account's other devices marked. Never rejects. */
  readonly sync = sharedRuns(() => this.run());
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly parts: MyChildrenParts) {}

  ids(): string[] {
    const { marks } = this.parts;
    return marks
      .names()
      .filter((id) => marks.get(id) !== "removing")
      .sort();
  }

  /** Shows at once, and resolves when it is stored on the device. */
  async mark(playerId: string, isMine: boolean): Promise<void> {
    await this.parts.marks.set(playerId, isMine ? "adding" : "removing");
    this.sendDue();
  }

  sendDue(): void {
    if (this.hasDue()) void this.sync();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private due(mark: ChildMark): string[] {
    const { marks } = this.parts;
    return marks.names().filter((id) => marks.get(id) === mark && !this.parts.isUnsent(id));
  }

  private hasDue(): boolean {
    return this.due("adding").length + this.due("removing").length > 0;
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    if (this.stopped) return;
    try {
      await this.exchange();
      this.failures = 0;
    } catch {
      this.failures += 1;
      if (!this.stopped) this.retry = setTimeout(() => this.sendDue(), backoffMs(this.failures));
    }
  }

  private async exchange(): Promise<void> {
    const { api, teamId, marks } = this.parts;
    const sent = { add: this.due("adding"), remove: this.due("removing") };
    const path = `/account/teams/${teamId}/children`;
    const answer = await (this.hasDue()
      ? api<{ playerIds?: string[] }>("PATCH", path, sent)
      : api<{ playerIds?: string[] }>("GET", path));
    // A proxy's answer must not pass for an empty list.
    if (!Array.isArray(answer.playerIds)) throw unanswered("offline");

    for (const id of new Set([...marks.names(), ...answer.playerIds])) {
      const mark = marks.get(id);
      const isWaiting =
        (mark === "adding" && !sent.add.includes(id)) || (mark === "removing" && !sent.remove.includes(id));
      if (this.stopped || isWaiting) continue;
      if (!answer.playerIds.includes(id)) await marks.remove(id);
      else if (mark !== "mine") await marks.set(id, "mine");
    }
  }
}
