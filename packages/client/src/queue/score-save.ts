import {
  type Credit,
  disagreementOf,
  type EnteredScorers,
  type Match,
  type MatchFields,
  readLiveLog,
  scoreAgrees,
  scorerChanges,
} from "@ysr/rules";
import type { OpenTeam } from "../sync/open-team";
import type { Save } from "./editor";
import { confirmation, momentWrites } from "./log-edit";

type MatchSave = Save<"match"> & { id: string };

interface ScoreSave {
  /** The goals that the save would drop, to ask about first. */
  lost: Credit[];
  run: () => Promise<void>;
}

/** A match that is about to be created, as it was before its score. */
function unplayed(teamId: string, { id, to }: MatchSave): Match {
  const unsent = { teamId, createdAt: "", updatedAt: "", createdBy: null, updatedBy: null };
  return { ...to, ...unsent, id, goalsFor: null, etFor: null };
}

/** Plans one save of a match with its scorers, on the family plan. `merged` is the match as the save will leave it. */
export async function planScoreSave(
  team: OpenTeam,
  save: MatchSave,
  merged: MatchFields,
  entered: EnteredScorers | null,
): Promise<ScoreSave> {
  const { copy } = team;
  const match = copy.table("match").view().get(save.id) ?? save.from ?? unplayed(team.id, save);
  const after = { ...match, ...merged };
  const keepsGoals = (["goalsFor", "etFor", "goalsAgainst", "etAgainst"] as const).every(
    (name) => match[name] === after[name],
  );
  if (save.from && (entered || !keepsGoals)) await team.loadUnder(save.id);
  const moments = copy.table("moment").view().under(match.id);
  const rows = copy.table("stat").view().under(match.id);
  const log = readLiveLog(match, moments);
  const changes = scorerChanges({ match, goals: log.goals, rows }, after, entered);
  const writes = momentWrites(team, { match, moments }, changes);

  // Naming a scorer must not reopen a difference that someone has settled, such as in typed minutes.
  const edited = readLiveLog(after, writes.moments);
  const staysSettled =
    writes.saves.length > 0 &&
    log.confirmations.length > 0 &&
    log.periods.length > 0 &&
    !disagreementOf(log, match, rows) &&
    (keepsGoals || scoreAgrees(edited, after));
  const saves = [
    save,
    ...writes.saves,
    ...changes.rows.map((row): Save => ({ kind: "stat", ...row })),
    ...(staysSettled ? [confirmation(team, edited, after)] : []),
  ];
  return { lost: changes.lost, run: () => team.editor.saveAll(saves, writes.removals) };
}
