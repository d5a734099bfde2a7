import { Hono } from "hono";
import { readJson } from "../middleware/body";
import { type AppEnv, type Call, callerOf, idParam, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { deleteAccount, renameAccount } from "../services/accounts/account";
import { changeMyChildren, readMyChildren } from "../services/accounts/my-children";
import { changePassword } from "../services/accounts/password";
import { declineRecoveryCode, makeRecoveryCode, readRecoveryStatus } from "../services/accounts/recovery";
import { readUser } from "../services/accounts/sessions";
import type { TeamCaller } from "../services/write-path";

function inTeam(c: Call): TeamCaller {
  return { ...callerOf(c), teamId: idParam(c, "teamId") };
}

export function accountRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .get("/", async (c) => c.json(await readUser(parts.db, c.get("session").userId)))
    .patch("/", async (c) => c.json(await renameAccount(parts, callerOf(c), await readJson(c))))
    .post("/password", async (c) => {
      await changePassword(parts, callerOf(c), c.get("session").id, await readJson(c));
      return c.body(null, 204);
    })
    .get("/recovery-code", async (c) => c.json(await readRecoveryStatus(parts.db, c.get("session").userId)))
    .post("/recovery-code", async (c) =>
      c.json({ code: await makeRecoveryCode(parts, callerOf(c), await readJson(c)) }),
    )
    .post("/recovery-code/decline", async (c) => {
      await declineRecoveryCode(parts.db, c.get("session").userId);
      return c.body(null, 204);
    })
    .get("/teams/:teamId/children", async (c) =>
      c.json({ playerIds: await readMyChildren(parts.db, inTeam(c)) }),
    )
    .patch("/teams/:teamId/children", async (c) =>
      c.json({ playerIds: await changeMyChildren(parts, inTeam(c), await readJson(c)) }),
    )
    .delete("/", async (c) => {
      await deleteAccount(parts, c.get("session").userId, await readJson(c));
      return c.body(null, 204);
    });
}
