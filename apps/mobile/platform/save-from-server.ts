import { openURL } from "expo-linking";
import { serverAddress } from "./server-address";

/** The phone's browser writes a file of any size straight to its downloads, and goes on in the background. */
export async function saveFromServer(path: string): Promise<void> {
  await openURL(serverAddress() + path);
}
