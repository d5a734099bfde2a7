/** In code points. With a date in front it stays within the 255 bytes that file systems allow. */
const longestName = 50;

/** Users' text as part of a file's name on any system. Put a date or a number in front: Windows refuses "CON". */
export function safeName(text: string): string {
  const plain = text.normalize("NFC").replace(/[\p{C}\s<>:"/\\|?*]+/gu, " ");
  const short = Array.from(plain.trim()).slice(0, longestName).join("");
  return short.replace(/[. ]+$/, "").replace(/\.{2,}/g, ".") || "_";
}

/** Returns a function that numbers a name's repeats. Windows and macOS ignore case. */
export function numberingRepeats(): (name: string) => string {
  const taken = new Set<string>();
  const counts = new Map<string, number>();
  const keyOf = (name: string): string => name.toUpperCase().toLowerCase();
  return (name) => {
    let unique = name;
    while (taken.has(keyOf(unique))) {
      const count = (counts.get(keyOf(name)) ?? 1) + 1;
      counts.set(keyOf(name), count);
      unique = `${name} (${count})`;
    }
    taken.add(keyOf(unique));
    return unique;
  };
}
