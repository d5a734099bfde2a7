import { Hono } from "hono";
import { readJson } from "../middleware/body";
import { type AppEnv, callerOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { deleteAccount, renameAccount } from "../services/accounts/account";
import { changePassword } from "../services/accounts/password";
import { readUser } from "../services/accounts/sessions";

export function accountRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .get("/", async (c) => c.json(await readUser(parts.db, c.get("session").userId)))
    .patch("/", async (c) => c.json(await renameAccount(parts, callerOf(c), await readJson(c))))
    .post("/password", async (c) => {
      await changePassword(parts, callerOf(c), c.get("session").id, await readJson(c));
      return c.body(null, 204);
    })
    .delete("/", async (c) => {
      await deleteAccount(parts, c.get("session").userId, await readJson(c));
      return c.body(null, 204);
    });
}
