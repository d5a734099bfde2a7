// Matches the names in a file with the team's players, and plans those who are new.
import { groupBy } from "../football/match-log";
import { blankStat, type MatchLength } from "../football/playing-time";
import { totalGoals } from "../football/result";
import { nameKey } from "../input/text";
import type { PlayerFields } from "../records/player";
import { type Stat, type StatFields, statId } from "../records/stat";
import type { Allowance } from "./allowance";
import type { PreviewedPlayer } from "./contract";
import type { MatchInFile } from "./matches";
import type { PlannedRecord } from "./planned";
import type { PlayerInFile } from "./read";
import { readScorers, singleNamesIn, type Tally } from "./scorers";
import type { TeamRecords } from "./team-facts";

type Member = PlayerFields & { id: string };

export class Squad {
  readonly planned: PlannedRecord[] = [];
  readonly previewed: PreviewedPlayer[] = [];
  private readonly byName: Map<string, Member[]>;
  private readonly lineUps: Map<string, Stat[]>;
  private readonly namesInFile: Set<string>;

  constructor(
    private readonly team: TeamRecords,
    matches: readonly MatchInFile[],
  ) {
    this.byName = groupBy<Member, string>(team.players, ({ name }) => nameKey(name));
    this.lineUps = groupBy(team.lineUps, ({ matchId }) => matchId);
    this.namesInFile = new Set(
      matches.flatMap(({ scorers, assists }) => singleNamesIn(`${scorers},${assists}`)).map(nameKey),
    );
  }

  /** Two children can share a name, so each player of the team stands for one row only. */
  addRoster(roster: readonly PlayerInFile[], allowance: Allowance): void {
    const unclaimed = groupBy(this.team.players, ({ name }) => nameKey(name));
    const seen = new Set<string>();
    for (const { fields, notes } of roster) {
      const identity = `${nameKey(fields.name)} ${fields.number}`;
      const isKnown = seen.has(identity) || unclaimed.get(nameKey(fields.name))?.pop();
      const fate = isKnown ? "known" : allowance.take("players") ? "added" : "leftOut";
      seen.add(identity);
      if (fate === "added") this.add(fields);
      this.previewed.push({
        name: fields.name,
        number: fields.number,
        position: fields.position,
        fate,
        notes,
      });
    }
  }

  /** The stats rows for a match's scorers and assists. Null where they cannot be counted, and belong in the memo. */
  statsOf(row: MatchInFile, match: MatchLength & { id: string }): PlannedRecord[] | null {
    if (!row.scorers && !row.assists) return [];
    const lineUp = this.lineUps.get(match.id) ?? [];
    const scored = totalGoals(row.result)?.for ?? 0;
    const [goals, assists] = [this.talliesIn(row.scorers, scored), this.talliesIn(row.assists, scored)];
    if (!goals || !assists || lineUp.some((stat) => stat.goals + stat.assists > 0)) return null;
    if (this.team.plan === "free") return goals.length + assists.length > 0 ? null : [];

    const rows = new Map<string, StatFields>();
    for (const [figure, tallies] of [
      ["goals", goals],
      ["assists", assists],
    ] as const) {
      for (const { name, count } of tallies) {
        const playerId = this.idOf(name);
        rows.set(playerId, { ...(rows.get(playerId) ?? blankStat(match, playerId)), [figure]: count });
      }
    }
    return [...rows.values()].map((fields) => {
      const basedOn = lineUp.find(({ playerId }) => playerId === fields.playerId)?.updatedAt;
      const record = { kind: "stat", id: statId(fields) } as const;
      return basedOn
        ? { ...record, fields: { goals: fields.goals, assists: fields.assists }, basedOn }
        : { ...record, fields };
    });
  }

  private talliesIn(text: string, scored: number): Tally[] | null {
    const tallies = readScorers(
      text,
      (name) => this.byName.has(nameKey(name)) || this.namesInFile.has(nameKey(name)),
    );
    const total = tallies?.reduce((sum, { count }) => sum + count, 0) ?? 0;
    return total > scored || tallies?.some(({ name }) => this.named(name).length > 1) ? null : tallies;
  }

  private named(name: string): Member[] {
    const all = this.byName.get(nameKey(name)) ?? [];
    const current = all.filter(({ archived }) => !archived);
    return current.length > 0 ? current : all;
  }

  private idOf(name: string): string {
    const [known] = this.named(name);
    if (known) return known.id;
    const player = { name, number: null, position: null };
    this.previewed.push({ ...player, fate: "added", notes: [] });
    return this.add({ ...player, archived: false });
  }

  private add(fields: PlayerFields): string {
    const id = crypto.randomUUID();
    const key = nameKey(fields.name);
    this.planned.push({ kind: "player", id, fields });
    this.byName.set(key, [...(this.byName.get(key) ?? []), { ...fields, id }]);
    return id;
  }
}
