import { openURL } from "expo-linking";

/** Hands an address to the app that handles it. Rejects when the device has none. */
export async function openOutside(url: string): Promise<void> {
  await openURL(url);
}
