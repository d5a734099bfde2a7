import { expect, test } from "bun:test";
import { Database } from "bun:sqlite";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { openParts, readSettings } from "../src";
import { readChanges } from "../src/services/feed";
import { findInvitation } from "../src/services/teams/invitations";
import { installation } from "./support/server";
import { sqlitePath } from "../src/database/folder";

const released = join(import.meta.dir, "../../../packages/client/test/fixtures/0.1.0/server");

test("a team of 0.1.0 keeps its code and members, and its devices are sent the new invitations", async () => {
  await using site = await installation();
  cpSync(released, site.dataDir, { recursive: true });
  const stored = new Database(sqlitePath(site.dataDir));
  const before = stored.query("select * from teams").get();
  stored.close();

  const parts = await openParts(readSettings({ DATA_DIR: site.dataDir, LOG_LEVEL: "silent" }));
  try {
    const [{ record }] = (await readChanges(parts, before.id, before.ownerId, { since: before.revision }))
      .changes;
    expect(record.members.map(({ role }) => role)).not.toContain("viewer");
    const codes = [before.shareCode, record.shareSecret, record.viewerCode, record.viewerSecret];
    const invitations = await Promise.all(codes.map((code) => findInvitation(parts.db, code)));
    expect(invitations.map(({ role }) => role)).toEqual(["member", "member", "viewer", "viewer"]);
  } finally {
    await parts.close();
  }
});
