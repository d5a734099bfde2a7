// A player's time in one period as text: "start to 12, 15 to end". A spreadsheet would read "5-12" as a date.
import { didNotPlay } from "../football/playing-time";
import type { Period } from "../records/stat";
import { type Language, languages, valueOfWord, wordFor } from "./tables";

export function spellsText(period: Period, language: Language): string {
  if (period.start === "none") return "";
  const first = { onMin: period.start === "sub" ? period.onMin : null, offMin: period.offMin };
  return [first, ...period.returns]
    .map(({ onMin, offMin }) =>
      [onMin ?? wordFor("start", language), offMin ?? wordFor("end", language)].join(wordFor("to", language)),
    )
    .join(", ");
}

const between = new RegExp(languages.map((language) => wordFor("to", language)).join("|"));

function minuteOf(text: string, edge: "start" | "end"): number | null {
  if (valueOfWord(text) === edge) return null;
  return /^\d+$/.test(text) ? Number(text) : Number.NaN;
}

/** The inverse of `spellsText`. What it cannot read becomes NaN, which the stats row's schema refuses. */
export function readSpells(text: string): object {
  if (text === "") return didNotPlay;
  const [first, ...returns] = text.split(",").map((spell) => {
    const [on = "", off = ""] = spell.trim().split(between);
    return { onMin: minuteOf(on, "start"), offMin: minuteOf(off, "end") };
  });
  return {
    ...first,
    start: first?.onMin === null ? "starter" : "sub",
    end: first?.offMin === null ? "full" : "off",
    returns,
  };
}
