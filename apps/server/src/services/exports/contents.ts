// What goes into an export, read a page at a time.
import { groupBy, isAppearance, type Kind, type Match, type RecordOf, toWallTime } from "@ysr/rules";
import {
  type ArchiveScope,
  clubRow,
  goalRows,
  kickRows,
  linkRow,
  matchRow,
  playerRow,
  type RowOf,
  statRow,
  type TableName,
  trainingCentreRow,
  venueRow,
} from "@ysr/rules/archive";
import { giveWay } from "../../database/give-way";
import type { Where } from "../../database/record-rows";
import { idsInPages, listIds, listRecords } from "../../database/records";
import { inSnapshot } from "../../database/tables";
import type { Parts } from "../../parts";
import { readTeamRow } from "../teams/read";
import { numberingRepeats, safeName } from "./names";
import { requireStillAllowed, type Ticket } from "./ticket";

const matchesPerPage = 25;

type Pages<Item> = AsyncGenerator<Item[]>;
type UnderMatch = "stat" | "moment" | "video" | "photo";

export class Contents {
  private readonly names = new Map<string, string>();
  /** Oldest first. A match that is added later is in no table. */
  private matchIds: string[] = [];
  private readonly scope: ArchiveScope;
  /** The whole team's records, or one child's. */
  private readonly whose: Where;

  private constructor(
    private readonly parts: Parts,
    private readonly ticket: Ticket,
    timeZone: string,
  ) {
    const { teamId, playerId, language } = ticket;
    this.scope = { timeZone, language, playerId, names: this.names };
    this.whose = playerId ? { playerId } : { teamId };
  }

  static async open(parts: Parts, ticket: Ticket): Promise<Contents> {
    const { teamId, playerId } = ticket;
    const contents = new Contents(parts, ticket, (await readTeamRow(parts.db, teamId)).timeZone);
    const all = (await listIds(parts.db, "match", { teamId })).reverse();
    const played = new Set<string>();
    if (playerId)
      for await (const rows of contents.records("stat", { playerId }))
        for (const { matchId } of rows.filter(isAppearance)) played.add(matchId);
    contents.matchIds = all.filter((id) => !playerId || played.has(id));
    for (const pages of [contents.players(), contents.records("venue", { teamId })])
      for await (const page of pages) for (const { id, name } of page) contents.names.set(id, name);
    return contents;
  }

  /** A link's title and memo, like its video, may show any child, so one child's record has none. */
  tables(): { [Table in TableName]?: () => Pages<RowOf<Table>> } {
    const { scope, whose } = this;
    const { teamId, playerId } = this.ticket;
    return {
      matches: () => rowsOf(this.matches(), (match) => [matchRow(match, scope)]),
      "player-stats": () =>
        rowsOf(this.under("stat"), ([match, stats]) =>
          stats.filter((stat) => this.names.has(stat.playerId)).map((stat) => statRow(stat, match, scope)),
        ),
      goals: () => rowsOf(this.under("moment"), ([match, moments]) => goalRows(moments, match, scope)),
      "shoot-outs": () => rowsOf(this.matches(), (match) => kickRows(match, scope)),
      players: () => rowsOf(this.players(), (player) => [playerRow(player)]),
      "club-history": () => rowsOf(this.records("clubHistory", whose), (spell) => [clubRow(spell, scope)]),
      "training-centres": () =>
        rowsOf(this.records("trainingCentre", whose), (entry) => [trainingCentreRow(entry, scope)]),
      venues: () => rowsOf(this.records("venue", { teamId }), (venue) => [venueRow(venue)]),
      ...(!playerId && {
        links: () =>
          rowsOf(this.under("video"), ([match, videos]) =>
            videos.map((video) => linkRow(video, match, scope)),
          ),
      }),
    };
  }

  /** Each photo's record and its name in the ZIP. A match's photos may show any child. */
  async *photos(): AsyncGenerator<{ id: string; storagePath: string; name: string }> {
    let count = 0;
    for await (const page of this.records("photo", { ...this.whose, matchId: null })) {
      for (const photo of page) {
        const player = safeName(this.names.get(photo.playerId ?? "") ?? "");
        yield { ...photo, name: `photos/players/${numbered(++count)} ${player}.jpg` };
      }
    }
    if (this.ticket.playerId) return;
    const unique = numberingRepeats();
    for await (const page of this.under("photo")) {
      for (const [{ startsAt, opponent }, photos] of page) {
        const folder = unique(`${toWallTime(startsAt, this.scope.timeZone).day} ${safeName(opponent)}`);
        for (const [index, photo] of photos.entries())
          yield { ...photo, name: `photos/${folder}/${numbered(index + 1)}.jpg` };
      }
    }
  }

  private players(): Pages<RecordOf<"player">> {
    const { teamId, playerId } = this.ticket;
    return this.records("player", { teamId, ...(playerId && { id: playerId }) });
  }

  private async *records<K extends Kind>(kind: K, where: Where): Pages<RecordOf<K>> {
    const { db } = this.parts;
    for await (const id of idsInPages(db, kind, where, { pageSize: 250 }))
      yield listRecords(db, kind, { id });
  }

  private async *pagesOfIds(): Pages<string> {
    for (let start = 0; start < this.matchIds.length; start += matchesPerPage) {
      await giveWay();
      await requireStillAllowed(this.parts, this.ticket);
      yield this.matchIds.slice(start, start + matchesPerPage);
    }
  }

  private async *matches(): Pages<Match> {
    for await (const id of this.pagesOfIds())
      yield (await listRecords(this.parts.db, "match", { id })).reverse();
  }

  /** The matches that have records of a kind, each with its own. */
  private async *under<K extends UnderMatch>(kind: K): Pages<[Match, RecordOf<K>[]]> {
    for await (const id of this.pagesOfIds()) {
      yield inSnapshot(this.parts.db, async (db) => {
        const byMatch = groupBy(await listRecords(db, kind, { matchId: id }), ({ matchId }) => matchId);
        const matches = byMatch.size > 0 ? await listRecords(db, "match", { id }) : [];
        return matches
          .filter((match) => byMatch.has(match.id))
          .reverse()
          .map((match): [Match, RecordOf<K>[]] => [match, byMatch.get(match.id) ?? []]);
      });
    }
  }
}

function numbered(count: number): string {
  return String(count).padStart(2, "0");
}

async function* rowsOf<Item, Row>(pages: Pages<Item>, toRows: (item: Item) => Row[]): Pages<Row> {
  for await (const page of pages) yield page.flatMap(toRows);
}
