// Not in the package's index, so that it is downloaded with Stats only.
import type { TableCell } from "@ysr/rules";
import type { Api } from "../http/api";

/** The bytes of an .xlsx file. The first row holds the headings. */
export async function makeWorkbook(
  api: Api,
  rows: readonly (readonly TableCell[])[],
): Promise<Uint8Array<ArrayBuffer>> {
  const { base64 } = await api<{ base64: string }>("POST", "/workbooks", { rows });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
