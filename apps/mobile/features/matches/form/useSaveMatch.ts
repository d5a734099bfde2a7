import { useEditor, usePlan, useRecordsUnder, useTable } from "@ysr/client";
import type { Match, MatchFields } from "@ysr/rules";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { showWorded } from "../../common/errors";
import { cutInWords, lossesOf, rowsCutBy } from "./losses";
import type { MatchForm } from "./values";

function confirmLosses(losses: readonly string[]): Promise<boolean> {
  return confirm({
    title: t("matches.losses.title"),
    message: losses.map((loss) => `• ${loss}`).join("\n"),
    confirmLabel: t("matches.losses.confirm"),
    cancelLabel: t("common.leave.stay"),
    destructive: true,
  });
}

/** Saves after asking about anything that would be lost. Resolves to the match's id, or null if not saved. */
export function useSaveMatch(
  form: MatchForm,
  from: Match | undefined,
): (to: MatchFields) => Promise<string | null> {
  const editor = useEditor();
  const plan = usePlan();
  const players = useTable("player");
  const rows = useRecordsUnder("stat", from?.id ?? "");

  return async (to) => {
    // A shortening that the server refused has cut nothing yet.
    const before = from && (editor.refusedSaves("match", from.id)[0]?.seen ?? from);
    const cut = before ? rowsCutBy(rows, before, to) : [];
    if (cut.length > 0 && plan === "free") {
      showWorded(form, "periodMinutes", t("matches.losses.readOnly"));
      return null;
    }
    const losses = [
      ...lossesOf(form.getValues(), from, to),
      ...(before ? cut.map((row) => cutInWords(row, players.get(row.playerId)?.name ?? "", before, to)) : []),
    ];
    if (losses.length > 0 && !(await confirmLosses(losses))) return null;
    const confirmedCuts =
      cut.length > 0 ? cut.map(({ playerId, periods }) => ({ playerId, periods })) : undefined;
    return editor.save({ kind: "match", from, to, confirmedCuts, isReviewed: true });
  };
}
