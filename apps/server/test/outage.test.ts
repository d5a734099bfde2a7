import { expect, setDefaultTimeout, test } from "bun:test";
import { once } from "node:events";
import { existsSync, symlinkSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { clientOf, keyed, newTeam } from "./support/client";
import { postgresUrl } from "./support/database";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

test.if(existsSync("/dev/full"))("health says when the disk is full, and when it no longer is", async () => {
  await using site = await installation();
  const guest = clientOf(await site.start());
  // Every write to this device fails as on a full disk. The probe removes the link after its try.
  symlinkSync("/dev/full", join(site.dataDir, "health-probe"));
  expect(await guest.send("GET", "/health")).toMatchObject({ status: 507, error: { code: "storage_full" } });
  expect((await guest.get("/health")).status).toBe("ok");
});

/** Stands between the server and PostgreSQL. After `breakAt(n)` it drops everything from the nth message on. */
async function breakableLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const open = new Set();
  let messagesLeft = Infinity;
  const dropAll = () => open.forEach((socket) => socket.destroy());
  const proxy = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far])
      open.add(socket.on("error", () => {}).on("close", () => open.delete(socket)));
    near.on("data", (data) => (--messagesLeft < 0 ? dropAll() : far.write(data))).on("end", () => far.end());
    far.pipe(near);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    breakAt: (count) => (messagesLeft = count),
    [Symbol.dispose]: () => proxy.close(),
  };
}

test.if(postgresUrl)(
  "wherever PostgreSQL goes away in a call, the answer is 503 and a repeat works",
  async () => {
    await using site = await installation();
    using link = await breakableLink(site.databaseUrl);
    const team = await newTeam(await site.start({ databaseUrl: link.url }), { paid: true });
    const calls = [
      (key) => team.tryAdd("matches", {}, key),
      () => team.api.send("POST", "/auth/login", team.api.login),
      () => team.api.send("GET", "/health"),
    ];
    const tries = [];
    for (const call of calls) {
      let [count, answer] = [0, undefined];
      do {
        const key = keyed();
        link.breakAt(count++);
        answer = await call(key);
        link.breakAt(Infinity);
        if (answer.error) expect([answer.status, answer.error.code]).toEqual([503, "storage_failed"]);
        // The pool may still hand out a connection that broke a moment ago.
        let repeat;
        do repeat = await call(key);
        while (repeat.status === 503);
        expect(repeat.error).toBeUndefined();
      } while (answer.error);
      tries.push(count);
    }
    expect(Math.min(...tries)).toBeGreaterThan(1);
    expect(await team.list("matches")).toHaveLength(tries[0]);
  },
);
