import { importLimits } from "@ysr/rules/import/contract";
import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import pLimit, { type LimitFunction } from "p-limit";
import { Refusal, tooLarge } from "../errors";
import { type AppEnv, type Call, idParam, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { importFile, previewFile, readUpload, type Upload } from "../services/imports/from-file";
import { listImports } from "../services/imports/ledger";
import { undoImport } from "../services/imports/undo";

const formOverheadBytes = 64 * 1024;
const mostFilesPerAccount = 4;
const mostFilesInHand = 16;

const limitForm = bodyLimit({
  maxSize: importLimits.bytes + formOverheadBytes,
  onError() {
    throw tooLarge("A file", importLimits.bytes);
  },
});

const lanes = new Map<string, LimitFunction>();

/** Files are held in memory only, so their number is bounded. An account's own are taken one at a time. */
async function withUpload<Result>(c: Call, use: (upload: Upload) => Promise<Result>): Promise<Result> {
  const { userId } = c.get("session");
  const lane = lanes.get(userId) ?? pLimit(1);
  if (
    lane.pendingCount + lane.activeCount >= mostFilesPerAccount ||
    (!lanes.has(userId) && lanes.size >= mostFilesInHand)
  ) {
    const error = { code: "rate_limited", message: "Too many files are being read. Try again shortly" };
    throw new Refusal(429, { error }, { "Retry-After": "5" });
  }
  lanes.set(userId, lane);
  try {
    return await lane(async () => {
      await limitForm(c, async () => {});
      const upload = readUpload(await c.req.formData().catch(() => undefined));
      // The largest import can be silent for longer than the server lets a connection be.
      c.env.timeout(c.req.raw, 0);
      return use(upload);
    });
  } finally {
    if (lane.pendingCount + lane.activeCount === 0) lanes.delete(userId);
  }
}

/** Under /teams/:teamId. */
export function importRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .get("/imports", async (c) => c.json(await listImports(parts.db, c.get("teamId"), parts.clock())))
    .post("/imports/preview", compress(), async (c) => {
      const preview = await withUpload(c, (upload) => previewFile(parts, c.get("teamId"), upload));
      return c.body(preview, 200, { "Content-Type": "application/json" });
    })
    .post("/imports", async (c) =>
      c.json(await withUpload(c, (upload) => importFile(parts, memberOf(c), upload)), 201),
    )
    .delete("/imports/:id", async (c) => {
      c.env.timeout(c.req.raw, 0);
      return c.json(await undoImport(parts, memberOf(c), idParam(c, "id")));
    });
}
