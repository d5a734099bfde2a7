import type { QueryClient } from "@tanstack/react-query";
import type { Session, Team, TeamFields } from "@ysr/rules";
import { createStore } from "zustand/vanilla";
import { readJson } from "../copy/stored-copy";
import { keys } from "../hooks/keys";
import { type Api, createApi } from "../http/api";
import { ApiError } from "../http/api-error";
import type { Platform } from "../platform";
import type { Write } from "../queue/write";
import { type AccountLayout, accountLayout, teamLayout } from "../storage/layout";
import { OpenTeam } from "../sync/open-team";

export interface AccountState {
  selected: OpenTeam | null;
  /** A team that was just wiped because the account is no longer in it, and how many edits went with it. */
  removedFrom: { name: string; unsent: number } | null;
}

/** A signed-in account on this device, and its teams. */
export class Account {
  readonly api: Api;
  readonly state = createStore<AccountState>(() => ({ selected: null, removedFrom: null }));
  private readonly layout: AccountLayout;
  private readonly open = new Map<string, OpenTeam>();
  private readonly stopWaking: () => void;
  private closed = false;

  constructor(
    private readonly platform: Platform,
    private readonly queryClient: QueryClient,
    readonly session: Session,
    onRejected: () => void,
  ) {
    this.api = createApi(platform, { token: session.token, onRejected });
    this.layout = accountLayout(session.user.id);
    this.stopWaking = platform.onWake(() => {
      for (const team of this.open.values()) team.wake();
    });
  }

  /** Opens the team last used, and every team with unsent writes, without waiting for the network. */
  async resume(): Promise<void> {
    const { store } = this.platform;
    const [teams, selectedId, queued] = await Promise.all([
      readJson<Team[]>(store, this.layout.teams),
      store.get(this.layout.selectedTeam),
      store.list(this.layout.queues),
    ]);
    if (this.closed) return;
    if (teams) this.queryClient.setQueryData(keys.teams, teams, { updatedAt: 0 });
    if (selectedId) this.state.setState({ selected: this.openTeam(selectedId) });
    for (const [key] of queued) this.openTeam(key.slice(this.layout.queues.length, key.lastIndexOf("/")));
  }

  async fetchTeams(): Promise<Team[]> {
    const listed = await this.api<Team[]>("GET", "/teams");
    // Only the team's own feed may decide on a wipe: this list could be older than a join, or restored.
    const unlisted = this.knownTeams().filter(({ id }) => !listed.some((team) => team.id === id));
    await Promise.allSettled(unlisted.map(({ id }) => this.openTeam(id).sync()));
    const teams = [...listed, ...unlisted.filter(({ id }) => this.open.has(id))];
    await this.storeTeams(teams);
    return teams;
  }

  /** Repeat `key` when trying again, so that a lost answer makes no second team. */
  async createTeam(fields: TeamFields, key = this.platform.newId()): Promise<Team> {
    return this.enter(
      await this.api<Team>("POST", "/teams", fields, { headers: { "Idempotency-Key": key } }),
    );
  }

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
    await team.editor.queueCopy();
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
    this.state.setState({ selected: this.openTeam(teamId), removedFrom: null });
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
    const marks = [...this.open.values(), ...this.knownTeams()].map(({ id }) =>
      this.platform.store.get(teamLayout(this.session.user.id, id).lost),
    );
    return (await Promise.all(marks)).some((mark) => mark !== undefined);
  }

  /** Wipes a team from the device, once the account has left it or it is deleted. */
  async forgetTeam(teamId: string): Promise<void> {
    const team = this.open.get(teamId);
    if (!team || this.closed) return;
    const others = this.knownTeams().filter(({ id }) => id !== teamId);
    this.queryClient.setQueryData(keys.teams, others);
    const wasSelected = this.state.getState().selected === team;
    if (wasSelected) this.state.setState({ selected: null });
    team.close();
    this.open.delete(teamId);
    const { copy, queue, notices, acknowledged, drafts } = teamLayout(this.session.user.id, teamId);
    await this.platform.store.commit({
      deletePrefixes: [
        copy,
        queue,
        notices,
        acknowledged,
        drafts,
        ...(wasSelected ? [this.layout.selectedTeam] : []),
      ],
    });
    await this.storeTeams(this.knownTeams());
    await this.removeWaitingPhotos(team.queue.writes);
    await team.downloads.removeAll();
  }

  /** Stops all work and leaves the data, queue included, for the account's next sign-in. */
  close(): void {
    this.closed = true;
    this.stopWaking();
    for (const team of this.open.values()) team.close();
  }

  async wipe(): Promise<void> {
    this.close();
    await this.platform.store.commit({ deletePrefixes: [this.layout.all] });
    await this.removeWaitingPhotos(this.unsentWrites());
    for (const team of this.open.values()) await team.downloads.removeAll();
    await this.platform.photoFiles.removeDownloads(() => true);
  }

  private async removeWaitingPhotos(writes: readonly Write[]): Promise<void> {
    for (const { file } of writes) if (file) await this.platform.photoFiles.remove(file.name);
  }

  private openTeam(teamId: string): OpenTeam {
    const { platform, queryClient, api, session } = this;
    const onRemoved = (): void => {
      const name = team.copy.team?.name;
      if (name) this.state.setState({ removedFrom: { name, unsent: team.queue.writes.length } });
      void this.forgetTeam(teamId);
    };
    const team: OpenTeam =
      this.open.get(teamId) ??
      new OpenTeam(teamId, {
        platform,
        queryClient,
        api,
        token: session.token,
        userId: session.user.id,
        onRemoved,
      });
    this.open.set(teamId, team);
    return team;
  }

  private async enter(team: Team): Promise<Team> {
    await this.showTeams([...this.knownTeams().filter(({ id }) => id !== team.id), team]);
    await this.selectTeam(team.id);
    return team;
  }

  private knownTeams(): Team[] {
    return this.queryClient.getQueryData<Team[]>(keys.teams) ?? [];
  }

  private async showTeams(teams: Team[]): Promise<void> {
    if (!this.closed) this.queryClient.setQueryData(keys.teams, teams);
    await this.storeTeams(teams);
  }

  private async storeTeams(teams: Team[]): Promise<void> {
    if (!this.closed) await this.platform.store.commit({ put: [[this.layout.teams, JSON.stringify(teams)]] });
  }
}
