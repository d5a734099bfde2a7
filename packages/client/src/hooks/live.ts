import { type LiveLog, type Match, type Moment, readLiveLog } from "@ysr/rules";
import { useRecordsUnder } from "./records";

const logs = new WeakMap<Match, { moments: readonly Moment[]; log: LiveLog }>();

/** Read once for all screens, until the match or one of its moments changes. */
export function liveLogOf(match: Match, moments: readonly Moment[]): LiveLog {
  const known = logs.get(match);
  if (known?.moments === moments) return known.log;
  const log = readLiveLog(match, moments);
  logs.set(match, { moments, log });
  return log;
}

/** Moments are read after the app has opened: until `useTable("moment").loaded`, the log may be incomplete. */
export function useLiveLog(match: Match): LiveLog {
  return liveLogOf(match, useRecordsUnder("moment", match.id));
}
