import { Hono } from "hono";
import { readJson } from "../middleware/body";
import { type AppEnv, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { reportAppleTransaction, takeAppleNotification } from "../services/billing/apple";
import { reportGooglePurchase } from "../services/billing/google";

/** Under /teams/:teamId. */
export function receiptRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .post("/billing/apple", async (c) =>
      c.json(await reportAppleTransaction(parts, memberOf(c), await readJson(c))),
    )
    .post("/billing/google", async (c) =>
      c.json(await reportGooglePurchase(parts, memberOf(c), await readJson(c))),
    );
}

export function notificationRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().post("/apple/notifications", async (c) => {
    await takeAppleNotification(parts, await readJson(c));
    return c.json({});
  });
}
