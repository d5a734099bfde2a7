import "reflect-metadata";
import { generateKeyPairSync } from "node:crypto";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { CompactSign, jwtVerify } from "jose";

const ecdsa = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const marker = (oid) => new Extension(oid, false, new Uint8Array([5, 0]));

async function certify(name, issuer, extensions, notAfter = new Date("2040-01-01")) {
  const keys = await crypto.subtle.generateKey(ecdsa, true, ["sign", "verify"]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date("2020-01-01"),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ecdsa,
    extensions,
  });
  return { keys, certificate };
}

export const newRoot = () => certify("Test root", undefined, [new BasicConstraintsExtension(true)]);

/** Signs as the App Store does, with a self-made chain. Each option spoils one thing. */
export async function appStoreSigner(
  root,
  { isCa = true, leafOid = "1.2.840.113635.100.6.11.1", notAfter = undefined } = {},
) {
  const middle = await certify("Test CA", root, [
    new BasicConstraintsExtension(isCa),
    marker("1.2.840.113635.100.6.2.1"),
  ]);
  const leaf = await certify("Test signer", middle, [marker(leafOid)], notAfter);
  const x5c = [leaf, middle, root].map(({ certificate }) => certificate.toString("base64"));
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: "ES256", x5c })
      .sign(leaf.keys.privateKey);
}

/** Google's token and subscription calls, on loopback. */
export function fakeGooglePlay() {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const subscriptions = new Map();
  const server = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    async fetch(request) {
      const { pathname } = new URL(request.url);
      if (pathname === "/token") {
        await jwtVerify(new URLSearchParams(await request.text()).get("assertion"), publicKey, {
          audience: request.url,
        });
        return Response.json({ access_token: "granted" });
      }
      if (request.headers.get("authorization") !== "Bearer granted")
        return new Response(null, { status: 401 });
      const [token, action] = pathname.split("/tokens/")[1].split(":");
      const subscription = subscriptions.get(token);
      if (!subscription) return new Response(null, { status: 404 });
      if (action === "acknowledge") subscription.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
      return Response.json(subscription);
    },
  });
  const account = {
    client_email: "billing@example.test",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: `${server.url.origin}/token`,
  };
  return { url: server.url.origin, account, subscriptions, stop: () => server.stop(true) };
}
