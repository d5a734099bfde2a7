import { Hono } from "hono";
import { readJson } from "../middleware/body";
import {
  type AppEnv,
  bearerToken,
  clientAddress,
  idempotencyKey,
  idParam,
  type Routes,
} from "../middleware/context";
import type { Parts } from "../parts";
import { issueAppleNonce, signInWithApple } from "../services/accounts/apple";
import { resetPassword } from "../services/accounts/password";
import { recoverAccount } from "../services/accounts/recovery";
import { endSession } from "../services/accounts/sessions";
import { register, signIn } from "../services/accounts/sign-in";
import { wasAccountDeleted } from "../services/deletions";

export function authRoutes(parts: Parts): Routes {
  const { settings } = parts;
  return new Hono<AppEnv>()
    .post("/register", async (c) =>
      c.json(await register(parts, clientAddress(c, settings), idempotencyKey(c), await readJson(c)), 201),
    )
    .post("/login", async (c) => c.json(await signIn(parts, clientAddress(c, settings), await readJson(c))))
    .post("/apple/nonce", (c) => c.json({ nonce: issueAppleNonce(parts) }))
    .post("/apple", async (c) =>
      c.json(await signInWithApple(parts, clientAddress(c, settings), await readJson(c))),
    )
    .post("/reset-password", async (c) => {
      await resetPassword(parts, await readJson(c));
      return c.body(null, 204);
    })
    .post("/recover", async (c) =>
      c.json(await recoverAccount(parts, clientAddress(c, settings), idempotencyKey(c), await readJson(c))),
    )
    .post("/logout", async (c) => {
      await endSession(parts, bearerToken(c) ?? "");
      return c.body(null, 204);
    })
    .get("/deletions/:userId", async (c) => {
      const id = idParam(c, "userId");
      return c.json({ id, deleted: await wasAccountDeleted(parts.db, id) });
    });
}
