import { QueryClient } from "@tanstack/react-query";
import {
  type Recovery,
  type Registration,
  sameValue,
  type Session,
  type SignIn,
  type User,
} from "@ysr/rules";
import { createStore } from "zustand/vanilla";
import { keys } from "../hooks/keys";
import { type Api, createApi, withKey } from "../http/api";
import type { Platform } from "../platform";
import { oneAtATime } from "../sync/turns";
import { Account } from "./account";
import { keepDevicePass, readDevicePasses } from "./device-passes";
import { isAccountDeleted, Leftovers, wipeAccount } from "./leftovers";

export type SessionState =
  /** The device's store is being read or wiped. */
  | { status: "changing" }
  /**
   * `expired`: the server ended the session, and the account's unsent edits wait for its next sign-in.
   * `deleted`: an account was wiped from the device because the server has deleted it.
   */
  | { status: "signedOut"; expired: boolean; deleted?: true }
  | { status: "signedIn"; account: Account; user: User };

const sessionChanged = "session";

/** The app's way to its data: who is signed in, and through that account everything else. */
export class Client {
  readonly state = createStore<SessionState>(() => ({ status: "changing" }));
  /** For the calls that need no session. */
  readonly api: Api;
  // Calls are made whatever the device says of its network, and fail with a message and Retry.
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: "always", refetchOnReconnect: true },
      mutations: { networkMode: "always" },
    },
  });
  private readonly inOrder = oneAtATime();
  private readonly leftovers: Leftovers;
  private stopWatching: (() => void) | undefined;
  private stopWaking: (() => void) | undefined;

  constructor(readonly platform: Platform) {
    this.api = createApi(platform);
    this.leftovers = new Leftovers({
      platform,
      api: this.api,
      signedInUserId: () => this.account?.session.user.id,
      onDeleted: (userId) => this.wipeDeleted(userId),
    });
    this.queryClient.setQueryDefaults(keys.local, {
      gcTime: Infinity,
      staleTime: "static",
      structuralSharing: false,
    });
    this.queryClient.setQueryDefaults(keys.teams, { gcTime: Infinity });
  }

  get account(): Account | undefined {
    const state = this.state.getState();
    return state.status === "signedIn" ? state.account : undefined;
  }

  /** Resumes the stored session, with or without a network. */
  start(): Promise<void> {
    this.stopWatching ??= this.platform.store.watch((announcement) => {
      if (announcement === sessionChanged) void this.start();
    });
    this.stopWaking ??= this.platform.onWake(this.leftovers.settle);
    return this.inOrder(async () => {
      const stored = await this.platform.secret.read();
      await this.show(stored ? (JSON.parse(stored) as Session) : null);
      void this.leftovers.settle();
    });
  }

  stop(): void {
    this.stopWatching?.();
    this.stopWaking?.();
    this.leftovers.stop();
    this.account?.close();
    this.queryClient.clear();
  }

  async signIn(credentials: SignIn): Promise<void> {
    const devicePasses = await readDevicePasses(this.platform.store);
    await this.adopt(await this.api<Session>("POST", "/auth/login", { ...credentials, devicePasses }));
  }

  /** Repeat `key` when trying again, so that after a lost answer the new account is signed in to. */
  async register(registration: Registration, key = this.platform.newId()): Promise<void> {
    const headers = { "Idempotency-Key": key };
    await this.adopt(await this.api<Session>("POST", "/auth/register", registration, { headers }));
  }

  /** Sets a new password with a recovery code, and signs in. Repeat `key` when trying again, as the code is spent. */
  async recover(recovery: Recovery, key: string): Promise<void> {
    const body = { ...recovery, devicePasses: await readDevicePasses(this.platform.store) };
    await this.adopt(await this.api<Session>("POST", "/auth/recover", body, withKey(key)));
  }

  /** Takes a session that the server issued, or the same one with its user changed. */
  adopt(session: Session): Promise<void> {
    return this.inOrder(async () => {
      if (session.devicePass) await keepDevicePass(this.platform.store, session.devicePass);
      await this.remember(session);
      await this.show(session);
    });
  }

  /** Wipes the account's data, unsent edits included: ask first when `account.unsentWrites()` has any. */
  signOut(): Promise<void> {
    const { account } = this;
    return this.inOrder(async () => {
      // Whoever sees Sign-in may close the app at once, so it shows only after the wipe.
      this.state.setState({ status: "changing" }, true);
      try {
        await account?.wipe();
      } finally {
        if (account) await this.leftovers.endSession(account.session.token);
        await this.remember(null);
        await this.show(null);
      }
    });
  }

  /** `teams` says what becomes of each team that the account owns. */
  async deleteAccount(account: Account, teams: Record<string, unknown>): Promise<void> {
    const userId = account.session.user.id;
    try {
      await account.api("DELETE", "/account", { teams });
    } catch (error) {
      // An earlier try, or this one, may have worked and lost its answer.
      if (!(await isAccountDeleted(this.api, userId).catch(() => false))) throw error;
    }
    await this.wipeDeleted(userId);
  }

  private wipeDeleted(userId: string): Promise<void> {
    return this.inOrder(async () => {
      if (this.account?.session.user.id === userId) {
        await this.show(null);
        await this.remember(null);
      }
      await wipeAccount(this.platform, userId);
      if (!this.account) this.state.setState({ status: "signedOut", expired: false, deleted: true }, true);
    });
  }

  /** Takes up a name that was changed on another device. */
  private async refreshUser(account: Account): Promise<void> {
    const user = await account.api<User>("GET", "/account");
    await this.inOrder(async () => {
      const state = this.state.getState();
      if (state.status !== "signedIn" || state.account !== account) return;
      if (user.id !== state.user.id || sameValue(user, state.user)) return;
      const session = { token: account.session.token, user };
      await this.remember(session);
      await this.show(session);
    });
  }

  private expire(account: Account): Promise<void> {
    return this.inOrder(async () => {
      if (this.account !== account) return;
      await this.show(null, true);
      await this.remember(null);
      void this.leftovers.settle();
    });
  }

  private async remember(session: Session | null): Promise<void> {
    await this.platform.secret.write(session && JSON.stringify(session));
    await this.platform.store.commit({ announce: sessionChanged });
  }

  private async show(session: Session | null, expired = false): Promise<void> {
    const previous = this.account;
    if (previous && previous.session.token === session?.token) {
      previous.session.user = session.user;
      this.state.setState({ status: "signedIn", account: previous, user: session.user }, true);
      return;
    }
    if (previous || !session) this.state.setState({ status: "signedOut", expired }, true);
    previous?.close();
    this.queryClient.clear();
    if (!session) return;
    const account: Account = new Account(this.platform, this.queryClient, session, {
      onRejected: () => void this.expire(account),
      // With no signal the old name stays until the next look.
      onUserStale: () => void this.refreshUser(account).catch(() => {}),
    });
    await account.resume();
    this.state.setState({ status: "signedIn", account, user: session.user }, true);
  }
}
