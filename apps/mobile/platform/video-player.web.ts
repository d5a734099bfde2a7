export const openInApp: ((url: string) => Promise<unknown>) | null = null;

/** A new tab keeps the app running, and the site does not learn where the visitor came from. */
export async function openInPlayer(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}
