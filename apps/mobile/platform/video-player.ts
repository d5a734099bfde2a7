import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

/** Null where the app has no page of its own to show a site in. */
export const openInApp: ((url: string) => Promise<unknown>) | null = openBrowserAsync;

/** The site's own app or the browser; the in-app page when the phone has neither. */
export async function openInPlayer(url: string): Promise<void> {
  await openURL(url).catch(() => openBrowserAsync(url));
}
