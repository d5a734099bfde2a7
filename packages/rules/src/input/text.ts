export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Without full-width forms, or the invisible marks that chat apps put round copied text. */
export function plainText(text: string): string {
  return text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "").normalize("NFKC");
}

/** Equal for two spellings of one name: ignores width, case and extra spaces. */
export function nameKey(name: string): string {
  // The trip through upper case folds the letters that lower case alone leaves apart (ß and ss).
  return collapseSpaces(plainText(name).toLowerCase().toUpperCase().toLowerCase());
}

const katakanaToHiragana = 0x60;

/** Looser than `nameKey`, for finding text: also ignores accents and the kind of kana. */
export function searchKey(text: string): string {
  return nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - katakanaToHiragana));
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
