import { collapseSpaces, nameKey, plainText } from "../input/text";
import { plainOf, saysNothing } from "./cells";

export interface Tally {
  name: string;
  count: number;
}

const ownGoal = /^(?:o\.?g\.?|own[- ]goals?|オウンゴール|オウン|相手og|自殺点)$|[ (]o\.?g\.?\)?$/i;
const minute = /\d{1,3}(?:\+\d{1,2})? ?(?:['’′]|分|mins?\b)/g;
const remark = /\((?:p|pen|pens|penalty|pk|fk|ck)\.?\)/gi;
const countAfter =
  /^(.*?\D) ?(?:[([] ?[x×]?(\d{1,2}) ?(?:goals?|点)?[)\]]|(?: x|(?<![a-z])x|[×✕*:]| -) ?(\d{1,2})|(\d{1,2}) ?(?:goals?|得?点|ゴール)?)$/i;
const countBefore = /^(\d{1,2}) ?[x×] ?(\D+)$/i;

/** One entry of a list: "Aoi", "Aoi (2)", "Aoi x2" or "Aoi 12' 40'". The name is empty for a further minute. */
function readEntry(entry: string): Tally {
  const text = collapseSpaces(entry.replace(remark, " "));
  const minutes = text.match(minute);
  if (minutes)
    return {
      name: text
        .replace(minute, "")
        .replace(/[(), ]+$/, "")
        .trim(),
      count: minutes.length,
    };
  const [, leading, nameAfter] = countBefore.exec(text) ?? [];
  if (nameAfter) return { name: nameAfter, count: Number(leading) };
  const [, name, ...counts] = countAfter.exec(text) ?? [];
  if (name) return { name: name.trim(), count: Number(counts.find(Boolean)) };
  const hatTrick = / ?\(?(?:hat-? ?trick|ハットトリック)\)?$/i;
  return { name: text.replace(hatTrick, ""), count: hatTrick.test(text) ? 3 : 1 };
}

/** Spaces and dots part names, but also the halves of one. They count only between names that are known. */
function splitAmongKnown(entry: string, isKnown: (name: string) => boolean): string[] {
  if (isKnown(entry) || isKnown(readEntry(entry).name)) return [entry];
  const words = entry.split(/ (?![x×]?\d|\()/);
  if (words.every((word) => isKnown(readEntry(word).name) || ownGoal.test(word))) return words;
  return entry.split(/・|(?<=\d\)?) ?(?![x×]|goal|mins?\b|[分点得]|ゴール)(?=\p{L})|(?<=\d['’′]) (?=\p{L})/u);
}

function entriesOf(text: string): string[] {
  return plainText(text)
    .split(/[,、;/&\n](?![^()]*\))| and | \+ /)
    .map(collapseSpaces)
    .filter((entry) => !saysNothing(plainOf(entry)));
}

/** The names that stand alone in a cell, which help to split the cells where they do not. */
export function singleNamesIn(text: string): string[] {
  return entriesOf(text)
    .map((entry) => readEntry(entry).name)
    .filter((name) => /^[^ ・\d]+$/.test(name));
}

/** Own goals are left out. Null if an entry is not a name with a count. */
export function readScorers(text: string, isKnown: (name: string) => boolean): Tally[] | null {
  const tallies = new Map<string, Tally>();
  let last = "";
  for (const entry of entriesOf(text).flatMap((part) => splitAmongKnown(part, isKnown))) {
    const read = isKnown(entry) ? { name: entry, count: 1 } : readEntry(entry);
    last = read.name || last;
    if (ownGoal.test(last)) continue;
    if (!isKnown(last) && !/^\p{L}[\p{L}\p{M} .'’・-]{0,39}$/u.test(last)) return null;
    const tally = tallies.get(nameKey(last)) ?? { name: last, count: 0 };
    tallies.set(nameKey(last), { ...tally, count: tally.count + read.count });
  }
  return [...tallies.values()].filter(({ count }) => count > 0);
}
