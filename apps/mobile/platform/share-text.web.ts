import { openShareSheet } from "./share-in-browser";

/** Many desktop browsers have no share sheet, and none has one on plain http. */
export const canShareText = "share" in navigator;

export function shareText(text: string): Promise<void> {
  return openShareSheet({ text });
}
