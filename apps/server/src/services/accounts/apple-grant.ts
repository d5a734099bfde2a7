import { decodeJwt, importPKCS8, SignJWT } from "jose";
import * as z from "zod";
import type { Db } from "../../database/tables";
import type { Parts } from "../../parts";

export const appleIssuer = "https://appleid.apple.com";
const timeoutMs = 5000;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Undefined when the operator has given no key. */
async function askApple(
  { settings }: Parts,
  call: "token" | "revoke",
  fields: Record<string, string>,
): Promise<Response | undefined> {
  const { appId, appleKey, appleAuthUrl } = settings;
  if (!appleKey) return undefined;
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: appleKey.id })
    .setIssuer(appleKey.teamId)
    .setSubject(appId)
    .setAudience(appleIssuer)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(await Bun.file(appleKey.file).text(), "ES256"));
  const response = await fetch(`${appleAuthUrl}/${call}`, {
    method: "POST",
    body: new URLSearchParams({ client_id: appId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status}: ${await response.text()}`);
  return response;
}

/** Trades a sign-in's short-lived code for the token that can revoke the grant. Never rejects. */
export async function keepAppleGrant(parts: Parts, subject: string, code: string): Promise<void> {
  try {
    const answer = await askApple(parts, "token", { grant_type: "authorization_code", code });
    if (!answer) return;
    const tokens = tokensSchema.parse(await answer.json());
    if (decodeJwt(tokens.id_token).sub !== subject) throw new Error("The code belongs to another account");
    await parts.db
      .updateTable("accounts")
      .set({ refreshToken: tokens.refresh_token })
      .where((account) => account.and({ providerId: "apple", accountId: subject }))
      .execute();
  } catch (err) {
    parts.log.warn({ err }, "Could not get the token that revokes a sign-in with Apple");
  }
}

export async function findAppleGrant(db: Db, userId: string): Promise<string | null | undefined> {
  const account = await db
    .selectFrom("accounts")
    .select("refreshToken")
    .where((row) => row.and({ providerId: "apple", userId }))
    .executeTakeFirst();
  return account?.refreshToken;
}

/** Never rejects: the account is deleted whatever Apple answers. */
export async function revokeAppleGrant(parts: Parts, token: string): Promise<void> {
  await askApple(parts, "revoke", { token, token_type_hint: "refresh_token" }).catch((err: unknown) =>
    parts.log.warn({ err }, "Could not revoke a sign-in with Apple"),
  );
}
