// Plans the import of the app's own ZIP. Its rows point to each other by id, so two children of one name stay two.
import type { TableName } from "../archive/tables";
import { groupBy } from "../football/match-log";
import { nameKey } from "../input/text";
import { type Match, type MatchFields, matchSchema, resultFieldNames } from "../records/match";
import { clubHistorySchema, playerSchema, trainingCentreSchema } from "../records/player";
import { statId, statSchemaFor } from "../records/stat";
import { venueSchema } from "../records/venue";
import { type VideoFields, videoSchema } from "../records/video";
import { pickFields } from "../sync/changes";
import { kinds } from "../sync/kinds";
import { Allowance } from "./allowance";
import {
  type ArchiveCells,
  ArchiveReader,
  type ArchiveRow,
  choiceOf,
  flagOf,
  hasReadableDate,
  kickOffTimes,
  matchInput,
  statInput,
} from "./archive-rows";
import type { PreviewedPlayer } from "./contract";
import { fateOf, knownMatches, type MatchOutline } from "./known";
import { type ImportPlan, previewOf, recordOfSaved, risingIds, withLines } from "./plan";
import type { PlannedRecord } from "./planned";
import type { TeamRecords } from "./team-facts";

interface ArchivedMatch extends MatchOutline {
  row: ArchiveRow<"matches">;
  fields: MatchFields;
}

type PlayersRow = Pick<ArchiveRow<"players">, "playerId" | "place" | "cells">;
type RowsByMatch<Table extends TableName> = Map<string, ArchiveRow<Table>[]>;

class ArchivePlanner {
  readonly records: PlannedRecord[] = [];
  readonly allowance: Allowance;
  /** From the ids in the file to the team's. */
  private readonly venueIds = new Map<string, string>();
  private readonly playerIds = new Map<string, string>();
  private readonly stats: RowsByMatch<"player-stats">;
  private readonly kicks: RowsByMatch<"shoot-outs">;
  private readonly links: RowsByMatch<"links">;
  /** Making a schema takes longer than using it. */
  private readonly statSchemas = new Map<string, ReturnType<typeof statSchemaFor>>();

  constructor(
    private readonly reader: ArchiveReader,
    private readonly team: TeamRecords,
  ) {
    this.allowance = new Allowance(team);
    this.stats = groupBy(reader.rows("player-stats"), ({ matchId }) => matchId);
    this.kicks = groupBy(reader.rows("shoot-outs"), ({ matchId }) => matchId);
    this.links = groupBy(reader.rows("links"), ({ matchId }) => matchId);
  }

  /** Answers the names of those that are new. */
  planVenues(): string[] {
    const known = new Map(this.team.venues.map(({ name, id }) => [nameKey(name), id]));
    return this.reader.rows("venues").flatMap((row) => {
      const fields = this.reader.parse(row, venueSchema, { ...row, name: row.venue });
      const knownId = known.get(nameKey(row.venue));
      if (!fields || !(knownId || this.allowance.take("venues"))) return [];
      const id = knownId ?? crypto.randomUUID();
      this.venueIds.set(row.venueId, id);
      if (knownId) return [];
      this.records.push({ kind: "venue", id, fields });
      return fields.name;
    });
  }

  /** Each of the team's players stands for one row only: by name and number, or else by name. */
  planPlayers(): PreviewedPlayer[] {
    const read = this.reader.rows("players").flatMap((row) => {
      const input = { ...row, name: row.player, position: row.position || null };
      const fields = this.reader.parse(row, playerSchema, { ...input, archived: flagOf(row.archived) });
      return fields ? { idInFile: row.playerId, fields } : [];
    });
    const unclaimed = groupBy(this.team.players, ({ name }) => nameKey(name));
    for (const needsNumber of [true, false]) {
      for (const { idInFile, fields } of read.filter((one) => !this.playerIds.has(one.idInFile))) {
        const namesakes = unclaimed.get(nameKey(fields.name)) ?? [];
        const at = namesakes.findIndex(({ number }) => !needsNumber || number === fields.number);
        for (const { id } of at < 0 ? [] : namesakes.splice(at, 1)) this.playerIds.set(idInFile, id);
      }
    }
    return read.map(({ idInFile, fields }) => {
      const { archived, ...shown } = fields;
      if (this.playerIds.has(idInFile)) return { ...shown, fate: "known", notes: [] };
      if (!archived && !this.allowance.take("players")) return { ...shown, fate: "leftOut", notes: [] };
      const id = crypto.randomUUID();
      this.playerIds.set(idInFile, id);
      this.records.push({ kind: "player", id, fields });
      return { ...shown, fate: "added", notes: [] };
    });
  }

  /** A player who has a history already gets no more, so that a second import doubles nothing. */
  planHistories(): void {
    const { reader } = this;
    const withHistory = new Set(this.team.playersWithHistory);
    const takerOf = (row: PlayersRow): string | undefined => {
      const id = this.paidPlayerOf(row, "profile");
      return id && withHistory.has(id) ? undefined : id;
    };
    for (const row of reader.rows("club-history")) {
      const playerId = takerOf(row);
      const fields = playerId && reader.parse(row, clubHistorySchema, { ...row, playerId });
      if (fields) this.records.push({ kind: "clubHistory", id: crypto.randomUUID(), fields });
    }
    for (const row of reader.rows("training-centres")) {
      const playerId = takerOf(row);
      const input = { ...row, playerId, note: row.memo };
      const fields = playerId && reader.parse(row, trainingCentreSchema, input);
      if (fields) this.records.push({ kind: "trainingCentre", id: crypto.randomUUID(), fields });
    }
  }

  readMatches(): ArchivedMatch[] {
    const { reader } = this;
    const rows = reader
      .rows("matches")
      .filter((row) => hasReadableDate(row) || reader.skip(row, "dateUnreadable"));
    const times = kickOffTimes(rows);
    return rows.flatMap((row, index) => {
      const kicks = (this.kicks.get(row.matchId) ?? [])
        .sort((a, b) => Number(a.kick) - Number(b.kick))
        .map((kick) => ({
          side: choiceOf(kick.side),
          scored: flagOf(kick.scored),
          playerId: kick.playerId ? this.paidPlayerOf(kick, "playerStats") : null,
        }));
      const venueId = this.venueIds.get(row.venueId);
      const input = matchInput(row, times[index] ?? "", this.team.timeZone);
      const fields = reader.parse(row, matchSchema, {
        ...input,
        kicks,
        venueId,
        memo: withLines(row.memo, row.venue && !venueId ? [row.venue] : []),
      });
      if (!fields) return [];
      const result = {
        ...pickFields<"match">(fields, resultFieldNames),
        kicks: undefined,
      } as MatchOutline["result"];
      return { row, fields, result, day: row.date, time: row.time || null, opponent: fields.opponent };
    });
  }

  add({ row, fields }: ArchivedMatch, id: string): void {
    this.records.push({ kind: "match", id, fields });
    this.addStats(row, { ...fields, id });
    const added: VideoFields[] = [];
    for (const [sortOrder, link] of (this.links.get(row.matchId) ?? []).entries()) {
      const video = this.reader.parse(link, videoSchema, { ...link, matchId: id, sortOrder });
      if (!video) continue;
      if (kinds.video.checkAmong?.(video, added)) this.reader.skip(link, "invalid");
      else added.push(video);
    }
    for (const video of added) this.records.push({ kind: "video", id: crypto.randomUUID(), fields: video });
  }

  fill({ row, fields }: ArchivedMatch, match: Match): void {
    const result = pickFields<"match">(fields, resultFieldNames);
    this.records.push({ kind: "match", id: match.id, fields: result, basedOn: match.updatedAt });
    if (!this.team.lineUps.some(({ matchId }) => matchId === match.id)) this.addStats(row, match);
  }

  private addStats({ matchId }: ArchiveRow<"matches">, match: MatchFields & { id: string }): void {
    const length = `${match.format} ${match.periodMinutes}`;
    const schema = this.statSchemas.get(length) ?? statSchemaFor(match);
    this.statSchemas.set(length, schema);
    const entered = new Set<string>();
    for (const row of this.stats.get(matchId) ?? []) {
      const playerId = this.paidPlayerOf(row, "playerStats");
      if (!playerId) continue;
      const fields = entered.has(playerId)
        ? this.reader.skip(row, "invalid")
        : this.reader.parse(row, schema, { ...statInput(row, match), matchId: match.id, playerId });
      entered.add(playerId);
      if (fields) this.records.push({ kind: "stat", id: statId(fields), fields });
    }
  }

  /** Undefined on the free plan, and for a player who is not in the file. */
  private paidPlayerOf(row: PlayersRow, limit: "playerStats" | "profile"): string | undefined {
    if (!this.allowance.has(limit)) return undefined;
    return this.playerIds.get(row.playerId) ?? this.reader.skip(row, "noName");
  }
}

export function planArchive(cells: ArchiveCells, team: TeamRecords): ImportPlan {
  const reader = new ArchiveReader(cells);
  const planner = new ArchivePlanner(reader, team);
  const venues = planner.planVenues();
  const players = planner.planPlayers();
  planner.planHistories();
  const read = planner.readMatches();
  const known = knownMatches(read, team);
  const leftOut = planner.allowance.matchesLeftOut(read.filter((one) => !known.has(one)));
  const ids = risingIds(read.length);

  const matches = read.map((one, index) => {
    const match = known.get(one);
    const fate = fateOf(one, match, leftOut);
    if (fate === "added") planner.add(one, ids[index] ?? "");
    else if (match && fate === "filled") planner.fill(one, match);
    return previewOf(one, one.fields, fate, match);
  });

  return {
    records: planner.records,
    preview: {
      questions: [],
      settings: [],
      columns: [],
      matches,
      players,
      venues,
      skipped: reader.skipped,
      otherTeams: 0,
      record: recordOfSaved(matches),
      pastLimits: [...planner.allowance.passed],
    },
  };
}
