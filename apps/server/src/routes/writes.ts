import { Hono } from "hono";
import { readJson } from "../middleware/body";
import { type AppEnv, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { saveSeveral } from "../services/records/several";

/** Under /teams/:teamId. */
export function writeRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().post("/writes", async (c) =>
    c.json(await saveSeveral(parts, memberOf(c), await readJson(c))),
  );
}
