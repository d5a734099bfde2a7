import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { kindNames, planAt, sameValue, type Team } from "@ysr/rules";
import { canShow, firstScreenRevision } from "../copy/cursor";
import { LocalCopy } from "../copy/local-copy";
import { keys } from "../hooks/keys";
import type { Api } from "../http/api";
import { ApiError } from "../http/api-error";
import type { Platform } from "../platform";
import { Editor } from "../queue/editor";
import { noLongerMissing } from "../queue/missing";
import { Queue } from "../queue/queue";
import { request } from "../queue/request";
import { isWithdrawn } from "../queue/tidying";
import type { Notice, Write } from "../queue/write";
import { teamLayout } from "../storage/layout";
import { Shelf } from "../storage/shelf";
import { Downloads } from "./downloads";
import { Follower } from "./follower";
import { type ChildMark, MyChildren } from "./my-children";
import { Recorder } from "./recorder";
import { Sender } from "./sender";

export interface SyncStatus {
  /** "opening" while the device's store is read, "firstSync" until the copy has all but the late kinds. */
  stage: "opening" | "firstSync" | "ready";
  /** From 0 to 1, during the first sync. */
  progress: number;
  /** Why the server could not be followed; null when it can. */
  failure: unknown;
  /** Why the edits that wait could not be sent; null when they can. */
  sendFailure: unknown;
  /** A restored server lacks the team, or this account in it. */
  isLost: boolean;
  isRetryingUploads: boolean;
}

export interface TeamContext {
  platform: Platform;
  queryClient: QueryClient;
  api: Api;
  token: string;
  userId: string;
  onRemoved(wasDeleted: boolean): void;
  /** The team's name, members or plan were read or have changed. */
  onDetails(team: Team): void;
  /** What is unsent, or why, may have changed. */
  onBacklog(): void;
}

/** One team at work on this device: its copy, its queue, and the sync between them and the server. */
export class OpenTeam {
  readonly copy: LocalCopy;
  readonly queue: Queue;
  readonly editor: Editor;
  readonly notices: Shelf<Notice>;
  /** What the user has already been told, such as the epoch that they know of. */
  readonly acknowledged: Shelf<string | undefined>;
  /** How the user last left a screen, such as its filters. */
  readonly preferences: Shelf<unknown>;
  /** Half-filled forms, by a name of the form's choosing. */
  readonly drafts: Shelf<unknown>;
  readonly downloads: Downloads;
  readonly recorder: Recorder;
  readonly myChildren: MyChildren;
  /** Resolves once the store has been read, but for the late kinds. */
  readonly opened: Promise<void>;
  private readonly childMarks: Shelf<ChildMark>;
  private readonly follower: Follower;
  private readonly sender: Sender;
  private readonly stopWatching: () => void;
  private isRead = false;
  private closed = false;
  private wasFamily = false;
  private wasReadOnly = false;

  constructor(
    readonly id: string,
    private readonly context: TeamContext,
  ) {
    const { platform, api, userId, token } = context;
    const { store } = platform;
    const layout = teamLayout(userId, id);
    const onChange = (): void => this.publish();
    const send = (): void => this.whenOpen(() => this.sender.send());

    this.copy = new LocalCopy(store, layout, { teamId: id, userId }, onChange);
    this.queue = new Queue(store, layout.queue, (touched) => this.showQueue(touched));
    this.editor = new Editor(this.queue, this.copy, platform.newId, send, (matchId) =>
      this.loadUnder(matchId),
    );
    this.notices = new Shelf(store, layout.notices, onChange);
    this.acknowledged = new Shelf(store, layout.acknowledged);
    this.preferences = new Shelf(store, layout.preferences);
    this.drafts = new Shelf(store, layout.drafts);
    this.recorder = new Recorder(new Shelf(store, layout.recorder), platform.newId);
    this.downloads = new Downloads(id, this.copy, platform.photoFiles);
    const { copy, queue, notices } = this;
    this.childMarks = new Shelf(store, layout.myChildren, onChange);
    this.myChildren = new MyChildren({
      api,
      teamId: id,
      marks: this.childMarks,
      isUnsent: (playerId) =>
        queue.writes.some((write) => write.recordId === playerId && write.action === "create"),
    });
    const onRemoved = (): void => {
      const { failure } = this.follower;
      context.onRemoved(failure instanceof ApiError && failure.wasDeleted);
    };
    this.follower = new Follower({
      platform,
      api,
      token,
      teamId: id,
      copy,
      onChange,
      onServerTime: (time, askedAt) => this.recorder.hear(time, askedAt),
      onReconnected: () => {
        send();
        void this.myChildren.sync();
      },
      onRemoved,
    });
    this.sender = new Sender({
      userId,
      queue,
      copy,
      notices,
      request: (writes) =>
        request(
          api,
          id,
          writes,
          platform.photoFiles,
          (upload) => this.closed || isWithdrawn(upload, queue.writes),
        ),
      catchUp: () => this.follower.catchUp(),
      loadAll: () => this.finishFirstSync().then(() => copy.whenRead()),
      onChange,
    });

    this.stopWatching = store.watch((prefix) => {
      if (prefix === layout.queue) void queue.load().then(send);
      if (prefix === layout.notices) void notices.load();
      if (prefix === layout.myChildren) void this.childMarks.load();
      if (prefix === layout.drafts) void this.drafts.load();
    });
    this.opened = this.load();
    this.opened.then(() => copy.whenRead()).catch((error: unknown) => this.showFailure(error));
    this.publish();
    this.wake();
  }

  /** Whether edits wait because the last try to send them failed. */
  get isStuck(): boolean {
    return this.sendFailure !== null;
  }

  private get sendFailure(): unknown {
    return this.queue.writes.some((write) => !write.refusal) ? this.sender.failure : null;
  }

  /** Catches up and sends without waiting for the next scheduled try. */
  wake(): void {
    this.whenOpen(() => {
      this.follower.wake();
      void this.myChildren.sync();
      return this.sender.send();
    });
  }

  /** Resolves when the queue has had its turn and the copy is level. Rejects when the server is out of reach. */
  async sync(): Promise<void> {
    await this.opened;
    await this.copy.whenRead();
    await this.sender.send();
    await this.follower.catchUp();
  }

  /** Resolves once the copy has the match's moments and rows. Rejects if they need a server that is out of reach. */
  async loadUnder(matchId: string): Promise<void> {
    await this.finishFirstSync();
    await this.copy.readUnder(matchId);
  }

  /** Puts back into a cleared store what only this device has. The next start fetches the copy again. */
  async storeAgain(): Promise<void> {
    await Promise.all([
      this.queue.change({ add: this.queue.writes }),
      this.drafts.saveAll(),
      this.notices.saveAll(),
      this.childMarks.saveAll(),
    ]);
  }

  close(): void {
    this.closed = true;
    this.stopWatching();
    this.follower.stop();
    this.sender.stop();
    this.myChildren.stop();
    this.context.queryClient.removeQueries({ queryKey: keys.localTeam(this.id) });
  }

  private async load(): Promise<void> {
    await Promise.all([
      this.copy.load(),
      this.queue.load(),
      this.notices.load(),
      this.acknowledged.load(),
      this.preferences.load(),
      this.childMarks.load(),
      this.drafts.load(),
      this.recorder.load(),
    ]);
    this.isRead = true;
    this.publish();
  }

  private async finishFirstSync(): Promise<void> {
    await this.opened;
    if (!this.copy.cursor?.complete) await this.follower.catchUp();
  }

  private whenOpen(action: () => Promise<void>): void {
    this.opened.then(
      () => (this.closed ? undefined : action()),
      (error: unknown) => this.showFailure(error),
    );
  }

  private showFailure(error: unknown): void {
    this.follower.failure = error;
    this.publish();
  }

  private showQueue(touched: readonly Write[]): void {
    this.copy.showQueue(this.queue.writes, touched);
    for (const { recordId, file } of touched) {
      const isDone =
        file && !this.closed && !this.queue.writes.some((write) => write.file?.name === file.name);
      if (isDone) void this.downloads.takeOver(recordId, file.name);
    }
    if (touched.some(({ kind }) => kind === "player")) this.whenOpen(async () => this.myChildren.sendDue());
    this.publish();
  }

  private status(): SyncStatus {
    const { cursor } = this.copy;
    const { failure, latest } = this.follower;
    const syncStage = canShow(cursor) ? "ready" : "firstSync";
    return {
      stage: this.isRead ? syncStage : "opening",
      progress: canShow(cursor) ? 1 : Math.min(1, firstScreenRevision(cursor) / (latest || Infinity)),
      failure,
      sendFailure: this.sendFailure,
      isLost: this.copy.isLost,
      isRetryingUploads: this.sender.isRetryingUploads,
    };
  }

  private publish(): void {
    if (this.closed) return;
    const { queryClient } = this.context;
    const set = (
      key: QueryKey,
      value: unknown,
      isSame: (a: unknown, b: unknown) => boolean = Object.is,
    ): void => {
      if (!isSame(queryClient.getQueryData(key), value)) queryClient.setQueryData(key, value);
    };
    const { team } = this.copy;
    if (team && team !== queryClient.getQueryData(keys.details(this.id))) this.context.onDetails(team);
    set(keys.details(this.id), team);
    for (const kind of kindNames) set(keys.table(this.id, kind), this.copy.table(kind).view());
    set(keys.revision(this.id), this.copy.cursor?.revision ?? 0);
    set(keys.writes(this.id), this.queue.writes);
    set(keys.notices(this.id), this.notices.all(), sameValue);
    set(keys.myChildren(this.id), this.myChildren.ids(), sameValue);
    set(keys.status(this.id), this.status(), sameValue);
    this.context.onBacklog();
    if (!this.isRead) return;
    this.retryAfterUpgrade();
    this.retryAfterRestore();
    this.sendAfterPromotion();
    this.downloads.sweep();
  }

  private sendAfterPromotion(): void {
    const isPromotion = this.wasReadOnly && !this.copy.isReadOnly;
    this.wasReadOnly = this.copy.isReadOnly;
    if (isPromotion) this.whenOpen(() => this.sender.send());
  }

  private retryAfterRestore(): void {
    const due = noLongerMissing(this.queue.writes, this.copy);
    if (due.length > 0) this.whenOpen(() => this.editor.retry(due));
  }

  private retryAfterUpgrade(): void {
    const { team } = this.copy;
    const isFamily = team !== undefined && planAt(team.entitlement, Date.now()) === "family";
    const isUpgrade = isFamily && !this.wasFamily;
    this.wasFamily = isFamily;
    const overLimit = isUpgrade ? this.queue.writes.filter((write) => write.refusal?.limit) : [];
    if (overLimit.length > 0) this.whenOpen(() => this.editor.retry(overLimit));
  }
}
