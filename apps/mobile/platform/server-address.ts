import Constants from "expo-constants";

/** `SERVER_URL` at build time; in development, the computer that Expo is served from. */
export function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.serverUrl === "string") return new URL(extra.serverUrl).origin;
  if (hostUri) return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.developmentPort}`;
  throw new Error("This build has no server. Set SERVER_URL when building the app.");
}
