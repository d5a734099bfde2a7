import { type Cell, plainOf, saysNothing } from "./cells";
import type { Note } from "./contract";

export interface ReadTime {
  time: string | null;
  note?: Note;
}

const clock =
  /^(?<before>午前|午後|am|pm)? ?(?<hour>\d{1,2})(?:[:.h時]?(?<minute>\d\d)分?(?::\d\d(?:\.\d+)?)?|時(?<short>\d)分|\.(?<tens>[1-5])|時(?<half>半)?|h)? ?(?<after>[ap])?(?:\.?m\.?)?$/;

// Children do not play before this hour, so "1:30" is in the afternoon. "01:30" is taken at its word.
const earliestHour = 7;

export function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

export function readTime(cell: Cell | undefined): ReadTime {
  if (typeof cell === "object") return { time: cell.time };
  const plain = plainOf(cell);
  if (saysNothing(plain) || /^(?:all day|終日)$/.test(plain)) return { time: null };
  // A time cell that has lost its format is a fraction of a day.
  if (/^0\.\d+$/.test(plain)) return { time: clockTime(Math.round(Number(plain) * 1440) % 1440) };

  const [start = ""] = plain.replace(/k\.?o\.?|kick ?-?off|キックオフ|開始/, "").split(/[-~〜]| to /);
  const found = clock.exec(start.trim().replace(/^(?:noon|正午)$/, "12:00"))?.groups;
  const hour = Number(found?.hour);
  const minute = found?.half ? 30 : Number(found?.minute ?? found?.short ?? `${found?.tens ?? 0}0`);
  if (!found || hour > 23 || minute > 59) return { time: null, note: "timeUnreadable" };

  const half = found.before ?? found.after;
  const at = (hours: number): string => clockTime(hours * 60 + minute);
  if (half && hour <= 12) return { time: at((hour % 12) + (/^p|午後/.test(half) ? 12 : 0)) };
  if (hour < earliestHour && !found.hour?.startsWith("0")) return { time: at(hour + 12), note: "afternoon" };
  return { time: at(hour) };
}
