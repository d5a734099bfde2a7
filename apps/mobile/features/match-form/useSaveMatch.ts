import { planScoreSave, useOpenTeam, usePlan, useRecord, useRecordsUnder, useTable } from "@ysr/client";
import { changedFields, type EnteredScorers, type Match, type MatchFields, plannedPeriods } from "@ysr/rules";
import { t } from "@/locales";
import { newId } from "@/platform/ids";
import { showWorded } from "../common/errors";
import { afterSave, confirmLosses, goalsLost, lossesOf, minutesLost, rowsCutBy } from "./losses";
import { badMinuteIn } from "./reading";
import type { MatchForm } from "./values";

function minuteProblem(match: MatchFields, extraTime: boolean): string {
  const periods = plannedPeriods(match).filter((period) => period.extraTime === extraTime);
  const first = Math.min(...periods.map(({ offset }) => offset + 1));
  const last = Math.max(...periods.map(({ offset, length }) => offset + length));
  return t("matches.scorers.minuteInvalid", { first, last });
}

/** Saves after asking about anything that would be lost. Resolves to the match's id, or null if not saved. */
export function useSaveMatch(
  form: MatchForm,
  from: Match | undefined,
): (to: MatchFields) => Promise<string | null> {
  const team = useOpenTeam();
  const { editor } = team;
  const plan = usePlan();
  const players = useTable("player");
  const venues = useTable("venue");
  const current = useRecord("match", from?.id) ?? from;
  const rows = useRecordsUnder("stat", from?.id ?? "");

  /** The form cannot show a venue or a taker that was discarded, and the server refuses them. */
  function asShown({ venueId, kicks, ...fields }: MatchFields): MatchFields {
    return {
      ...fields,
      venueId: venues.get(venueId ?? "") ? venueId : null,
      kicks: kicks.map((kick) => (players.get(kick.playerId ?? "") ? kick : { ...kick, playerId: null })),
    };
  }

  /** A player who was deleted while the form was open has no row to take a goal. */
  function enteredScorers(): EnteredScorers | null {
    const entered = form.getValues("scorers");
    if (!entered) return null;
    const living = (id: string | null): string | null => (players.get(id ?? "") ? id : null);
    const goals = Object.entries(entered.goals).map(
      ([key, goal]) =>
        [key, { ...goal, playerId: living(goal.playerId), assistId: living(goal.assistId) }] as const,
    );
    return { ...entered, goals: Object.fromEntries(goals) };
  }

  function namesDeletedPlayer({ kicks }: MatchFields): boolean {
    const goals = Object.values(form.getValues("scorers")?.goals ?? {});
    const named = [
      ...goals.flatMap((goal) => [goal.playerId, goal.assistId]),
      ...kicks.map((kick) => kick.playerId),
    ];
    return named.some((id) => id && !players.get(id));
  }

  return async (typed) => {
    const refused = from && editor.refusedSaves("match", from.id)[0];
    const to = from && !refused ? { ...asShown(typed), venueId: typed.venueId } : asShown(typed);
    const after = from && current ? afterSave(from, to, current) : to;
    // A shortening that the server refused has cut nothing yet.
    const before = refused?.seen ?? current ?? after;
    const cut = rowsCutBy(rows, before, after);
    if (cut.length > 0 && plan === "free") {
      showWorded(form, "periodMinutes", t("matches.losses.readOnly"));
      return null;
    }
    const isPaid = plan === "family";
    const badMinute = isPaid && after.goalsFor !== null && badMinuteIn(form.getValues());
    if (badMinute) {
      showWorded(form, "scorers", minuteProblem(after, badMinute.extraTime));
      return null;
    }
    const confirmedCuts =
      cut.length > 0 ? cut.map(({ playerId, periods }) => ({ playerId, periods })) : undefined;
    const save = {
      kind: "match",
      id: from?.id ?? newId(),
      from,
      to,
      confirmedCuts,
      isReviewed: true,
    } as const;
    const entered = enteredScorers();
    const withScorers = isPaid ? await planScoreSave(team, save, after, entered) : null;

    // A result that the user left alone is not sent, so it can drop nothing that was saved meanwhile.
    const sendsResult = from && changedFields("match", from, to).includes("goalsFor");
    const nameOf = (playerId: string): string => players.get(playerId)?.name ?? "";
    const losses = [
      ...(sendsResult ? lossesOf(form.getValues(), current, after) : lossesOf(form.getValues(), from, to)),
      ...minutesLost(rows, (row) => nameOf(row.playerId), before, after),
      ...goalsLost(withScorers?.lost ?? [], nameOf),
      ...(entered && !isPaid ? [t("matches.losses.scorers")] : []),
      ...(namesDeletedPlayer(typed) ? [t("lineUp.deletedLoss")] : []),
    ];
    if (losses.length > 0 && !(await confirmLosses(losses))) return null;
    await (withScorers ? withScorers.run() : editor.save(save));
    return save.id;
  };
}
