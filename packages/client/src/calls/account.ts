import type { Session, User } from "@ysr/rules";
import { type Api, withKey } from "../http/api";

export async function fetchAppleNonce(api: Api): Promise<string> {
  return (await api<{ nonce: string }>("POST", "/auth/apple/nonce")).nonce;
}

export function signInWithApple(
  api: Api,
  proof: { identityToken: string | null; authorizationCode: string | null; displayName: string },
): Promise<Session> {
  return api("POST", "/auth/apple", proof);
}

export function resetPassword(
  api: Api,
  reset: { token: string | undefined; newPassword: string },
): Promise<void> {
  return api("POST", "/auth/reset-password", reset);
}

export function changePassword(
  api: Api,
  passwords: { currentPassword: string; newPassword: string },
  key: string,
): Promise<void> {
  return api("POST", "/account/password", passwords, withKey(key));
}

export function renameAccount(api: Api, displayName: string): Promise<User> {
  return api("PATCH", "/account", { displayName });
}
