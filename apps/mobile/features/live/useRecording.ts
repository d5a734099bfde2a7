import { useOpenTeam } from "@ysr/client";
import {
  goalJoinedBy,
  kickRepeatedBy,
  type LiveLog,
  type LivePhase,
  type LoggedMatch,
  type Match,
  type Moment,
  type MomentFields,
  nextKicker,
  placesOnPitch,
  type Side,
} from "@ysr/rules";
import { useEffect, useState } from "react";
import { useBench } from "./useBench";
import { type Child, type Squad, useSquad } from "./useSquad";
import { type Tap, useTaps } from "./useTaps";

// After this a tap on a child begins a substitution again. The goal can still be named on the timeline.
const NAMING_MS = 30_000;
const HOUR_MS = 3_600_000;

/** What the screen is waiting for. Any other tap drops it, and what is stored stands. */
export type Prompt =
  | { for: "nothing"; redo?: () => void }
  | { for: "partner"; chosen: readonly string[] }
  | { for: "scorer"; goalId: string }
  | { for: "assist"; goalId: string; scorerId: string }
  | {
      for: "sameGoal" | "sameKick";
      tapId: string;
      apart: Partial<MomentFields>;
      next: [same: Prompt, apart: Prompt];
    };

const nothing: Prompt = { for: "nothing" };
const fromKickOff = { period: 1, minute: 0 };

export interface Recording {
  match: Match;
  log: LiveLog;
  /** The log's, except that a shoot-out begins before its first kick. */
  phase: LivePhase;
  squad: Squad;
  /** Fewest minutes today first. */
  everyone: readonly Child[];
  onPitch: readonly string[];
  prompt: Prompt;
  chosen: readonly string[];
  last: Moment | undefined;
  kicker: Side;
  tapChild: (playerId: string) => void;
  pick: (starters: readonly string[]) => void;
  start: () => void;
  end: () => void;
  togglePause: () => void;
  goal: (side: Side) => void;
  ownGoal: () => void;
  answer: (isSame: boolean) => void;
  note: (type: "block" | "highlight") => void;
  /** Takes the chosen children off, or brings them on, with no partner. */
  move: () => void;
  /** Null goes back to the break. */
  openShootOut: (first: Side | null) => void;
  kick: (scored: boolean) => void;
  undo: () => void;
  dismiss: () => void;
}

/** What each tap on the live screen means, and the moment that it stores. */
export function useRecording(entry: LoggedMatch): Recording {
  const { match } = entry;
  const { recorder } = useOpenTeam();
  const taps = useTaps(match);
  const squad = useSquad(entry);
  const [prompt, setPrompt] = useState<Prompt>(nothing);
  const [firstKicker, setFirstKicker] = useState<Side | null>(null);
  useEffect(() => {
    if (prompt.for !== "scorer" && prompt.for !== "assist") return undefined;
    const timer = setTimeout(() => setPrompt(nothing), NAMING_MS);
    return () => clearTimeout(timer);
  }, [prompt]);

  const { log, last } = taps;
  const phase = log.phase === "break" && firstKicker ? "shootOut" : log.phase;
  const isSuggested = phase === "before" && log.changes.length === 0;
  const onPitch = isSuggested ? squad.suggested : placesOnPitch(log);
  const chosen = prompt.for === "partner" ? prompt.chosen : [];
  const { order: everyone, exchange } = useBench(squad, log, chosen.length > 0);
  const kicker = log.kicks.length === 0 && firstKicker ? firstKicker : nextKicker(log.kicks);

  function add(tap: Tap): string {
    setPrompt(nothing);
    return taps.add(tap);
  }

  function choose(ids: readonly string[]): void {
    setPrompt(ids.length > 0 ? { for: "partner", chosen: ids } : nothing);
  }

  /** It is dated earlier, so that a line-up which someone picked on another phone overrules it. */
  function acceptSuggestion(): void {
    if (!isSuggested || onPitch.length === 0) return;
    const at = new Date(recorder.now() - HOUR_MS).toISOString();
    add({ type: "change", onIds: [...onPitch], at, ...fromKickOff });
  }

  /** A line-up, or a change in a break, names its minute and so stays right when the kick-off is corrected. */
  function minuteOfChange(): Partial<MomentFields> {
    if (phase === "before" || log.changes.length === 0) return fromKickOff;
    if (phase !== "break" || !log.next) return {};
    return { period: log.next.period, extraTime: log.next.extraTime, minute: 0 };
  }

  function changeOver(ids: readonly string[]): void {
    acceptSuggestion();
    const offIds = ids.filter((id) => onPitch.includes(id));
    add({ type: "change", offIds, onIds: ids.filter((id) => !offIds.includes(id)), ...minuteOfChange() });
  }

  function tapChild(id: string): void {
    const [first, ...others] = chosen;
    if (phase === "before") changeOver([id]);
    else if (prompt.for === "scorer") {
      taps.amend(prompt.goalId, { playerId: id });
      setPrompt({ for: "assist", goalId: prompt.goalId, scorerId: id });
    } else if (prompt.for === "assist") {
      if (id !== prompt.scorerId) taps.amend(prompt.goalId, { assistId: id });
      setPrompt(nothing);
    } else if (chosen.includes(id)) choose(chosen.filter((other) => other !== id));
    else if (phase === "shootOut") choose([id]);
    else if (!first || onPitch.includes(first) === onPitch.includes(id)) choose([...chosen, id]);
    else {
      changeOver([first, id]);
      exchange(first, id);
      choose(others);
    }
  }

  function goal(side: Side): void {
    const ofSide = log.goals.filter((one) => one.side === side);
    const joined = goalJoinedBy(ofSide, recorder.phone, recorder.now());
    const goalId = add({ type: "goal", side });
    const naming: Prompt = side === "for" && squad.children.length > 0 ? { for: "scorer", goalId } : nothing;
    if (!joined) return setPrompt(naming);
    const ifSame = joined.playerId || joined.ownGoal ? nothing : naming;
    setPrompt({ for: "sameGoal", tapId: goalId, apart: { separate: true }, next: [ifSame, naming] });
  }

  function kick(scored: boolean): void {
    const turn = { side: kicker, place: log.kicks.filter(({ side }) => side === kicker).length + 1 };
    const repeated = kickRepeatedBy(log.kicks, recorder.phone, recorder.now());
    const { side, place } = repeated ?? turn;
    const tapId = add({ type: "kick", side, place, scored, playerId: chosen[0] ?? null });
    if (repeated) setPrompt({ for: "sameKick", tapId, apart: turn, next: [nothing, nothing] });
  }

  return {
    match,
    log,
    phase,
    squad,
    everyone,
    onPitch,
    prompt,
    chosen,
    last,
    kicker,
    tapChild,
    goal,
    kick,
    pick: changeOver,
    move: () => changeOver(chosen),
    start() {
      acceptSuggestion();
      if (log.next) add({ type: "start", period: log.next.period, extraTime: log.next.extraTime });
    },
    end() {
      const period = log.periods.at(-1);
      if (period) add({ type: "end", period: period.period, extraTime: period.extraTime });
    },
    togglePause: () => add({ type: phase === "paused" ? "resume" : "pause" }),
    ownGoal() {
      if (prompt.for === "scorer") taps.amend(prompt.goalId, { ownGoal: true });
      setPrompt(nothing);
    },
    answer(isSame) {
      if (!("apart" in prompt)) return;
      if (!isSame) taps.amend(prompt.tapId, prompt.apart);
      setPrompt(prompt.next[isSame ? 0 : 1]);
    },
    note: (type) => add({ type, playerId: chosen[0] ?? null }),
    openShootOut(first) {
      setFirstKicker(first);
      setPrompt(nothing);
    },
    undo() {
      if (!last) return;
      const putBack = taps.remove(last);
      function redo(): void {
        putBack();
        setPrompt(nothing);
      }
      setPrompt({ for: "nothing", redo });
    },
    dismiss: () => setPrompt(nothing),
  };
}
