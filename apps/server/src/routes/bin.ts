import { idSchema } from "@ysr/rules";
import { Hono } from "hono";
import * as z from "zod";
import { answer, type AppEnv, idParam, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { listBin } from "../services/bin/entries";
import { deleteForGood } from "../services/bin/erase";
import { restoreFromBin } from "../services/bin/restore";
import { readQuery, wholeNumber } from "./query";

const filter = z.object({
  id: idSchema.optional(),
  limit: wholeNumber.optional(),
  offset: wholeNumber.optional(),
});

/** Under /teams/:teamId. */
export function binRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .get("/bin", async (c) => c.json(await listBin(parts, c.get("teamId"), readQuery(c, filter))))
    .post("/bin/:id/restore", async (c) =>
      answer(c, await restoreFromBin(parts, memberOf(c), idParam(c, "id"))),
    )
    .delete("/bin/:id", async (c) => {
      await deleteForGood(parts, memberOf(c), idParam(c, "id"));
      return c.body(null, 204);
    });
}
