import * as fc from "fast-check";
import { bringOn, didNotPlay, isOnAtEnd, takeOff } from "../src";

export const starter = { ...didNotPlay, start: "starter" };
export const sub = (onMin) => ({ ...didNotPlay, start: "sub", onMin });
export const offAt = (period, offMin, returns = []) => ({ ...period, end: "off", offMin, returns });

export const ids = ["a", "b", "c"].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

export function row(periods, fields = {}) {
  return { matchId: ids[0], playerId: ids[0], goals: 0, assists: 0, blocks: 0, periods, ...fields };
}

/** A player who goes on and off by turns, at minutes in order. */
export const anyPeriod = (length) =>
  fc
    .tuple(fc.constantFrom(starter, didNotPlay), fc.array(fc.nat(length), { maxLength: 5 }))
    .map(([first, minutes]) =>
      minutes
        .toSorted((a, b) => a - b)
        .reduce((period, minute) => (isOnAtEnd(period) ? takeOff : bringOn)(period, minute), first),
    );

export const anyHalves = (length) => fc.tuple(anyPeriod(length), anyPeriod(length));
