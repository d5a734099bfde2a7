import { isPlayed, type LoggedMatch } from "@ysr/rules";
import type { ShowMatches } from "../results/useMatchesSheet";

/** A way to divide the matches, such as by month. */
export interface Split<Key> {
  title: string;
  /** What one part is called: "Month". */
  heading: string;
  keys: readonly Key[];
  keyOf: (entry: LoggedMatch) => Key;
  nameOf: (key: Key) => string;
}

export function showPart<Key>(show: ShowMatches, { keyOf, nameOf }: Split<Key>, key: Key): void {
  show(nameOf(key), (all) => all.filter((entry) => isPlayed(entry) && keyOf(entry) === key));
}
