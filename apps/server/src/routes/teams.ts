import { Hono } from "hono";
import { readJson } from "../middleware/body";
import {
  answer,
  type AppEnv,
  type Call,
  callerOf,
  clientAddress,
  idParam,
  memberOf,
  type Routes,
} from "../middleware/context";
import type { Parts } from "../parts";
import { simulateBilling } from "../services/billing/local";
import type { TeamWrite } from "../services/team-write";
import { changeTeam, createTeam, editTeam, eraseTeam, regenerateCode } from "../services/teams/admin";
import { previewInvitation } from "../services/teams/invitations";
import { changeRole, endMembership, handOver, joinTeam, removeMember } from "../services/teams/members";
import { listTeams, readTeam } from "../services/teams/read";

/** The secret travels in the body, since proxies log addresses. */
export function invitationRoutes({ db }: Parts): Routes {
  return new Hono<AppEnv>().post("/preview", async (c) =>
    c.json(await previewInvitation(db, (await readJson(c)).secret)),
  );
}

/** Under /teams: the calls that begin or end a membership, whose services check it themselves. */
export function teamListRoutes(parts: Parts): Routes {
  async function remove(c: Call, apply: (write: TeamWrite) => Promise<void>): Promise<Response> {
    await endMembership(parts, { ...callerOf(c), teamId: idParam(c, "teamId") }, apply);
    return c.body(null, 204);
  }

  return new Hono<AppEnv>()
    .delete("/:teamId", (c) => remove(c, eraseTeam))
    .delete("/:teamId/members/:userId", (c) =>
      remove(c, (write) => removeMember(write, idParam(c, "userId"))),
    )
    .get("/", async (c) => c.json(await listTeams(parts, c.get("session").userId)))
    .post("/", async (c) => answer(c, await createTeam(parts, callerOf(c), await readJson(c)), 201))
    .post("/join", async (c) =>
      answer(c, await joinTeam(parts, callerOf(c), clientAddress(c, parts.settings), await readJson(c))),
    );
}

/** Under /teams/:teamId. */
export function teamRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .get("/", async (c) => c.json(await readTeam(parts, c.get("teamId"), c.get("session").userId)))
    .patch("/", async (c) => c.json(await editTeam(parts, memberOf(c), await readJson(c))))
    .post("/regenerate-code", async (c) =>
      c.json(await regenerateCode(parts, memberOf(c), await readJson(c))),
    )
    .patch("/members/:userId", async (c) => {
      const input = await readJson(c);
      return c.json(
        await changeTeam(parts, memberOf(c), (write) => changeRole(write, idParam(c, "userId"), input)),
      );
    })
    .post("/owner", async (c) => {
      const { userId } = await readJson(c);
      return c.json(await changeTeam(parts, memberOf(c), (write) => handOver(write, userId)));
    })
    .post("/billing/local", async (c) =>
      c.json(await simulateBilling(parts, memberOf(c), await readJson(c))),
    );
}
