import type { QueryClient } from "@tanstack/react-query";
import type { Team } from "@ysr/rules";
import { keys } from "../hooks/keys";
import type { DeviceStore } from "../storage/device-store";

/** The account's list of teams as last heard, kept on the device for when there is no signal. */
export class KnownTeams {
  private closed = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: DeviceStore,
    private readonly key: string,
  ) {}

  all(): Team[] {
    return this.queryClient.getQueryData<Team[]>(keys.teams) ?? [];
  }

  get(teamId: string): Team | undefined {
    return this.all().find(({ id }) => id === teamId);
  }

  without(teamId: string): Team[] {
    return this.all().filter(({ id }) => id !== teamId);
  }

  /** Shows the list at once, and then stores it. */
  async set(teams: Team[]): Promise<void> {
    if (!this.closed) this.queryClient.setQueryData(keys.teams, teams);
    await this.save(teams);
  }

  /** Takes a listed team's newer name, members or plan. */
  async update(team: Team): Promise<void> {
    const listed = this.get(team.id);
    if (listed && listed.updatedAt < team.updatedAt)
      await this.set(this.all().map((other) => (other === listed ? team : other)));
  }

  async save(teams = this.all()): Promise<void> {
    if (!this.closed) await this.store.commit({ put: [[this.key, JSON.stringify(teams)]] });
  }

  close(): void {
    this.closed = true;
  }
}
