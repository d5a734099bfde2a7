import type { RecoveryStatus, Session, User } from "@ysr/rules";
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

export function fetchRecoveryStatus(api: Api): Promise<RecoveryStatus> {
  return api("GET", "/account/recovery-code");
}

/** The same key gives the same code. */
export async function makeRecoveryCode(api: Api, currentPassword: string, key: string): Promise<string> {
  const made = await api<{ code: string }>(
    "POST",
    "/account/recovery-code",
    { currentPassword },
    withKey(key),
  );
  return made.code;
}

export function declineRecoveryCode(api: Api): Promise<void> {
  return api("POST", "/account/recovery-code/decline");
}

export function renameAccount(api: Api, displayName: string): Promise<User> {
  return api("PATCH", "/account", { displayName });
}
