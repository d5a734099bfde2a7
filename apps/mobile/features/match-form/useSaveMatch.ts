import { useEditor, usePlan, useRecord, useRecordsUnder, useTable } from "@ysr/client";
import { changedFields, type Match, type MatchFields } from "@ysr/rules";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { afterSave, confirmLosses, lossesOf, minutesLost, rowsCutBy } from "./losses";
import type { MatchForm } from "./values";

/** Saves after asking about anything that would be lost. Resolves to the match's id, or null if not saved. */
export function useSaveMatch(
  form: MatchForm,
  from: Match | undefined,
): (to: MatchFields) => Promise<string | null> {
  const editor = useEditor();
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

  return async (typed) => {
    const refused = from && editor.refusedSaves("match", from.id)[0];
    const to = from && !refused ? typed : asShown(typed);
    const after = from && current ? afterSave(from, to, current) : to;
    // A shortening that the server refused has cut nothing yet.
    const before = refused?.seen ?? current ?? after;
    const cut = rowsCutBy(rows, before, after);
    if (cut.length > 0 && plan === "free") {
      showWorded(form, "periodMinutes", t("matches.losses.readOnly"));
      return null;
    }
    // A result that the user left alone is not sent, so it can drop nothing that was saved meanwhile.
    const sendsResult = from && changedFields("match", from, to).includes("goalsFor");
    const losses = [
      ...(sendsResult ? lossesOf(form.getValues(), current, after) : lossesOf(form.getValues(), from, to)),
      ...minutesLost(rows, (row) => players.get(row.playerId)?.name ?? "", before, after),
    ];
    if (losses.length > 0 && !(await confirmLosses(losses))) return null;
    const confirmedCuts =
      cut.length > 0 ? cut.map(({ playerId, periods }) => ({ playerId, periods })) : undefined;
    return editor.save({ kind: "match", from, to, confirmedCuts, isReviewed: true });
  };
}
