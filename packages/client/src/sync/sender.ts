import { type Kind, kindNames, type Receipt, sameValue } from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { ApiError, unanswered } from "../http/api-error";
import { joinNotices, planAttempt } from "../queue/attempt";
import { heldForMs, planDeletion } from "../queue/deletion";
import { isAboutDeleted, missingFor } from "../queue/missing";
import { type Lane, nextBatch, nextUpload } from "../queue/order";
import type { Queue } from "../queue/queue";
import { nextTidying } from "../queue/tidying";
import { isSave, type Notice, type Refusal, untried, type Write } from "../queue/write";
import type { Shelf } from "../storage/shelf";
import { backoffMs, sharedRuns } from "./turns";

// A write that always fails in the same way must not hold up the others for ever.
const faultsBeforeGoingAlone = 2;
const faultsBeforeRefusal = 5;

const changedSinceSeen: Refusal = {
  code: "changed_since_seen",
  message: "This record was changed by someone else",
  problems: {},
  limit: null,
};

export interface SenderParts {
  userId: string;
  queue: Queue;
  copy: LocalCopy;
  notices: Shelf<Notice>;
  /** Null when there turned out to be nothing to send. */
  request(writes: readonly Write[]): Promise<Receipt | null>;
  catchUp(): Promise<void>;
  /** Resolves once the copy is whole. A write that was aimed at a part could replace a value with no notice. */
  loadAll(): Promise<void>;
  onChange(): void;
}

interface LaneState {
  run: () => Promise<void>;
  failures: number;
  failure: unknown;
  retry?: ReturnType<typeof setTimeout>;
}

/** Sends the queue in order. A write leaves it only once the change feed has reached the server's receipt for it. */
export class Sender {
  private readonly faults = new Map<string, number>();
  private readonly lanes: Record<Lane, LaneState> = {
    records: { run: sharedRuns(() => this.runLane("records")), failures: 0, failure: null },
    uploads: { run: sharedRuns(() => this.runLane("uploads")), failures: 0, failure: null },
  };
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  /** Why the last try to send failed; null when it did not. */
  get failure(): unknown {
    return this.lanes.records.failure ?? this.lanes.uploads.failure;
  }

  get isRetryingUploads(): boolean {
    return this.failure !== null;
  }

  /** Resolves when all that can be sent now is sent, or the next try is scheduled. Never rejects. */
  async send(): Promise<void> {
    await this.lanes.records.run();
    await this.lanes.uploads.run();
  }

  stop(): void {
    this.stopped = true;
    for (const lane of Object.values(this.lanes)) clearTimeout(lane.retry);
  }

  private async runLane(name: Lane): Promise<void> {
    const lane = this.lanes[name];
    clearTimeout(lane.retry);
    try {
      if (name === "records") await this.askAgainAfterUpdate();
      await this.drain(name);
      lane.failures = 0;
      lane.failure = null;
      const heldMs = this.parts.queue.writes.map(heldForMs).find((ms) => ms > 0);
      if (heldMs && !this.stopped) lane.retry = setTimeout(() => void this.send(), heldMs);
    } catch (error) {
      lane.failures += 1;
      lane.failure = error;
      const askedMs = error instanceof ApiError ? 1000 * error.retryAfterSeconds : 0;
      const waitMs = Math.max(askedMs, backoffMs(lane.failures));
      if (!this.stopped) lane.retry = setTimeout(() => void this.send(), waitMs);
    }
    this.parts.onChange();
  }

  /** Writes that the server was too old for are offered at each turn, as nothing says when it has been updated. */
  private async askAgainAfterUpdate(): Promise<void> {
    const { queue } = this.parts;
    const waiting = queue.writes.filter(({ refusal }) => refusal?.code === "server_outdated");
    if (waiting.length > 0 && !this.stopped)
      await queue.change({ remove: waiting, add: waiting.map(untried) });
  }

  private async drain(lane: Lane): Promise<void> {
    const { queue, copy } = this.parts;
    // What a demoted member had waiting stays as it is, and is sent if the owner switches them back.
    while (!this.stopped && !copy.isReadOnly) {
      const tidying = nextTidying(queue.writes);
      const batch = this.nextIn(lane);
      const unprepared = batch.filter((write) => !write.attempt);

      if (tidying) await queue.change(tidying);
      else if (batch.length === 0) return;
      else if (!copy.hasLoaded(batch.flatMap(kindsReadFor))) await this.parts.loadAll();
      else if (unprepared.length > 0) await this.prepare(unprepared);
      else await this.deliver(batch);
    }
  }

  private nextIn(lane: Lane): Write[] {
    const { writes } = this.parts.queue;
    const batch = lane === "uploads" ? nextUpload(writes) : nextBatch(writes);
    const isSuspect = (this.faults.get(batch[0]?.id ?? "") ?? 0) >= faultsBeforeGoingAlone;
    return isSuspect ? batch.slice(0, 1) : batch;
  }

  private async prepare(writes: readonly Write[]): Promise<void> {
    const { queue, copy, userId } = this.parts;
    const add = writes.flatMap((write): Write[] => {
      if (write.action === "delete") {
        const attempt = planDeletion(write, copy);
        return [attempt ? { ...write, attempt } : { ...write, refusal: changedSinceSeen }];
      }
      const current = copy.recordBefore(write);
      return write.isCopy && current ? [] : [{ ...write, attempt: planAttempt(write, current, userId) }];
    });
    await queue.change({ remove: writes, add });
  }

  private async deliver(batch: readonly Write[]): Promise<void> {
    const { epoch, revision } = this.parts.copy.cursor ?? {};
    let receipt: Receipt | null;
    try {
      receipt = await this.parts.request(batch);
    } catch (error) {
      if (error instanceof ApiError && error.code === "read_only") return this.learnOfDemotion(error);
      const refused = this.refusedBy(error, batch);
      if (!refused) throw error;
      // The feed explains a refusal: it brings the newer version, the deletion, the plan or the removal.
      await this.parts.catchUp();
      // A server that was restored meanwhile may take what it refused before, so that is sent again.
      if (this.stopped || this.parts.copy.cursor?.epoch !== epoch) return;
      return this.handleRefusal(refused, batch.slice(batch.indexOf(refused) + 1), error, revision);
    }
    if (receipt) await this.settle(batch, receipt);
  }

  /** If the feed shows that the account can edit again already, the writes get another try later. */
  private async learnOfDemotion(refusal: ApiError): Promise<void> {
    await this.parts.catchUp();
    if (!this.parts.copy.isReadOnly) throw refusal;
  }

  /** The write that the failure is about, or undefined when the same request is worth repeating. */
  private refusedBy(error: unknown, batch: readonly Write[]): Write | undefined {
    const { status, key } = error instanceof ApiError ? error : { status: 500, key: null };
    if (status === null || status > 500 || [401, 426, 429].includes(status)) return undefined;
    const named = batch.find(({ id }) => id === key);
    if (named) return named;
    const only = batch.length === 1 ? batch[0] : undefined;
    for (const { id } of batch) this.faults.set(id, (this.faults.get(id) ?? 0) + 1);
    return only && (status < 500 || (this.faults.get(only.id) ?? 0) >= faultsBeforeRefusal)
      ? only
      : undefined;
  }

  /** The writes `behind` it were not saved either, and are aimed again at what the feed now shows. */
  private async handleRefusal(
    write: Write,
    behind: readonly Write[],
    error: unknown,
    sentAtRevision: number | undefined,
  ): Promise<void> {
    const { queue, copy } = this.parts;
    const current = copy.recordBefore(write);
    const isStale = error instanceof ApiError && error.status === 409;
    const hasNewerVersion =
      write.action === "delete"
        ? !current || !sameValue(planDeletion(write, copy), write.attempt)
        : current && current.updatedAt !== write.attempt?.basedOn;
    // A record that was stale a moment ago and is not in the feed has been deleted since.
    const refusal = { ...refusalFor(error), ...(isStale && !current && { code: "not_found" }) };
    const missing = missingFor(write, refusal, copy);
    const mayBeBack = isAboutDeleted(refusal) && !missing && copy.cursor?.revision !== sentAtRevision;
    const goesAgain = (isStale && hasNewerVersion) || mayBeBack;
    await queue.change({
      remove: [write, ...behind],
      add: [
        goesAgain ? untried(write) : { ...untried(write), refusal: { ...refusal, missing } },
        ...behind.map(untried),
      ],
    });
  }

  private async settle(batch: readonly Write[], receipt: Receipt): Promise<void> {
    const { queue, copy, notices, userId } = this.parts;
    const epochBefore = copy.cursor?.epoch;
    await this.parts.catchUp();
    if (this.stopped) return;
    const { cursor } = copy;
    if (cursor?.epoch !== receipt.epoch || cursor.revision < receipt.revision) {
      // A server restored from a backup may have lost what it took, so that is sent again at once.
      if (cursor?.epoch !== epochBefore) return;
      throw unanswered("offline");
    }
    for (const { attempt } of batch) {
      const notice = attempt?.notice;
      if (notice)
        await notices.set(notice.recordId, joinNotices(notices.get(notice.recordId), notice, userId));
    }
    await queue.change({ remove: batch });
    for (const { id } of batch) this.faults.delete(id);
  }
}

/** A write is aimed at the copy's version of its record, and a deletion at those under it too. */
function kindsReadFor(write: Write): Kind[] {
  return isSave(write) ? [write.kind] : kindNames;
}

function refusalFor(error: unknown): Refusal {
  if (!(error instanceof ApiError))
    return { code: "device", message: String(error), problems: {}, limit: null };
  const { code, message, problems, limit } = error;
  return { code, message, problems, limit };
}
