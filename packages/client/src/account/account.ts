import type { QueryClient } from "@tanstack/react-query";
import type { Session, Team, TeamFields } from "@ysr/rules";
import { createStore } from "zustand/vanilla";
import { readJson } from "../copy/stored-copy";
import { keys } from "../hooks/keys";
import { type Api, createApi } from "../http/api";
import { ApiError } from "../http/api-error";
import type { Platform } from "../platform";
import { queueCopy } from "../queue/put-back";
import type { Write } from "../queue/write";
import { storeCleared } from "../storage/device-store";
import { type AccountLayout, accountLayout, teamLayout } from "../storage/layout";
import { watchedStore } from "../storage/watched-store";
import { OpenTeam } from "../sync/open-team";
import { KnownTeams } from "./known-teams";
import { wipeAccount } from "./leftovers";
import { AccountNews, countWrites } from "./news";

export interface AccountState {
  selected: OpenTeam | null;
}

interface SessionListener {
  onRejected(): void;
  /** The user's name may have been changed on another device. */
  onUserStale(): void;
}

/** A signed-in account on this device, and its teams. */
export class Account {
  readonly api: Api;
  readonly state = createStore<AccountState>(() => ({ selected: null }));
  readonly news: AccountNews;
  private readonly platform: Platform;
  private readonly layout: AccountLayout;
  private readonly known: KnownTeams;
  private readonly open = new Map<string, OpenTeam>();
  /** Teams that the user is leaving or deleting on this device, which is no news to them. */
  private readonly leaving = new Set<string>();
  private readonly stopListening: (() => void)[];
  private closed = false;

  constructor(
    platform: Platform,
    private readonly queryClient: QueryClient,
    readonly session: Session,
    private readonly listener: SessionListener,
  ) {
    const store = watchedStore(platform.store, (failure) => this.news.showStoreFailure(failure));
    this.platform = { ...platform, store };
    this.api = createApi(platform, { token: session.token, onRejected: () => listener.onRejected() });
    this.layout = accountLayout(session.user.id);
    this.news = new AccountNews(store, this.layout.departures);
    this.known = new KnownTeams(queryClient, store, this.layout.teams);
    this.stopListening = [
      platform.onWake(() => this.wake()),
      store.watch((announcement) => {
        if (announcement === storeCleared) this.storeAgain().catch(shownAsNews);
        if (announcement === this.layout.departures) void this.news.departures.load();
        if (announcement.startsWith(this.layout.queues)) this.openTeamOfQueue(announcement);
      }),
    ];
  }

  /** Opens the team last used, and every team with unsent writes, without waiting for the network. */
  async resume(): Promise<void> {
    const { store } = this.platform;
    const [teams, selectedId, queued] = await Promise.all([
      readJson<Team[]>(store, this.layout.teams),
      store.get(this.layout.selectedTeam),
      store.list(this.layout.queues),
      this.news.departures.load(),
    ]);
    if (this.closed) return;
    if (teams) this.queryClient.setQueryData(keys.teams, teams, { updatedAt: 0 });
    if (selectedId) this.state.setState({ selected: this.openTeam(selectedId) });
    for (const [key] of queued) this.openTeamOfQueue(key);
    this.checkUnopenedTeams();
  }

  /** Catches up and sends in every team, without waiting for the next scheduled try. */
  wake(): void {
    for (const team of this.open.values()) team.wake();
    this.checkUnopenedTeams();
  }

  async fetchTeams(): Promise<Team[]> {
    const listed = await this.api<Team[]>("GET", "/teams");
    if (listed.length === 0 || listed.some((team) => this.hasOtherName(team))) this.listener.onUserStale();
    // Only the team's own feed may decide on a wipe: this list could be older than a join, or restored.
    const unlisted = this.known.all().filter(({ id }) => !listed.some((team) => team.id === id));
    await Promise.allSettled(unlisted.map(({ id }) => this.openTeam(id).sync()));
    const teams = [...listed, ...unlisted.filter(({ id }) => this.open.has(id))];
    await this.known.save(teams).catch(shownAsNews);
    return teams;
  }

  /** Repeat `key` when trying again, so that a lost answer makes no second team. */
  async createTeam(fields: TeamFields, key = this.platform.newId()): Promise<Team> {
    return this.enter(
      await this.api<Team>("POST", "/teams", fields, { headers: { "Idempotency-Key": key } }),
    );
  }

  /** Takes a share code, or the secret of an invitation link. */
  async joinTeam(code: string): Promise<Team> {
    return this.enter(await this.api<Team>("POST", "/teams/join", { code }));
  }

  /**
   * Makes a lost team again from this device's copy, all but its photos. Rejects with "id_taken" when the
   * server still has the team, which the account must then join again.
   */
  async putTeamBack({ id, name, seasonStartMonth, timeZone }: Team): Promise<void> {
    const team = this.openTeam(id);
    // Queued first, because the copy gives way to the server's as soon as the team exists.
    await queueCopy(team.queue, team.copy, this.platform.newId);
    try {
      await this.api("POST", "/teams", { id, name, seasonStartMonth, timeZone });
    } catch (error) {
      if (error instanceof ApiError && error.code === "id_taken") {
        await team.queue.change({ remove: team.queue.writes.filter((write) => write.isCopy) });
      }
      throw error;
    }
    team.wake();
  }

  async selectTeam(teamId: string): Promise<void> {
    this.state.setState({ selected: this.openTeam(teamId) });
    await this.platform.store.commit({ put: [[this.layout.selectedTeam, teamId]] });
  }

  /** In all of the account's teams. */
  unsentWrites(): Write[] {
    return [...this.open.values()].flatMap((team) => team.queue.writes);
  }

  async hasDrafts(): Promise<boolean> {
    return (await this.platform.store.list(this.layout.drafts)).length > 0;
  }

  /** Whether signing out would wipe the last copy of a team. */
  async hasLostTeam(): Promise<boolean> {
    const marks = [...this.open.values(), ...this.known.all()].map(({ id }) =>
      this.platform.store.get(teamLayout(this.session.user.id, id).lost),
    );
    return (await Promise.all(marks)).some((mark) => mark !== undefined);
  }

  /** Leaves a team, or deletes it for everyone, and wipes it from the device. */
  async quitTeam(teamId: string, how: "leave" | "delete"): Promise<void> {
    this.leaving.add(teamId);
    try {
      const path = how === "delete" ? `/teams/${teamId}` : `/teams/${teamId}/members/${this.session.user.id}`;
      await this.api("DELETE", path).catch((error: unknown) => {
        // The team is gone already when an earlier try, or this one, worked and lost its answer.
        const isGone = error instanceof ApiError && error.code === "team_not_found";
        if (!isGone && this.open.has(teamId)) throw error;
      });
      await this.forgetTeam(teamId);
    } finally {
      this.leaving.delete(teamId);
    }
  }

  /** Wipes a team from the device, once the account has left it or it is deleted. */
  async forgetTeam(teamId: string): Promise<void> {
    const team = this.open.get(teamId);
    if (!team || this.closed) return;
    const wasSelected = this.state.getState().selected === team;
    if (wasSelected) this.state.setState({ selected: null });
    team.close();
    this.open.delete(teamId);
    this.showBacklogs();
    const { copy, queue, notices, acknowledged, preferences, myChildren, recorder, drafts } = teamLayout(
      this.session.user.id,
      teamId,
    );
    const wiping = this.platform.store.commit({
      deletePrefixes: [
        copy,
        queue,
        notices,
        acknowledged,
        preferences,
        myChildren,
        recorder,
        drafts,
        ...(wasSelected ? [this.layout.selectedTeam] : []),
      ],
    });
    await Promise.all([wiping, this.known.set(this.known.without(teamId)).catch(shownAsNews)]);
    const mayHoldPhotos = [...team.queue.writes, ...team.drafts.all()] as Pick<Write, "file">[];
    for (const { file } of mayHoldPhotos) if (file) await this.platform.photoFiles.remove(file.name);
    await team.downloads.removeAll();
  }

  /** Stops all work and leaves the data, queue included, for the account's next sign-in. */
  close(): void {
    this.closed = true;
    this.known.close();
    for (const stop of this.stopListening) stop();
    for (const team of this.open.values()) team.close();
  }

  async wipe(): Promise<void> {
    this.close();
    for (const team of this.open.values()) await team.downloads.removeAll();
    await wipeAccount(this.platform, this.session.user.id);
  }

  private openTeamOfQueue(key: string): void {
    this.openTeam(key.slice(this.layout.queues.length, key.lastIndexOf("/")));
  }

  private openTeam(teamId: string): OpenTeam {
    const { platform, queryClient, api, session } = this;
    const team =
      this.open.get(teamId) ??
      new OpenTeam(teamId, {
        platform,
        queryClient,
        api,
        token: session.token,
        userId: session.user.id,
        onRemoved: (wasDeleted) => void this.depart(teamId, wasDeleted).catch(shownAsNews),
        onDetails: (details) => this.takeDetails(details),
        onBacklog: () => this.showBacklogs(),
      });
    this.open.set(teamId, team);
    return team;
  }

  private async depart(teamId: string, wasDeleted: boolean): Promise<void> {
    const team = this.open.get(teamId);
    if (!team || this.closed) return;
    const name = this.nameOf(team);
    const departure = { teamId, name, unsent: team.queue.writes.length, wasDeleted };
    const isNews = name !== "" && !this.leaving.has(teamId);
    await Promise.all([isNews && this.news.departures.set(teamId, departure), this.forgetTeam(teamId)]);
  }

  /** A team that is not open has no feed to say that the account has left it. */
  private checkUnopenedTeams(): void {
    if (this.known.all().some(({ id }) => !this.open.has(id)))
      void this.queryClient.prefetchQuery({ queryKey: keys.teams, queryFn: () => this.fetchTeams() });
  }

  private takeDetails(team: Team): void {
    this.known.update(team).catch(shownAsNews);
    if (this.hasOtherName(team)) this.listener.onUserStale();
  }

  private hasOtherName({ members }: Team): boolean {
    const { id, displayName } = this.session.user;
    return members.some((member) => member.userId === id && member.displayName !== displayName);
  }

  private nameOf({ id, copy }: OpenTeam): string {
    return (copy.team ?? this.known.get(id))?.name ?? "";
  }

  private showBacklogs(): void {
    this.news.showBacklogs(
      Array.from(this.open.values(), (team) => ({
        teamId: team.id,
        name: this.nameOf(team),
        ...countWrites(team.queue.writes),
        isStuck: team.isStuck,
        isLost: team.copy.isLost,
        isHeld: team.copy.isReadOnly,
      })),
    );
  }

  /** Puts back into a cleared store what the server cannot send again. */
  private async storeAgain(): Promise<void> {
    this.news.showCleared(true);
    const { selected } = this.state.getState();
    await Promise.all([
      ...Array.from(this.open.values(), (team) => team.storeAgain()),
      this.known.save(),
      selected && this.selectTeam(selected.id),
    ]);
  }

  private async enter(team: Team): Promise<Team> {
    // Its first sync gets under way before the screen changes, which keeps the device busy for a while.
    await this.openTeam(team.id).opened.catch(shownAsNews);
    await Promise.all([
      this.known.set([...this.known.without(team.id), team]),
      this.news.departures.remove(team.id),
    ]);
    await this.selectTeam(team.id);
    return team;
  }
}

/** The failure has already been put in `news` or in the team's status, where screens read it. */
function shownAsNews(): void {}
