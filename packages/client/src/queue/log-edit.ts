import {
  carriedEdit,
  type Disagreement,
  disagreementOf,
  type KindedRecord,
  type LiveLog,
  type LogEdit,
  type Match,
  type Moment,
  momentSchema,
  planAt,
  readLiveLog,
  scoreAgrees,
  settlementKey,
  type Stat,
} from "@ysr/rules";
import type { OpenTeam } from "../sync/open-team";
import type { Save } from "./editor";

interface Recorded {
  match: Match;
  moments: readonly Moment[];
  rows: readonly Stat[];
  log: LiveLog;
  /** The free plan cannot write players' rows. */
  writesRows: boolean;
}

/** Null once the match has been deleted. */
function recorded({ copy }: OpenTeam, matchId: string): Recorded | null {
  const match = copy.table("match").view().get(matchId);
  if (!match || !copy.team) return null;
  const moments = copy.table("moment").view().under(matchId);
  const rows = copy.table("stat").view().under(matchId);
  const writesRows = planAt(copy.team.entitlement, Date.now()) === "family";
  return { match, moments, rows, log: readLiveLog(match, moments), writesRows };
}

function savesOf({ match, writesRows }: Recorded, { result, rows }: Disagreement): Save[] {
  const saves: Save[] = writesRows ? rows.map((row) => ({ kind: "stat", ...row })) : [];
  return result ? [{ kind: "match", from: match, to: { ...match, ...result } }, ...saves] : saves;
}

/** Each phone renews its own confirmation, so that two people's corrections never meet in one record. */
export function confirmation({ recorder }: OpenTeam, log: LiveLog, match: Match): Save {
  const { phone } = recorder;
  const from = log.confirmations.find((moment) => moment.phone === phone);
  const fields = from ?? { matchId: match.id, type: "fullTime", phone };
  return { kind: "moment", from, to: momentSchema.parse({ ...fields, settled: settlementKey(log, match) }) };
}

/** What an edit of a finished match's log changes beside its moments. */
function consequences(team: OpenTeam, was: Recorded, after: LiveLog): Save[] {
  const { match, rows, log: before } = was;
  if (before.phase !== "finished" || match.status !== null) return [];
  const carried = carriedEdit(before, after, match, rows);
  const edited = { ...match, ...carried.result };
  // What could not be carried stays in dispute, for a person to settle.
  const isCarried =
    (scoreAgrees(after, edited) || !scoreAgrees(before, match)) &&
    (was.writesRows || carried.rows.length === 0);
  const isSettled = before.periods.length > 0 && isCarried && !disagreementOf(before, match, rows);
  return [...savesOf(was, carried), ...(isSettled ? [confirmation(team, after, edited)] : [])];
}

interface MomentWrites {
  saves: Save[];
  removals: KindedRecord[];
  /** The match's moments once these are saved. */
  moments: Moment[];
}

export function momentWrites(
  team: OpenTeam,
  was: Pick<Recorded, "match" | "moments">,
  edit: LogEdit,
): MomentWrites {
  const matchId = was.match.id;
  const now = new Date(team.recorder.now()).toISOString();
  const stored = { teamId: team.id, createdAt: now, updatedAt: now, updatedBy: null };
  const added = (edit.add ?? []).map((fields, index) => ({
    ...stored,
    ...momentSchema.parse({ matchId, phone: team.recorder.phone, ...fields }),
    id: String(index),
  }));
  const changes = new Map(edit.change?.map(({ from, to }) => [from.id, to]));
  const removed = was.moments.filter(({ id }) => edit.remove?.some((moment) => moment.id === id));
  const kept = was.moments
    .filter((moment) => !removed.includes(moment))
    .map((from) => ({ from, to: { ...from, ...changes.get(from.id) } }));
  return {
    saves: [
      ...added.map((to): Save => ({ kind: "moment", to })),
      ...kept.filter(({ from }) => changes.has(from.id)).map((one): Save => ({ kind: "moment", ...one })),
    ],
    removals: removed.map((record) => ({ kind: "moment", record })),
    moments: [...kept.map(({ to }) => to), ...added],
  };
}

/** Saves a correction of the log. After Full time the result and the rows follow in the same save. */
export async function editLog(team: OpenTeam, matchId: string, edit: LogEdit): Promise<void> {
  const was = recorded(team, matchId);
  if (!was) return;
  const { saves, removals, moments } = momentWrites(team, was, edit);
  await team.editor.saveAll(
    [...saves, ...consequences(team, was, readLiveLog(was.match, moments))],
    removals,
  );
}

/** Settles a disagreement, by copying the log into the record or by leaving the record as it is. */
export async function settleLog(team: OpenTeam, matchId: string, winner: "log" | "record"): Promise<void> {
  const was = recorded(team, matchId);
  const disagreement = was && disagreementOf(was.log, was.match, was.rows);
  if (!disagreement) return;
  const taken = winner === "log" ? disagreement : { result: null, rows: [] };
  await team.editor.saveAll([
    ...savesOf(was, taken),
    confirmation(team, was.log, { ...was.match, ...taken.result }),
  ]);
}
