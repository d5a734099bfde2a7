import { Hono } from "hono";
import { readJson } from "../middleware/body";
import { type AppEnv, idParam, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { calendarPath, teamOfCalendar } from "../services/calendar/address";
import { writeCalendar } from "../services/calendar/events";

/** The address belongs to the account, not to the team's record, so a viewer can make one too. */
export function calendarRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .post("/account/calendars/:teamId", async (c) => {
      const { replace } = await readJson(c);
      const { userId } = c.get("session");
      return c.json({ path: await calendarPath(parts, idParam(c, "teamId"), userId, replace === true) });
    })
    .get("/calendar.ics", async (c) => {
      const teamId = await teamOfCalendar(parts.db, c.req.query("key") ?? "");
      const text = await writeCalendar(parts, teamId, c.req.query("lang") === "ja" ? "ja" : "en");
      return c.body(text, 200, { "Content-Type": "text/calendar; charset=utf-8" });
    });
}
