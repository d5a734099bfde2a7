import { afterAll } from "bun:test";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from "jose";
import { clientOf, uuid } from "./client";

const issuer = "https://appleid.apple.com";
const refuse = (error) => Response.json({ error }, { status: 400 });

/** Stands in for Apple's identity service on loopback, with a key of its own. */
export async function appleIdForFile() {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const keys = [{ ...(await exportJWK(publicKey)), kid: "test", alg: "RS256", use: "sig" }];
  const developer = await generateKeyPair("ES256", { extractable: true });
  const appleKey = { teamId: "TEAM123456", id: "KEY1234567", file: join(tmpdir(), `ysr-${uuid()}.p8`) };
  await Bun.write(appleKey.file, await exportPKCS8(developer.privateKey));
  const revoked = [];

  /** Answers a form only if its client secret is the developer's. */
  const forDeveloper = (answer) => async (request) => {
    const form = Object.fromEntries(await request.formData());
    const expected = {
      issuer: appleKey.teamId,
      subject: form.client_id,
      audience: issuer,
      requiredClaims: ["iat", "exp"],
    };
    const secret = await jwtVerify(form.client_secret, developer.publicKey, expected).catch(() => undefined);
    return secret?.protectedHeader.kid === appleKey.id ? answer(form) : refuse("invalid_client");
  };

  const service = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    routes: {
      "/auth/keys": Response.json({ keys }),
      "/auth/token": forDeveloper(({ grant_type, code }) => {
        const sub = /^code for (.+)/.exec(code)?.[1];
        if (grant_type !== "authorization_code" || !sub) return refuse("invalid_grant");
        return Response.json({
          refresh_token: `grant of ${sub}`,
          id_token: new UnsecuredJWT({ sub }).encode(),
        });
      }),
      "/auth/revoke": forDeveloper(({ token, token_type_hint }) => {
        if (token_type_hint !== "refresh_token") return refuse("invalid_request");
        revoked.push(token);
        return new Response();
      }),
    },
    fetch: () => new Response(null, { status: 503 }),
  });
  afterAll(() => Promise.all([service.stop(true), Bun.file(appleKey.file).delete()]));

  /** The body of a sign-in that the server accepts, unless `claims` or the signer spoil it. */
  async function signInBody(server, claims = {}, { key = privateKey, kid = "test", alg = "RS256" } = {}) {
    const { nonce } = await clientOf(server).ok("POST", "/auth/apple/nonce");
    const identityToken = await new SignJWT({
      iss: issuer,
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

  return {
    settings: { appleAuthUrl: `${service.url}auth`, appleKey },
    outageUrl: `${service.url}outage`,
    revoked,
    signInBody,
  };
}
