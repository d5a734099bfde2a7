import { idSchema } from "@ysr/rules";
import type { Api } from "../http/api";
import { ApiError } from "../http/api-error";
import type { Platform } from "../platform";
import type { Write } from "../queue/write";
import { type DeviceStore, endOfPrefix } from "../storage/device-store";
import { accountLayout, signOuts } from "../storage/layout";
import { backoffMs, sharedRuns } from "../sync/turns";

/** Removes all that the device holds of an account. */
export async function wipeAccount({ store, photoFiles }: Platform, userId: string): Promise<void> {
  const layout = accountLayout(userId);
  const mayHoldPhotos = [...(await store.list(layout.queues)), ...(await store.list(layout.drafts))];
  await store.commit({ deletePrefixes: [layout.all] });
  for (const [, json] of mayHoldPhotos) {
    const { file } = JSON.parse(json) as Pick<Write, "file">;
    if (file) await photoFiles.remove(file.name);
  }
  await photoFiles.removeDownloads(() => true);
}

export async function isAccountDeleted(api: Api, userId: string): Promise<boolean> {
  const answer = await api<{ id: string; deleted: boolean }>("GET", `/auth/deletions/${userId}`);
  return answer.id === userId && answer.deleted;
}

/** Reads one entry for each account, however much it holds. */
async function accountsIn(store: DeviceStore): Promise<string[]> {
  const userIds: string[] = [];
  for (let after: string | undefined; ;) {
    const [entry] = await store.list("", { after, limit: 1 });
    if (!entry) return userIds;
    const [first = ""] = entry[0].split("/");
    if (idSchema.safeParse(first).success) userIds.push(first);
    after = endOfPrefix(`${first}/`);
  }
}

interface LeftoverParts {
  platform: Platform;
  api: Api;
  signedInUserId(): string | undefined;
  onDeleted(userId: string): Promise<void>;
}

/**
 * What sessions leave behind: a sign-out that the server has yet to hear of, and the data of an account whose
 * session ended. That data waits for the account's next sign-in, unless the account has been deleted.
 */
export class Leftovers {
  /** Never rejects: it tries again by itself until the server has answered. */
  readonly settle = sharedRuns(() => this.run());
  private readonly unsent = new Set<string>();
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly parts: LeftoverParts) {}

  /** Keeps only the token's part before the dot, which can end the session and do nothing else. */
  async endSession(token: string): Promise<void> {
    const [name = ""] = token.split(".");
    this.unsent.add(name);
    // A full store must not stop a sign-out, which is then sent only while the app stays open.
    await this.parts.platform.store.commit({ put: [[signOuts + name, name]] }).catch(() => {});
    void this.settle();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    if (this.stopped) return;
    try {
      await this.sendSignOuts();
      await this.findDeleted();
      this.failures = 0;
    } catch {
      this.failures += 1;
      if (!this.stopped) this.retry = setTimeout(this.settle, backoffMs(this.failures));
    }
  }

  private async sendSignOuts(): Promise<void> {
    const { platform, api } = this.parts;
    for (const [, name] of await platform.store.list(signOuts)) this.unsent.add(name);
    for (const name of this.unsent) {
      const headers = { Authorization: `Bearer ${name}` };
      await api("POST", "/auth/logout", undefined, { headers }).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === "signed_out")) throw error;
      });
      this.unsent.delete(name);
      await platform.store.commit({ delete: [signOuts + name] });
    }
  }

  private async findDeleted(): Promise<void> {
    const { platform, api } = this.parts;
    for (const userId of await accountsIn(platform.store)) {
      if (userId !== this.parts.signedInUserId() && (await isAccountDeleted(api, userId)))
        await this.parts.onDeleted(userId);
    }
  }
}
