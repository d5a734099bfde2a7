import type { LocalCopy } from "../copy/local-copy";
import { ApiError } from "../http/api-error";
import { joinNotices, planAttempt } from "../queue/attempt";
import { type Lane, laneOf, nextTidying, nextToSend } from "../queue/order";
import type { Queue } from "../queue/queue";
import { type Notice, type Refusal, untried, type Write } from "../queue/write";
import type { Shelf } from "../storage/shelf";
import { backoffMs, sharedRuns } from "./turns";

const settleEvery = 50;

// A write that always fails in the same way must not hold up those behind it for ever.
const faultsBeforeRefusal = 5;

export interface SenderParts {
  userId: string;
  queue: Queue;
  copy: LocalCopy;
  notices: Shelf<Notice>;
  request(write: Write): Promise<unknown>;
  catchUp(): Promise<void>;
  onChange(): void;
}

interface LaneState {
  run: () => Promise<void>;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

/** Sends the queue in order. A write leaves it only once the change feed shows its effect. */
export class Sender {
  /** Writes that the server took, with the epoch that they were sent in. */
  private readonly accepted = new Map<string, string | undefined>();
  private readonly faults = new Map<string, number>();
  private readonly lanes: Record<Lane, LaneState> = {
    records: { run: sharedRuns(() => this.runLane("records")), failures: 0 },
    uploads: { run: sharedRuns(() => this.runLane("uploads")), failures: 0 },
  };
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  get isRetryingUploads(): boolean {
    return this.lanes.uploads.failures > 0;
  }

  /** Resolves when all that can be sent now is sent, or the next try is scheduled. Never rejects. */
  async send(): Promise<void> {
    await Promise.all([this.lanes.records.run(), this.lanes.uploads.run()]);
  }

  stop(): void {
    this.stopped = true;
    for (const lane of Object.values(this.lanes)) clearTimeout(lane.retry);
  }

  private async runLane(name: Lane): Promise<void> {
    const lane = this.lanes[name];
    clearTimeout(lane.retry);
    try {
      await this.drain(name);
      lane.failures = 0;
    } catch (error) {
      lane.failures += 1;
      const askedMs = error instanceof ApiError ? 1000 * error.retryAfterSeconds : 0;
      if (!this.stopped) lane.retry = setTimeout(lane.run, Math.max(askedMs, backoffMs(lane.failures)));
    }
    this.parts.onChange();
  }

  private async drain(lane: Lane): Promise<void> {
    const { queue } = this.parts;
    while (!this.stopped) {
      const unsent = queue.writes.filter((write) => !this.accepted.has(write.id));
      const taken = queue.writes.filter((write) => this.accepted.has(write.id) && laneOf(write) === lane);
      const tidying = nextTidying(unsent);
      const next = nextToSend(unsent, lane);
      const mustSettle =
        !next || taken.length >= settleEvery || taken.some((w) => w.recordId === next.recordId);

      if (tidying) await queue.change(tidying);
      else if (taken.length > 0 && mustSettle) await this.settle(taken);
      else if (!next) return;
      else if (!next.attempt) await this.prepare(next);
      else {
        await this.deliver(next);
        // The other lane may have been waiting for this write.
        const other = lane === "records" ? "uploads" : "records";
        if (this.lanes[other].failures === 0) void this.lanes[other].run();
      }
    }
  }

  private async prepare(write: Write): Promise<void> {
    const { queue, copy, userId } = this.parts;
    const current = copy.recordBefore(write);
    if (write.isCopy && current) await queue.change({ remove: [write] });
    else await queue.replace(write, { ...write, attempt: planAttempt(write, current, userId) });
  }

  private async deliver(write: Write): Promise<void> {
    const epoch = this.parts.copy.cursor?.epoch;
    try {
      await this.parts.request(write);
    } catch (error) {
      const wasGoneAlready =
        write.action === "delete" && error instanceof ApiError && error.code === "not_found";
      if (!wasGoneAlready) return this.handleFailure(write, error);
    }
    this.accepted.set(write.id, epoch);
  }

  private async handleFailure(write: Write, error: unknown): Promise<void> {
    const { queue, copy } = this.parts;
    if (this.isWorthRepeating(write, error)) throw error;
    // The feed explains a refusal: it brings the newer version, the deletion, the plan or the removal.
    await this.parts.catchUp();
    if (this.stopped) return;
    const current = copy.recordBefore(write);
    const isStale = error instanceof ApiError && error.status === 409;
    if (isStale && current && current.updatedAt !== write.attempt?.basedOn) {
      await queue.replace(write, untried(write));
      return;
    }
    // A record that was stale a moment ago and is not in the feed has been deleted since.
    const refusal = { ...refusalFor(error), ...(isStale && !current && { code: "not_found" }) };
    await queue.replace(write, { ...untried(write), refusal });
  }

  private isWorthRepeating(write: Write, error: unknown): boolean {
    const status = error instanceof ApiError ? error.status : 500;
    if (status !== 500) return status === null || status === 401 || status === 429 || status > 500;
    const faults = (this.faults.get(write.id) ?? 0) + 1;
    this.faults.set(write.id, faults);
    return faults < faultsBeforeRefusal;
  }

  private async settle(taken: readonly Write[]): Promise<void> {
    const { queue, copy, notices, userId } = this.parts;
    await this.parts.catchUp();
    if (this.stopped) return;
    // A server restored from a backup may have lost what it took, so that is sent again.
    const confirmed = taken.filter((write) => this.accepted.get(write.id) === copy.cursor?.epoch);
    for (const { attempt } of confirmed) {
      const notice = attempt?.notice;
      if (notice)
        await notices.set(notice.recordId, joinNotices(notices.get(notice.recordId), notice, userId));
    }
    if (await queue.change({ remove: confirmed })) for (const write of taken) this.accepted.delete(write.id);
  }
}

function refusalFor(error: unknown): Refusal {
  if (!(error instanceof ApiError))
    return { code: "device", message: String(error), problems: {}, limit: null };
  const { code, message, problems, limit } = error;
  return { code, message, problems, limit };
}
