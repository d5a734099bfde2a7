import "reflect-metadata";
import { readFile } from "node:fs/promises";
import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeProtectedHeader, importX509 } from "jose";
import type * as z from "zod";
import type { Parts } from "../../parts";
import { badReceipt } from "./purchases";

const receiptSignerOid = "1.2.840.113635.100.6.11.1";
const intermediateOid = "1.2.840.113635.100.6.2.1";

async function verifiedPayload(jws: string, root: X509Certificate, date: Date): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  if (x5c.length !== 3) throw badReceipt();
  // The third is the sender's idea of the root, which proves nothing.
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(Buffer.from(der, "base64")));
  const isTrusted =
    leaf?.getExtension(receiptSignerOid) &&
    intermediate?.getExtension(intermediateOid) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    date <= root.notAfter &&
    (await intermediate.verify({ publicKey: root.publicKey, date })) &&
    (await leaf.verify({ publicKey: intermediate.publicKey, date }));
  if (!leaf || !isTrusted) throw badReceipt();
  const key = await importX509(leaf.toString("pem"), "ES256");
  const { payload } = await compactVerify(jws, key, { algorithms: ["ES256"] });
  return JSON.parse(new TextDecoder().decode(payload));
}

/** What Apple signed, if the certificates chain to the operator's root and the content fits the schema. */
export async function readSigned<Output>(
  { settings, clock }: Parts,
  jws: string,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const root = new X509Certificate(await readFile(settings.appleRootFile ?? ""));
  const payload = await verifiedPayload(jws, root, new Date(clock())).catch(() => undefined);
  const { data } = schema.safeParse(payload);
  if (!data) throw badReceipt();
  return data;
}
