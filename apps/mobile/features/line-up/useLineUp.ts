import { type OpenTeam, type Save, unsentVersion, useOpenTeam, useRecordsUnder } from "@ysr/client";
import {
  blankStat,
  changedFields,
  type FieldName,
  fitPeriods,
  lastEnteredPeriod,
  losesEntries,
  type Match,
  type Period,
  pickFields,
  type Player,
  type Problem,
  problemsByField,
  sameValue,
  type Stat,
  type StatFields,
  statSchemaFor,
} from "@ysr/rules";
import { useEffect, useMemo, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { keepDraft, readDraft } from "../common/drafts";
import { type Overtaken, overtakenIn } from "./overtaken";

interface Edit {
  /** The record that the changes were typed over; none for a new row. */
  from: Stat | undefined;
  changes: Partial<StatFields>;
}

/** By player. */
export type Edits = Partial<Record<string, Edit>>;

export type Problems = Partial<Record<string, Problem>>;

export interface LineUp {
  match: Match;
  /** Each part of the editor subscribes to its own piece, so a tap redraws one row. */
  edits: StoreApi<Edits>;
  /** The rows that are unfolded, by player. */
  opened: StoreApi<Partial<Record<string, boolean>>>;
  rowOf: (playerId: string, edits?: Edits) => StatFields;
  rowsOf: (players: readonly Player[], edits?: Edits) => StatFields[];
  overtaken: (playerId: string, edits: Edits) => Overtaken | undefined;
  /** The period that was last changed on this device or, if that was in another match, the last with entries. */
  lastWorkedOn: (players: readonly Player[]) => number;
  problemsOf: (row: StatFields) => Problems;
  /** Saving the row would drop minutes that were entered before the match was made shorter. */
  isCut: (playerId: string) => boolean;
  update: (rows: readonly StatFields[]) => void;
  /** For the rows that were edited, and those that the server refused. */
  saves: (isRefused: (row: Stat) => boolean) => Save<"stat">[];
  /** Drops the unsaved entries for a player. */
  forget: (playerId: string) => void;
  clear: () => void;
}

export interface PeriodProps {
  lineUp: LineUp;
  players: readonly Player[];
  index: number;
}

interface WorkedOn {
  matchId: string;
  index: number;
}

const WORKED_ON = "period-worked-on";

/** Lets the periods that the user left alone follow `saved`, on both sides of an edit. */
function followPeriods({ from, changes }: Edit & { from: Stat }, saved: Stat): Edit {
  const typed = changes.periods;
  if (!typed) return { from, changes };
  const follow = (period: Period, index: number): Period =>
    (sameValue(typed[index], from.periods[index]) && saved.periods[index]) || period;
  return {
    from: { ...from, periods: from.periods.map(follow) },
    changes: { ...changes, periods: typed.map(follow) },
  };
}

function lineUpOf(
  match: Match,
  saved: readonly Stat[],
  { edits, opened }: Pick<LineUp, "edits" | "opened">,
  team: OpenTeam,
): LineUp {
  const schema = statSchemaFor(match);
  const records = new Map(saved.map((stat) => [stat.playerId, stat]));
  const fitted = (stat: Stat): Stat => ({ ...stat, periods: fitPeriods(stat.periods, match) });
  const startOf = (playerId: string, from: Stat | undefined): StatFields =>
    from ? fitted(from) : blankStat(match, playerId);

  /** Untouched fields follow what others save. Touched ones keep what they were typed over, so a clash is noticed. */
  function editOf(playerId: string, all: Edits): Edit {
    const edit = all[playerId];
    const record = records.get(playerId);
    if (!edit || !record) return edit ?? { from: record, changes: {} };
    const touched = Object.keys(edit.changes) as FieldName<"stat">[];
    const typedOver = pickFields<"stat">(startOf(playerId, edit.from), touched);
    const from = { ...record, ...typedOver, updatedAt: edit.from?.updatedAt ?? unsentVersion };
    return followPeriods({ ...edit, from }, fitted(record));
  }

  function isCut(playerId: string): boolean {
    const { from, changes } = editOf(playerId, edits.getState());
    return losesEntries(changes.periods ?? from?.periods ?? [], match);
  }

  function rowOf(playerId: string, all = edits.getState()): StatFields {
    const { from, changes } = editOf(playerId, all);
    const start = startOf(playerId, from);
    // The match's format may have changed since these periods were typed.
    const periods = start.periods.map((period, index) => changes.periods?.[index] ?? period);
    return { ...start, ...changes, periods };
  }

  function rowsOf(players: readonly Player[], all = edits.getState()): StatFields[] {
    return players.map(({ id }) => rowOf(id, all));
  }

  function overtaken(playerId: string, all: Edits): Overtaken | undefined {
    const record = records.get(playerId);
    if (!record || !all[playerId]) return undefined;
    return overtakenIn(startOf(playerId, editOf(playerId, all).from), rowOf(playerId, all), fitted(record));
  }

  function lastWorkedOn(players: readonly Player[]): number {
    const kept = readDraft<WorkedOn>(team.drafts, WORKED_ON)?.typed;
    return kept?.matchId === match.id ? kept.index : lastEnteredPeriod(rowsOf(players));
  }

  function notePeriod({ playerId, periods }: StatFields): void {
    const index = rowOf(playerId).periods.findIndex((period, at) => !sameValue(period, periods[at]));
    if (index >= 0) keepDraft(team, WORKED_ON, { matchId: match.id, index } satisfies WorkedOn);
  }

  function update(rows: readonly StatFields[]): void {
    if (rows[0]) notePeriod(rows[0]);
    const next = { ...edits.getState() };
    for (const row of rows) {
      const { from } = editOf(row.playerId, next);
      const changed = changedFields("stat", startOf(row.playerId, from), row);
      if (changed.length > 0) next[row.playerId] = { from, changes: pickFields<"stat">(row, changed) };
      else delete next[row.playerId];
    }
    edits.setState(next, true);
  }

  function problemsOf(row: StatFields): Problems {
    const { error } = schema.safeParse(row);
    return error ? problemsByField(error) : {};
  }

  function saves(isRefused: (row: Stat) => boolean): Save<"stat">[] {
    const all = edits.getState();
    const playerIds = new Set([...Object.keys(all), ...saved.filter(isRefused).map((row) => row.playerId)]);
    return [...playerIds].map((playerId) => {
      const { from } = editOf(playerId, all);
      return { kind: "stat", from: from && fitted(from), to: rowOf(playerId), isReviewed: true };
    });
  }

  function forget(playerId: string): void {
    const { [playerId]: _, ...others } = edits.getState();
    edits.setState(others, true);
  }

  return {
    match,
    edits,
    opened,
    rowOf,
    rowsOf,
    overtaken,
    lastWorkedOn,
    problemsOf,
    isCut,
    update,
    saves,
    forget,
    clear: () => edits.setState({}, true),
  };
}

/** A match's rows with the user's unsaved entries over them. The entries survive a restart. */
export function useLineUp(match: Match): LineUp {
  const team = useOpenTeam();
  const saved = useRecordsUnder("stat", match.id);
  const draftName = `stats/${match.id}`;
  const [edits] = useState(() =>
    createStore<Edits>(() => readDraft<Edits>(team.drafts, draftName)?.typed ?? {}),
  );
  const [opened] = useState<LineUp["opened"]>(() => createStore(() => ({})));

  useEffect(
    () =>
      edits.subscribe((all) =>
        keepDraft(team, draftName, Object.keys(all).length > 0 ? all : undefined, { match }),
      ),
    [team, draftName, edits, match],
  );

  return useMemo(() => lineUpOf(match, saved, { edits, opened }, team), [match, saved, edits, opened, team]);
}
