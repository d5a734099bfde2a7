import { momentSchema, readLiveLog } from "../src";
import { match } from "./support";

export const game = (fields = {}) => ({ ...match(fields), id: "00000000-0000-4000-8000-000000000999" });
export const players = Array.from(
  { length: 12 },
  (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
);
const kickOff = Date.UTC(2026, 4, 9, 1);
export const after = (minutes, seconds = 0) => kickOff + 1000 * (60 * minutes + seconds);

let made = 0;

/** `at` is null for an entry made afterwards. */
export function tap(type, at, fields = {}) {
  const id = `moment-${String((made += 1)).padStart(9, "0")}`;
  const input = {
    matchId: game().id,
    phone: "coach",
    type,
    at: at === null ? null : new Date(at).toISOString(),
    ...fields,
  };
  return { ...momentSchema.parse(input), id, createdAt: "2026-05-09T00:00:00.000Z" };
}

export const goal = (at, fields = {}) => tap("goal", at, { side: "for", ...fields });
export const change = (at, onIds, offIds = []) => tap("change", at, { onIds, offIds });

/** Two halves of 20 minutes, each with 2 added, and a break of 8. */
export const halves = () => [
  tap("start", after(0), { period: 1 }),
  tap("end", after(22), { period: 1 }),
  tap("start", after(30), { period: 2 }),
  tap("end", after(52), { period: 2 }),
];

export const logOf = (moments, fields = {}) => readLiveLog(game(fields), moments);
