/** In a new tab: expo-linking would replace the app's own page. */
export async function openOutside(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}
