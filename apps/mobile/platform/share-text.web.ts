/** Many desktop browsers have no share sheet, and none has one on plain http. */
export const canShareText = "share" in navigator;

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === "AbortError";
    if (!dismissed) throw error;
  }
}
