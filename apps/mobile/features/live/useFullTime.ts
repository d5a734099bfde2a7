import { liveLogOf, type Save, useEditor, useOpenTeam, usePlan, useRecordsUnder } from "@ysr/client";
import {
  type LiveLog,
  type Match,
  momentSchema,
  readLiveLog,
  resultOfLog,
  type RowChange,
  rowsOfLog,
  settlementKey,
  shorterPeriodMinutes,
} from "@ysr/rules";
import { rowsCutBy } from "../match-form/losses";

export interface FullTimeChoices {
  shortens: boolean;
  /** False leaves a practice without a result. */
  recordsResult: boolean;
}

export interface FullTime {
  log: LiveLog;
  /** The match with the log's result, whether or not that is recorded. */
  played: Match;
  rows: RowChange[];
  /** The period length to offer, where one ended early. */
  shorter: number | null;
  save: () => Promise<void>;
}

/** What Full time would store, and the one save that stores it. */
export function useFullTime(match: Match, { shortens, recordsResult }: FullTimeChoices): FullTime {
  const editor = useEditor();
  const { recorder } = useOpenTeam();
  const isPaid = usePlan() === "family";
  const moments = useRecordsUnder("moment", match.id);
  const stored = useRecordsUnder("stat", match.id);

  const offered = shorterPeriodMinutes(liveLogOf(match, moments), match);
  const shortened = { ...match, periodMinutes: offered ?? match.periodMinutes };
  // Minutes that were entered on the family plan cannot be cut without it.
  const shorter = isPaid || rowsCutBy(stored, match, shortened).length === 0 ? offered : null;
  const timed = shortens && shorter ? shortened : match;
  const log = readLiveLog(timed, moments);
  const played = { ...timed, ...resultOfLog(log, timed) };
  const to = recordsResult ? played : timed;
  const rows = isPaid ? rowsOfLog(log, to, stored) : [];

  function save(): Promise<void> {
    const cuts = rowsCutBy(stored, match, to).map(({ playerId, periods }) => ({ playerId, periods }));
    const confirmation = momentSchema.parse({
      matchId: match.id,
      type: "fullTime",
      phone: recorder.phone,
      at: new Date(recorder.now()).toISOString(),
      settled: settlementKey(log, to),
    });
    return editor.saveAll([
      { kind: "match", from: match, to, confirmedCuts: cuts.length > 0 ? cuts : undefined },
      ...rows.map((row): Save => ({ kind: "stat", ...row })),
      { kind: "moment", to: confirmation },
    ]);
  }
  return { log, played, rows, shorter, save };
}
