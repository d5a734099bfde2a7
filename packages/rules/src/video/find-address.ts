import { readersByHost } from "./sites";

// Japanese and Korean share text puts no space between words and a link, so their scripts end one too.
const separators = /[\s"<>\u2000-\u2bff\u3000-\ud7ff\u{1f000}-\u{2ffff}]+/u;
const closingPunctuation = ".,;:!?)]}'*";
const otherScheme = /^\W*(?:javascript|vbscript|data|blob|file|ftp|intent|mailto|view-source):/i;

function withoutClosingPunctuation(word: string): string {
  let end = word.length;
  while (end > 0 && closingPunctuation.includes(word.charAt(end - 1))) end -= 1;
  return word.slice(0, end);
}

/** The address in a word: undefined if it has none, and null if it is one that we never open. */
function addressIn(word: string): string | null | undefined {
  if (otherScheme.test(word) && word.includes("/")) return null;
  const [label = "", ...rest] = word.split("://");
  if (rest.length === 0) {
    const bare = word.replace(/^[([{:'*]+/, "");
    // Without a scheme, only a video site's host tells an address from words such as "vs.Minami/1st".
    const host = /^([^/]+)\//.exec(bare)?.[1] ?? "";
    return readersByHost.has(host.toLowerCase()) ? `https://${bare}` : undefined;
  }
  const isWebLink = rest.length === 1 && /(?:^|[^a-z0-9])https?$/i.test(label) && !/[/=@]/.test(label);
  return isWebLink ? `https://${rest[0]}` : null;
}

function addressesIn(text: string): Set<string | null> {
  const words = text.normalize("NFKC").split(separators).map(withoutClosingPunctuation);
  return new Set(words.map(addressIn).filter((address) => address !== undefined));
}

export function hasSeveralAddresses(text: string): boolean {
  return addressesIn(text).size > 1;
}

/** The one web address in pasted text. Null when there is none, or more than one. */
export function findAddress(text: string): URL | null {
  const addresses = addressesIn(text);
  const [address] = addresses;
  if (addresses.size > 1 || !address) return null;
  try {
    return new URL(address);
  } catch {
    return null;
  }
}
