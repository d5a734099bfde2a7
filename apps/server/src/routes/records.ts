import { type Kind, kindNames, kinds, matchTypes, yearSchema } from "@ysr/rules";
import { Hono } from "hono";
import { compress } from "hono/compress";
import * as z from "zod";
import { readJson } from "../middleware/body";
import { answer, type AppEnv, idParam, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { pageSize, readChanges } from "../services/feed";
import { listAsJson } from "../services/lists";
import { createRecord, editRecord, removeRecord, requireRecord } from "../services/records/write";
import { readStatistics } from "../services/statistics";
import { noticeRewind } from "../services/teams/lost";
import { readPosition } from "./position";
import { readQuery, wholeNumber } from "./query";

const paging = z.object({ limit: wholeNumber.optional(), offset: wholeNumber.optional() });
const feedOptions = z.object({
  limit: wholeNumber.min(2).max(pageSize).optional(),
  defer: z
    .string()
    .max(200)
    .regex(/^[a-zA-Z,]+$/)
    .transform((names) => names.split(","))
    .optional(),
  deferredUntil: wholeNumber.optional(),
});
const matchFilter = z.object({
  type: z.enum(matchTypes).optional(),
  opponent: z.string().optional(),
  competition: z.string().optional(),
  year: yearSchema.optional(),
});

/** Stats are written through their match, and photos are made by upload and never edited. */
function kindRoutes(parts: Parts, kind: Kind): Routes {
  const { db } = parts;
  const reading = new Hono<AppEnv>()
    .get("/", async (c) =>
      c.body(await listAsJson(db, c.get("teamId"), kind, readQuery(c, paging)), 200, {
        "Content-Type": "application/json",
      }),
    )
    .get("/:id", async (c) => c.json(await requireRecord(db, kind, c.get("teamId"), idParam(c, "id"))));
  if (kinds[kind].row) return reading;
  const deleting = reading.delete("/:id", async (c) =>
    answer(c, await removeRecord(parts, memberOf(c), kind, idParam(c, "id"))),
  );
  if (kinds[kind].isUpload) return deleting;
  return deleting
    .post("/", async (c) => answer(c, await createRecord(parts, memberOf(c), kind, await readJson(c)), 201))
    .patch("/:id", async (c) =>
      answer(c, await editRecord(parts, memberOf(c), kind, idParam(c, "id"), await readJson(c))),
    );
}

/** Under /teams/:teamId. */
export function recordRoutes(parts: Parts): Routes {
  const routes = new Hono<AppEnv>()
    // A full page is a megabyte of JSON, which a weak signal would not bring before the app's timeout.
    .get("/changes", compress(), async (c) => {
      const position = readPosition(c);
      const query = { ...readQuery(c, feedOptions), since: position.since };
      const reached = Math.max(query.since, query.deferredUntil ?? 0);
      await noticeRewind(parts, c.get("teamId"), { ...position, since: reached });
      const page = await readChanges(parts, c.get("teamId"), c.get("session").userId, query);
      return c.json(c.req.query("clock") ? { ...page, now: new Date(parts.clock()).toISOString() } : page);
    })
    .get("/statistics", async (c) =>
      c.json(await readStatistics(parts, c.get("teamId"), readQuery(c, matchFilter))),
    );
  for (const kind of kindNames) routes.route(`/${kinds[kind].path}`, kindRoutes(parts, kind));
  return routes;
}
