// File systems allow 255 bytes, and a character takes up to four.
const MOST_CHARACTERS = 60;

/** Users' text as the name of a file, without its extension. */
export function fileNameOf(text: string): string {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join("-")).slice(0, MOST_CHARACTERS).join("");
}
