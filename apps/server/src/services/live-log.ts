import { minutesPlayed, readLiveLog, type Score, type Side, videoSpotOf } from "@ysr/rules";
import { listRecords } from "../database/records";
import { type Db, inSnapshot } from "../database/tables";
import { requireRecord } from "./records/write";

interface LogAnswer {
  regulation: Score;
  extraTime: Score | null;
  goals: {
    side: Side;
    minute: number | null;
    added: number;
    ownGoal: boolean;
    playerId: string | null;
    assistId: string | null;
    videoUrl: string | null;
  }[];
  players: { playerId: string; goals: number; assists: number; blocks: number; minutes: number }[];
}

export function readLog(db: Db, teamId: string, matchId: string): Promise<LogAnswer> {
  return inSnapshot(db, async (snapshot) => {
    const match = await requireRecord(snapshot, "match", teamId, matchId);
    const videos = await listRecords(snapshot, "video", { matchId });
    const { regulation, extraTime, goals, rows } = readLiveLog(
      match,
      await listRecords(snapshot, "moment", { matchId }),
    );
    return {
      regulation,
      extraTime,
      goals: goals.map(({ side, time, ownGoal, playerId, assistId, taps }) => ({
        side,
        minute: time?.minute ?? null,
        added: time?.added ?? 0,
        ownGoal,
        playerId,
        assistId,
        videoUrl: videoSpotOf(taps, time, videos)?.url ?? null,
      })),
      players: rows.map(({ matchId: _matchId, periods, ...counts }) => ({
        ...counts,
        minutes: minutesPlayed(periods, match),
      })),
    };
  });
}
