import { type Kind, kinds, type LoggedMatch, type Match, matchLogger, type RecordOf } from "@ysr/rules";
import { useEffect } from "react";
import type { TableView } from "../copy/table";
import type { OpenTeam } from "../sync/open-team";
import { keys } from "./keys";
import { useOpenTeam } from "./session";
import { useLocal, useTeam } from "./team";

/** Draws again when any record of the kind changes. */
export function useTable<K extends Kind>(kind: K): TableView<K> {
  return useLocal((teamId) => keys.table(teamId, kind));
}

/** Null when there is no such record, or no longer. */
export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): RecordOf<K> | null {
  return useLocal(
    (teamId) => keys.table(teamId, kind),
    (table: TableView<K>) => (id ? table.get(id) : undefined) ?? null,
  );
}

/** What is on screen is read from the store ahead of the team's other years. */
function useReadAhead(matchIds: readonly string[]): void {
  const { copy } = useOpenTeam();
  const ids = matchIds.join();
  useEffect(() => {
    // A store that fails is reported by the reading of the rest.
    for (const id of ids.split(",")) if (id) copy.readUnder(id).catch(() => {});
  }, [copy, ids]);
}

/** Whether the moments and stats rows of these matches are there to show and to edit. */
export function useHasLoadedUnder(matchIds: readonly string[]): boolean {
  useReadAhead(matchIds);
  // Rows are read after moments.
  return useLocal(
    (teamId) => keys.table(teamId, "stat"),
    (table: TableView<"stat">) => matchIds.every(table.isWholeUnder),
  );
}

/** The records under a match or a player, in no set order. Of a late kind, none until it has them all. */
export function useRecordsUnder<K extends Kind>(kind: K, parentId: string): readonly RecordOf<K>[] {
  useReadAhead(kinds[kind].loadsLate ? [parentId] : []);
  return useLocal(
    (teamId) => keys.table(teamId, kind),
    (table: TableView<K>) => table.under(parentId),
  );
}

interface LogCache {
  calendar: string;
  logger: (matches: readonly Match[]) => LoggedMatch[];
  matches: readonly Match[];
  log: readonly LoggedMatch[];
}

const logs = new WeakMap<OpenTeam, LogCache>();

function logOf(
  team: OpenTeam,
  matches: readonly Match[],
  timeZone: string,
  seasonStartMonth: number,
): LogCache {
  const calendar = `${timeZone} ${seasonStartMonth}`;
  const cached = logs.get(team);
  if (cached?.calendar === calendar && cached.matches === matches) return cached;
  const logger = cached?.calendar === calendar ? cached.logger : matchLogger({ timeZone, seasonStartMonth });
  const fresh = { calendar, logger, matches, log: logger(matches) };
  logs.set(team, fresh);
  return fresh;
}

/** Every match with its day, season and result, newest first. Worked out once for all screens. */
export function useMatchLog(): readonly LoggedMatch[] {
  const { timeZone, seasonStartMonth } = useTeam();
  return logOf(useOpenTeam(), useTable("match").all(), timeZone, seasonStartMonth).log;
}
