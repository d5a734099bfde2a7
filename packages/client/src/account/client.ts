import { QueryClient } from "@tanstack/react-query";
import type { Registration, Session, SignIn, User } from "@ysr/rules";
import { createStore } from "zustand/vanilla";
import { keys } from "../hooks/keys";
import { type Api, createApi } from "../http/api";
import type { Platform } from "../platform";
import { oneAtATime } from "../sync/turns";
import { Account } from "./account";

export type SessionState =
  /** The device's store is being read or wiped. */
  | { status: "changing" }
  /** `expired`: the server ended the session, and the account's unsent edits wait for its next sign-in. */
  | { status: "signedOut"; expired: boolean }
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
  private readonly inTurn = oneAtATime();
  private stopWatching: (() => void) | undefined;

  constructor(readonly platform: Platform) {
    this.api = createApi(platform);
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
    return this.inTurn(async () => {
      const stored = await this.platform.secret.read();
      await this.show(stored ? (JSON.parse(stored) as Session) : null);
    });
  }

  stop(): void {
    this.stopWatching?.();
    this.account?.close();
    this.queryClient.clear();
  }

  async signIn(credentials: SignIn): Promise<void> {
    await this.adopt(await this.api<Session>("POST", "/auth/login", credentials));
  }

  async register(registration: Registration): Promise<void> {
    await this.adopt(await this.api<Session>("POST", "/auth/register", registration));
  }

  /** Takes a session that the server issued, or the same one with its user changed. */
  adopt(session: Session): Promise<void> {
    return this.inTurn(async () => {
      await this.remember(session);
      await this.show(session);
    });
  }

  /** Wipes the account's data, unsent edits included: ask first when `account.unsentWrites()` has any. */
  signOut(): Promise<void> {
    const { account } = this;
    return this.inTurn(async () => {
      // Whoever sees Sign-in may close the app at once, so it shows only after the wipe.
      this.state.setState({ status: "changing" }, true);
      try {
        await account?.wipe();
      } finally {
        await this.remember(null);
        // Signing out must work with no signal; the token is gone from the device either way.
        account?.api("POST", "/auth/logout").catch(() => {});
        await this.show(null);
      }
    });
  }

  private expire(account: Account): Promise<void> {
    return this.inTurn(async () => {
      if (this.account !== account) return;
      await this.show(null, true);
      await this.remember(null);
    });
  }

  private async remember(session: Session | null): Promise<void> {
    await this.platform.secret.write(session && JSON.stringify(session));
    await this.platform.store.commit({ announce: sessionChanged });
  }

  private async show(session: Session | null, expired = false): Promise<void> {
    const previous = this.account;
    if (previous && previous.session.token === session?.token) {
      this.state.setState({ status: "signedIn", account: previous, user: session.user }, true);
      return;
    }
    if (previous || !session) this.state.setState({ status: "signedOut", expired }, true);
    previous?.close();
    this.queryClient.clear();
    if (!session) return;
    const account: Account = new Account(
      this.platform,
      this.queryClient,
      session,
      () => void this.expire(account),
    );
    await account.resume();
    this.state.setState({ status: "signedIn", account, user: session.user }, true);
  }
}
