import { substitute } from "@ysr/rules";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import type { PeriodProps } from "./useLineUp";
import { namesOf } from "./words";

/** Asks before a removal, and before other moves are dropped. Resolves to whether the change was made. */
export async function applySubstitution(
  { lineUp, players, index }: PeriodProps,
  change: Parameters<typeof substitute>[2],
): Promise<boolean> {
  const substituted = (): ReturnType<typeof substitute> => substitute(lineUp.rowsOf(players), index, change);
  const dropped = substituted().dropped.map(({ playerId, minute, comesOn }) =>
    t(comesOn ? "lineUp.comesOn" : "lineUp.goesOff", { name: namesOf(players, [playerId]), minute }),
  );
  const removed = change.to ? undefined : change.from;
  const question = {
    title: removed ? t("lineUp.removeTitle", { minute: removed.minute }) : t("lineUp.dropTitle"),
    ...(dropped.length > 0 && { message: [t("lineUp.dropMessage"), ...dropped].join("\n") }),
    confirmLabel: t(removed ? "lineUp.confirmRemove" : "lineUp.replace"),
    destructive: true,
  };
  if ((removed || dropped.length > 0) && !(await confirm(question))) return false;
  lineUp.update(substituted().rows);
  return true;
}
