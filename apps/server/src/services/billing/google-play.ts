import { importPKCS8, SignJWT } from "jose";
import * as z from "zod";
import { refusal } from "../../errors";
import type { Settings } from "../../settings";
import { badReceipt } from "./purchases";

const timeoutMs = 10_000;

const accountSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });

const lineItem = z.object({
  productId: z.string(),
  expiryTime: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  startTime: z.string().optional(),
  /** Present when a licence tester bought it, for nothing. */
  testPurchase: z.object({}).optional(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.tuple([lineItem], lineItem),
});

async function ask(url: string, request: RequestInit, refusedWith: number[] = []): Promise<Response> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) }).catch(
    () => undefined,
  );
  if (response?.ok) return response;
  if (response && refusedWith.includes(response.status)) throw badReceipt();
  throw refusal(503, "store_unavailable", "Google Play did not answer. Try again later");
}

async function accessToken({ googleAccountFile = "" }: Settings): Promise<string> {
  const account = accountSchema.parse(await Bun.file(googleAccountFile).json());
  const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime("10m")
    .sign(await importPKCS8(account.private_key, "RS256"));
  const body = new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion });
  const answer = await ask(account.token_uri, { method: "POST", body });
  return z.object({ access_token: z.string() }).parse(await answer.json()).access_token;
}

export interface PlaySubscription extends z.output<typeof subscriptionSchema> {
  /** Google refunds a purchase that is not acknowledged within three days. */
  acknowledge: () => Promise<unknown>;
}

export async function fetchSubscription(
  settings: Settings,
  purchaseToken: string,
): Promise<PlaySubscription> {
  const headers = {
    authorization: `Bearer ${await accessToken(settings)}`,
    "content-type": "application/json",
  };
  const purchases = `${settings.googlePlayUrl}/androidpublisher/v3/applications/${settings.appId}/purchases`;
  const token = `tokens/${encodeURIComponent(purchaseToken)}`;
  const answer = await ask(`${purchases}/subscriptionsv2/${token}`, { headers }, [400, 404, 410]);
  const subscription = subscriptionSchema.safeParse(await answer.json()).data;
  if (!subscription) throw badReceipt();
  const product = `subscriptions/${encodeURIComponent(subscription.lineItems[0].productId)}`;
  const acknowledge = (): Promise<unknown> =>
    ask(`${purchases}/${product}/${token}:acknowledge`, { method: "POST", headers, body: "{}" });
  return { ...subscription, acknowledge };
}
