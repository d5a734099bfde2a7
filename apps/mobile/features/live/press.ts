import { buzzForTap } from "@/platform/haptics";

const BOUNCE_MS = 300;

/** A place on the screen, whatever it shows by now. Without a `place` it is the whole row. */
export interface Spot {
  row: "top" | "pitch" | "bench" | "strip" | "main";
  place?: number;
}

let last: (Spot & { at: number }) | undefined;

function isBounce({ row, place }: Spot, at: number): boolean {
  if (last?.row !== row || Math.abs(at - last.at) >= BOUNCE_MS) return false;
  return place === undefined || last.place === undefined || place === last.place;
}

/** A thumb that bounces counts once. A tap anywhere else counts however soon it follows. */
export function press(spot: Spot, action: () => void): void {
  const at = Date.now();
  if (isBounce(spot, at)) return;
  last = { ...spot, at };
  buzzForTap();
  action();
}
