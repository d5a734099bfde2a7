import type { Change, ChangePage, SocketMessage } from "@ysr/rules";
import { canShow, type Cursor, cursorAfter, type FeedQuery, queryAfter } from "../copy/cursor";
import type { LocalCopy } from "../copy/local-copy";
import type { Api } from "../http/api";
import { ApiError } from "../http/api-error";
import type { Platform } from "../platform";
import { TeamSocket } from "./socket";
import { sharedRuns } from "./turns";

const pollMs = 3000;
const gatherMs = 50;

export interface FollowerParts {
  platform: Platform;
  api: Api;
  token: string;
  teamId: string;
  copy: LocalCopy;
  onChange(): void;
  onServerTime(time: string | undefined, askedAt: number): Promise<void>;
  onReconnected(): void;
  onRemoved(): void;
}

/** Keeps the local copy level with the server. The socket is a shortcut; the change feed is the truth. */
export class Follower {
  /** Why the last catch-up failed; null after one that worked. */
  failure: unknown = null;
  /** The team's newest revision as last heard. */
  latest = 0;
  private readonly socket: TeamSocket;
  private socketEpoch: string | undefined;
  private pushed: Change[] = [];
  private mustAsk = false;
  private stopped = false;
  private poll: ReturnType<typeof setTimeout> | undefined;
  private readonly run = sharedRuns(() => this.follow());
  /** The first change is stored at once. The rest of a burst, as from an import, share a few writes to the disk. */
  private readonly runGathered = sharedRuns(async () => {
    await this.run().catch(keptAsFailure);
    await new Promise((resolve) => setTimeout(resolve, gatherMs));
  });

  constructor(private readonly parts: FollowerParts) {
    this.socket = new TeamSocket(parts.platform, parts.teamId, parts.token, {
      onMessage: (message) => this.receive(message),
      // The feed tells a lost signal from a lost session or membership.
      onDropped: () => this.catchUpQuietly(),
    });
  }

  /** Resolves once the copy holds everything that the server had when this was called. */
  catchUp(): Promise<void> {
    this.mustAsk = true;
    return this.run();
  }

  wake(): void {
    this.catchUpQuietly();
    this.socket.wake();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.poll);
    this.socket.close();
  }

  private catchUpQuietly(): void {
    this.catchUp().catch(keptAsFailure);
  }

  private receive(message: SocketMessage): void {
    if (!("epoch" in message)) {
      this.pushed.push(message);
      void this.runGathered();
      return;
    }
    const { cursor } = this.parts.copy;
    this.socketEpoch = message.epoch;
    if (message.epoch !== cursor?.epoch || message.revision !== cursor.revision) this.catchUpQuietly();
  }

  private async follow(): Promise<void> {
    if (this.stopped) return;
    const { mustAsk } = this;
    this.mustAsk = false;
    try {
      if (!(await this.followPushed()) || mustAsk) await this.followFeed();
    } catch (error) {
      this.failure = error;
      if (error instanceof ApiError && error.code === "team_not_found") this.parts.onRemoved();
      if (error instanceof ApiError && error.code === "team_lost" && !this.stopped)
        await this.parts.copy.markLost(true);
      throw error;
    } finally {
      this.parts.onChange();
      this.schedulePoll();
    }
  }

  /** False when the socket's changes do not join on to the copy. */
  private async followPushed(): Promise<boolean> {
    const { cursor } = this.parts.copy;
    const pushed = this.pushed.splice(0);
    if (pushed.length === 0) return true;
    // After a failure the server may be back with an older database, which only the feed can tell.
    if (this.failure || !cursor?.complete || cursor.epoch !== this.socketEpoch) return false;
    const changes = pushed.filter((change) => change.revision > cursor.revision);
    if (changes.some((change, index) => change.revision !== cursor.revision + index + 1)) return false;
    const revision = cursor.revision + changes.length;
    await this.parts.copy.follow(cursor.revision, {
      epoch: cursor.epoch,
      revision,
      latest: revision,
      changes,
    });
    this.parts.onChange();
    return true;
  }

  private async followFeed(): Promise<void> {
    const { copy } = this.parts;
    for (let asked = this.askFeed(copy.cursor); ;) {
      const { query, page } = await asked;
      if (this.stopped) return;
      const isNewEpoch = page.epoch !== copy.cursor?.epoch;
      // A new epoch empties the copy, and a read of the store that is under way would bring old records back.
      if (isNewEpoch) await copy.whenRead();
      if (this.stopped) return;
      if (isNewEpoch && (query.since > 0 || query.deferredUntil)) {
        asked = this.askFeed(copy.cursor, queryAfter(undefined));
        continue;
      }
      const next = cursorAfter(page, copy.cursor);
      const isLast = next.revision >= page.latest;
      // The next page travels while this one is stored, unless it would hold up the first screen.
      const asksEarly = !isLast && canShow(next) === canShow(copy.cursor);
      if (asksEarly) {
        asked = this.askFeed(next);
        // Its failure is met when it is awaited.
        asked.catch(() => {});
      }
      await copy.follow(query.since, page);
      await copy.markLost(false);
      this.latest = page.latest;
      if (isLast) break;
      if (!asksEarly) asked = this.askFeed(next);
      this.parts.onChange();
    }
    const wasFailing = this.failure !== null;
    this.failure = null;
    if (wasFailing) this.parts.onReconnected();
  }

  private async askFeed(
    cursor: Cursor | undefined,
    query = queryAfter(cursor),
  ): Promise<{ query: FeedQuery; page: ChangePage }> {
    const { api, teamId } = this.parts;
    const askedAt = Date.now();
    const page = await api<ChangePage>("GET", `/teams/${teamId}/changes?clock=1&${queryText(cursor, query)}`);
    if (!this.stopped) await this.parts.onServerTime(page.now, askedAt);
    return { query, page };
  }

  private schedulePoll(): void {
    clearTimeout(this.poll);
    if (this.stopped || (this.socket.isLive && !this.failure)) return;
    this.poll = setTimeout(() => this.catchUpQuietly(), pollMs);
  }
}

function queryText(cursor: Cursor | undefined, query: FeedQuery): string {
  const seen = cursor?.seen && { seenRevision: cursor.seen.revision, seenAt: cursor.seen.at };
  return Object.entries({ epoch: cursor?.epoch ?? "", ...seen, ...query })
    .map(([name, value]) => `${name}=${value}`)
    .join("&");
}

/** `follow` has already put the error in `failure`, where screens read it, and set the next try. */
function keptAsFailure(): void {}
