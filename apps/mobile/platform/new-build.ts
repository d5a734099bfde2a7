import Constants from "expo-constants";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

// A phone's app is updated by its store.

export function watchForNewBuilds(): void {}

export function openInNewBuild(_path: string): void {}

/** Opens the app's page in the store. */
export async function takeNewBuild(): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  await openURL(
    Platform.OS === "ios"
      ? (ios?.appStoreUrl ?? "https://apps.apple.com")
      : `https://play.google.com/store/apps/details?id=${android?.package}`,
  );
}
