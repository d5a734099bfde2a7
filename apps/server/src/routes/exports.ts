import { Hono } from "hono";
import { readJson } from "../middleware/body";
import type { AppEnv, Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { fileNameOf, issueTicket, readTicket } from "../services/exports/ticket";
import { mostWorkbookBytes, writeWorkbook } from "../services/exports/workbook";
import { streamZip } from "../services/exports/zip";

/** Under /teams/:teamId. As a POST, it is refused to viewers. */
export function exportRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().post("/exports", async (c) =>
    c.json(await issueTicket(parts, c.get("teamId"), c.get("session"), await readJson(c)), 201),
  );
}

export function exportFileRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().get("/", async (c) => {
    const ticket = await readTicket(parts, c.req.query("ticket") ?? "");
    // The header allows fewer marks than an address does.
    const name = encodeURIComponent(await fileNameOf(parts, ticket)).replace(
      /['()]/g,
      (mark) => `%${mark.charCodeAt(0).toString(16)}`,
    );
    return c.body(streamZip(parts, ticket), 200, {
      "Content-Type": "application/zip",
      "Content-Disposition": `attachment; filename="record.zip"; filename*=UTF-8''${name}`,
      // Or nginx would keep the children's photos in its temporary files.
      "X-Accel-Buffering": "no",
    });
  });
}

export function workbookRoutes(): Routes {
  return new Hono<AppEnv>().post("/", async (c) => {
    const workbook = await writeWorkbook((await readJson(c, mostWorkbookBytes)).rows);
    return c.json({ base64: workbook.toString("base64") });
  });
}
