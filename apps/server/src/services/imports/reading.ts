import { type Kind, planAt, type RecordOf, toWallTime } from "@ysr/rules";
import type { TeamRecords } from "@ysr/rules/import";
import { type Choices, type FileFault, fileFaults, type ImportPreview } from "@ysr/rules/import/contract";
import pLimit from "p-limit";
import { inGroups } from "../../database/record-writes";
import { idsInPages, listRecords } from "../../database/records";
import type { Db } from "../../database/tables";
import { Refusal, teamNotFound } from "../../errors";
import type { Parts } from "../../parts";
import { entitlementOf } from "../teams/read";

/** The reader is sent this as a line of JSON, and then the file. */
export interface ReaderJob {
  team: TeamRecords;
  choices: Choices;
  withRecords: boolean;
}

type Verdict = Pick<ImportPreview, "questions" | "pastLimits">;

/** Its first line of JSON. After a verdict comes the preview or, with `withRecords`, a line for each record. */
export type ReaderAnswer = Verdict | { fault: FileFault; row: number | undefined };

const deadlineMs = 20_000;

/** A reader may take 512 MB. With two, one slow file does not hold up everyone else's. */
const inReadingTurn = pLimit(2);

async function listAll<K extends Kind>(db: Db, kind: K, teamId: string): Promise<RecordOf<K>[]> {
  const records: RecordOf<K>[] = [];
  for await (const id of idsInPages(db, kind, { teamId }, { pageSize: 500 }))
    records.push(...(await listRecords(db, kind, { id })));
  return records;
}

async function readTeam(parts: Parts, teamId: string): Promise<TeamRecords> {
  const { db } = parts;
  const team = await db
    .selectFrom("teams")
    .selectAll()
    .where("id", "=", teamId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!team) throw teamNotFound();
  const { name, timeZone, seasonStartMonth } = team;
  const matches = await listAll(db, "match", teamId);
  const lineUps: TeamRecords["lineUps"] = [];
  for (const fixtures of inGroups(matches.filter(({ goalsFor }) => goalsFor === null)))
    lineUps.push(...(await listRecords(db, "stat", { matchId: fixtures.map(({ id }) => id) })));
  return {
    name,
    timeZone,
    seasonStartMonth,
    thisYear: Number(toWallTime(parts.clock(), timeZone).day.slice(0, 4)),
    plan: planAt(entitlementOf(parts, team), parts.clock()),
    matches,
    lineUps,
    players: await listAll(db, "player", teamId),
    venues: await listAll(db, "venue", teamId),
    playersWithHistory: [
      ...(await listAll(db, "clubHistory", teamId)),
      ...(await listAll(db, "trainingCentre", teamId)),
    ].map(({ playerId }) => playerId),
  };
}

function refusalOf(fault: FileFault, row?: number): Refusal {
  const status = fault === "file_too_long" || fault === "file_too_heavy" ? 413 : 400;
  const message = row ? `${fileFaults[fault]}, in row ${row}` : fileFaults[fault];
  return new Refusal(status, { error: { code: fault, message, ...(row && { row }) } });
}

/** The lines stay JSON, since parsing them all at once would stall the server. */
type Read = Promise<Verdict & { lines: string[] }>;

async function runReader(job: ReaderJob, file: Blob): Read {
  // The reader lies beside this file, in the source and in the packed server alike.
  const reader = Bun.spawn(
    [process.execPath, "--no-install", "--no-orphans", Bun.resolveSync("./reader", import.meta.dir)],
    {
      stdin: await new Blob([JSON.stringify(job), "\n", file]).bytes(),
      stderr: "pipe",
      // None of the server's secrets.
      env: { TZ: job.team.timeZone },
      timeout: deadlineMs,
      killSignal: "SIGKILL",
    },
  );
  const [output, complaint, exitCode] = await Promise.all([
    new Response(reader.stdout).text(),
    new Response(reader.stderr).text(),
    reader.exited,
  ]);
  if (reader.signalCode === "SIGKILL") throw refusalOf("file_too_heavy");
  if (exitCode !== 0) throw new Error(`The file reader failed: ${complaint.slice(-2000)}`);
  const [first = "", ...lines] = output.split("\n");
  const answer: ReaderAnswer = JSON.parse(first);
  if ("fault" in answer) throw refusalOf(answer.fault, answer.row);
  return { ...answer, lines };
}

/** Reads a file against the team's records as they are when its turn comes. */
export function readFile(parts: Parts, teamId: string, file: Blob, job: Omit<ReaderJob, "team">): Read {
  return inReadingTurn(async () => runReader({ ...job, team: await readTeam(parts, teamId) }, file));
}
