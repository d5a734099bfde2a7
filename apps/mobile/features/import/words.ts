import { ApiError } from "@ysr/client";
import { type ImportPreview, importLimits, type ImportSummary } from "@ysr/rules/import/contract";
import { t } from "@/locales";
import { importTexts as en } from "@/locales/en/import";
import { errorMessage } from "../common/errors";

type Fault = keyof typeof en.faults;
type Counts = Record<"match" | "filled" | "player", number>;

export function faultMessage(fault: Fault, row: number | null = null): string {
  return t(`import.faults.${fault}`, { ...importLimits, megabytes: importLimits.bytes / 1024 ** 2, row });
}

export function importError(error: unknown): string {
  const isOwn = error instanceof ApiError && Object.hasOwn(en.faults, error.code);
  return isOwn ? faultMessage(error.code as Fault, error.row) : errorMessage(error);
}

/** Reading the same file again would end the same way. */
export function isFaultOfFile(error: unknown): boolean {
  return error instanceof ApiError && /^(?:file_|too_large)/.test(error.code);
}

export function answerName(value: string): string {
  return Object.hasOwn(en.answers, value) ? t(`import.answers.${value as keyof typeof en.answers}`) : value;
}

/** "120 matches, 14 players", or "" for nothing. */
function countsText(counts: Counts): string {
  return (["match", "filled", "player"] as const)
    .filter((what) => counts[what] > 0)
    .map((what) => t(`import.counted.${what}`, { count: counts[what] }))
    .join(t("import.separator"));
}

export function whatWasSaved({ added, filled }: ImportSummary): string {
  return countsText({ match: added.match ?? 0, filled, player: added.player ?? 0 });
}

export function whatWillBeSaved({ matches, players }: ImportPreview): string {
  return countsText({
    match: matches.filter(({ fate }) => fate === "added").length,
    filled: matches.filter(({ fate }) => fate === "filled").length,
    player: players.filter(({ fate }) => fate === "added").length,
  });
}

export function progressText({ state, percent }: ImportSummary): string {
  return t("import.percent", { doing: t(state === "undoing" ? "import.undoing" : "import.saving"), percent });
}
