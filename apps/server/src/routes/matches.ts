import { type Match, parseVideoLink, type Video, type VideoSite } from "@ysr/rules";
import { Hono } from "hono";
import * as z from "zod";
import { listRecords } from "../database/records";
import { readJson } from "../middleware/body";
import { answer, type AppEnv, type Call, idParam, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { listHistory } from "../services/history/list";
import { readLog } from "../services/live-log";
import { listStats, saveStats } from "../services/records/stats";
import { createRecord, requireRecord } from "../services/records/write";
import { readQuery, wholeNumber } from "./query";

const historyQuery = z.object({ before: wholeNumber.optional(), limit: wholeNumber.optional() });

function withSite(video: Video): Video & { site: VideoSite | null; startSeconds: number | null } {
  const link = parseVideoLink(video.url);
  return { ...video, site: link?.site ?? null, startSeconds: link?.startSeconds ?? null };
}

/** Under /matches/:id. */
export function matchRoutes(parts: Parts): Routes {
  const { db } = parts;
  const matchOf = (c: Call): Promise<Match> => requireRecord(db, "match", c.get("teamId"), idParam(c, "id"));

  return new Hono<AppEnv>()
    .get("/videos", async (c) => {
      const videos = await listRecords(db, "video", { matchId: (await matchOf(c)).id });
      return c.json(videos.map(withSite));
    })
    .post("/videos", async (c) => {
      const input = { ...(await readJson(c)), matchId: idParam(c, "id") };
      const video = await createRecord(parts, memberOf(c), "video", input);
      return answer(c, video && withSite(video), 201);
    })
    .get("/history", async (c) => c.json(await listHistory(db, await matchOf(c), readQuery(c, historyQuery))))
    .get("/log", async (c) => c.json(await readLog(db, c.get("teamId"), idParam(c, "id"))))
    .get("/stats", async (c) => c.json(await listStats(db, await matchOf(c))))
    .put("/stats", async (c) =>
      answer(c, await saveStats(parts, memberOf(c), idParam(c, "id"), await readJson(c))),
    );
}
