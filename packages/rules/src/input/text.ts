export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Without full-width forms, or the invisible marks that chat apps put round copied text. */
export function plainText(text: string): string {
  return text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, "").normalize("NFKC");
}

/** Text in one width and case, with one kind of apostrophe and hyphen, and spaces for its full stops. */
function folded(text: string): string {
  // A Japanese keyboard's hyphen key types the long vowel mark, so that is among the hyphens.
  const plain = plainText(text.replace(/[`´ʹʻʼ‘’‛′｀]/g, "'"))
    .replace(/[‐-―−ー]/g, "-")
    .replace(/[.。]/g, " ");
  // The trip through upper case folds the letters that lower case alone leaves apart (ß and ss).
  return collapseSpaces(plain.toLowerCase().toUpperCase().toLowerCase().replaceAll("ς", "σ"));
}

/** Equal for two spellings of one name: ignores width, case, spaces, full stops and the form of ' and -. */
export function nameKey(name: string): string {
  return folded(name).replaceAll(" ", "");
}

const katakanaToHiragana = 0x60;

/** Text to search in: folded like a name, but with its spaces, and without accents or the kind of kana. */
export function searchText(text: string): string {
  return folded(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - katakanaToHiragana));
}

/** Looser than `nameKey`, for finding a name by a part of it. */
export function searchKey(name: string): string {
  return searchText(name).replaceAll(" ", "");
}

/** A typed number: null when empty, NaN when it is no number. */
export function readNumber(typed: string | number | null | undefined): number | null {
  if (typeof typed !== "string") return typed ?? null;
  const text = plainText(typed)
    .trim()
    .replace(/^[−ー]/, "-");
  if (text === "") return null;
  return /^[+-]?\d+(?:[.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : Number.NaN;
}
