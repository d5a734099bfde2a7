import { afterAll } from "bun:test";
import { exportJWK, generateKeyPair, SignJWT } from "jose";
import { clientOf, uuid } from "./client";

/** Stands in for Apple's identity service on loopback, with a key of its own. */
export async function appleIdForFile() {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const keys = [{ ...(await exportJWK(publicKey)), kid: "test", alg: "RS256", use: "sig" }];
  const keyServer = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: ({ url }) =>
      url.endsWith("/keys") ? Response.json({ keys }) : new Response(null, { status: 503 }),
  });
  afterAll(() => keyServer.stop(true));

  /** The body of a sign-in that the server accepts, unless `claims` or the signer spoil it. */
  async function signInBody(server, claims = {}, { key = privateKey, kid = "test", alg = "RS256" } = {}) {
    const { nonce } = await clientOf(server).ok("POST", "/auth/apple/nonce");
    const identityToken = await new SignJWT({
      iss: "https://appleid.apple.com",
      aud: server.parts.settings.appId,
      exp: Math.floor(server.parts.clock() / 1000) + 86_400,
      sub: uuid(),
      nonce,
      ...claims,
    })
      .setProtectedHeader({ alg, kid })
      .sign(key);
    return { identityToken, displayName: "Haru Sato" };
  }

  return { keysUrl: `${keyServer.url}keys`, outageUrl: `${keyServer.url}outage`, signInBody };
}
