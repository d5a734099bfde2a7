import { randomBytes } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Hono } from "hono";
import type { AppEnv, Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { storesOn } from "../services/billing/purchases";

const probeBytes = 256 * 1024;

/** Writes a real file, since free space says nothing of a quota or a disk that has turned read-only. */
async function probeStorage({ db, settings }: Parts): Promise<void> {
  await db.selectFrom("serverState").select("epoch").execute();
  const path = join(settings.dataDir, "health-probe");
  try {
    await writeFile(path, randomBytes(probeBytes), { mode: 0o600 });
  } finally {
    await rm(path, { force: true });
  }
}

export function healthRoutes(parts: Parts): Routes {
  const { settings } = parts;
  // Anyone may call this, so calls that overlap share one probe.
  let probing: Promise<void> | undefined;
  return new Hono<AppEnv>().get("/", async (c) => {
    await (probing ??= probeStorage(parts).finally(() => (probing = undefined)));
    return c.json({
      status: "ok",
      billing: settings.billing,
      stores: storesOn(settings),
      links: settings.links,
    });
  });
}
