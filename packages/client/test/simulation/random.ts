import { createHash } from "node:crypto";

/** The same seed gives the same choices. */
export function seededRandom(seed) {
  let draws = 0;
  const next = () => createHash("md5").update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (bound) => Math.floor(next() * bound);
  return {
    below,
    chance: (rate) => next() < rate,
    pick: (items) => items[below(items.length)],
    take: (items) => items.splice(below(items.length), 1)[0],
  };
}
