import {
  type LiveLog,
  liveStateOf,
  type LogEdit,
  type Match,
  mayBeInPlay,
  type Moment,
  readLiveLog,
} from "@ysr/rules";
import { useMemo } from "react";
import type { TableView } from "../copy/table";
import { editLog, settleLog } from "../queue/log-edit";
import { keys } from "./keys";
import { useHasLoadedUnder, useRecordsUnder, useTable } from "./records";
import { useOpenTeam } from "./session";
import { useLocal } from "./team";

const logs = new WeakMap<Match, { moments: readonly Moment[]; log: LiveLog }>();

/** Read once for all screens, until the match or one of its moments changes. */
export function liveLogOf(match: Match, moments: readonly Moment[]): LiveLog {
  const known = logs.get(match);
  if (known?.moments === moments) return known.log;
  const log = readLiveLog(match, moments);
  logs.set(match, { moments, log });
  return log;
}

/** Moments are read after the app has opened: until `useHasLoadedUnder`, the log may be empty. */
export function useLiveLog(match: Match): LiveLog {
  return liveLogOf(match, useRecordsUnder("moment", match.id));
}

/** The ids of the matches that are live. It reads only the logs of those begun and not finished, and a goal does not redraw the caller. */
export function useLiveMatchIds(now: number): readonly string[] {
  const matches = useTable("match").all();
  const unscored = useMemo(() => matches.filter(({ goalsFor }) => goalsFor === null), [matches]);
  const isLive = (match: Match, moments: readonly Moment[]): boolean =>
    mayBeInPlay(match, moments) && liveStateOf(liveLogOf(match, moments), now) === "live";
  const ids = useLocal(
    (teamId) => keys.table(teamId, "moment"),
    (table: TableView<"moment">) =>
      unscored.flatMap((match) => (isLive(match, table.under(match.id)) ? [match.id] : [])).join(),
  );
  return useMemo(() => ids.split(",").filter(Boolean), [ids]);
}

export interface LogEditor {
  /** False until the device has read the match's moments and rows, which a correction must see. */
  isReady: boolean;
  /** After Full time the result and the rows follow in the same save. */
  edit: (edit: LogEdit) => Promise<void>;
  /** Ends a disagreement between the log and the record, in favour of one of them. */
  settle: (winner: "log" | "record") => Promise<void>;
}

/** The one way to correct a match's log. */
export function useLogEditor(matchId: string): LogEditor {
  const team = useOpenTeam();
  const isReady = useHasLoadedUnder([matchId]);
  return {
    isReady,
    edit: (edit) => editLog(team, matchId, edit),
    settle: (winner) => settleLog(team, matchId, winner),
  };
}
