import { describe, expect, test } from "bun:test";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { socketCloseCodes } from "@ysr/rules";
import { newTeam, openSocket, readySocket, signInAgain, signUp, times } from "./support/client";
import { installation, serverForFile } from "./support/server";

const server = serverForFile();

test("ready and pong carry the epoch and the latest revision", async () => {
  const team = await newTeam(server);
  const socket = await readySocket(server, team.id, team.api.token);
  const { epoch, latest } = await team.changes();
  expect(socket.ready).toEqual({ type: "ready", epoch, revision: latest });

  const match = await team.add("matches");
  expect(await socket.next()).toEqual({ type: "match.updated", revision: latest + 1, record: match });
  await team.remove("matches", match);
  expect(await socket.next()).toEqual({ type: "match.deleted", revision: latest + 2, id: match.id });
  socket.send({ type: "ping" });
  expect(await socket.next()).toEqual({ type: "pong", epoch, revision: latest + 2 });
});

test("concurrent writes arrive in revision order, and only at their own team", async () => {
  const [team, other] = await times(2, () => newTeam(server));
  const socket = await readySocket(server, team.id, team.api.token);
  const otherSocket = await readySocket(server, other.id, other.api.token);
  await times(30, () => team.add("matches"));
  for (let step = 1; step <= 30; step += 1)
    expect((await socket.next()).revision).toBe(socket.ready.revision + step);
  otherSocket.send({ type: "ping" });
  expect((await otherSocket.next()).type).toBe("pong");
});

test("a refused write sends nothing, and a plan change reaches the members", async () => {
  const team = await newTeam(server);
  const socket = await readySocket(server, team.id, (await team.invite()).token);
  await team.tryAdd("matches", { opponent: "" });
  await team.billing("purchase");
  expect(await socket.next()).toMatchObject({
    type: "team.updated",
    revision: socket.ready.revision + 1,
    record: { entitlement: { plan: "family" } },
  });
});

test("a wrong token and a stranger are turned away", async () => {
  const team = await newTeam(server);
  expect(await (await openSocket(server, team.id, "not.signed")).closed).toBe(socketCloseCodes.signedOut);
  const stranger = await openSocket(server, team.id, (await signUp(server)).token);
  expect(await stranger.closed).toBe(socketCloseCodes.notMember);
  expect(stranger.unread).toEqual([]);
});

test("a removed member's socket closes without another word", async () => {
  const team = await newTeam(server);
  const member = await team.invite();
  const socket = await readySocket(server, team.id, member.token);
  await team.remove("members", member);
  await team.add("matches");
  expect(await socket.closed).toBe(socketCloseCodes.notMember);
  expect(socket.unread).toEqual([]);
});

test("signing out closes that session's socket alone, and deleting the team the rest", async () => {
  const team = await newTeam(server);
  const phone = await signInAgain(server, team.api);
  const leaving = await readySocket(server, team.id, phone.token);
  const staying = await readySocket(server, team.id, team.api.token);
  await phone.ok("POST", "/auth/logout");
  expect(await leaving.closed).toBe(socketCloseCodes.signedOut);
  await team.add("venues");
  expect((await staying.next()).type).toBe("venue.updated");
  await team.api.ok("DELETE", team.at);
  expect(await staying.closed).toBe(socketCloseCodes.notMember);
});

test("a reader that has stopped reading is dropped", async () => {
  const team = await newTeam(server);
  const wire = connect(server.port, "127.0.0.1").on("error", () => {});
  const key = randomBytes(16).toString("base64");
  const headers = `Host: localhost\r\nUpgrade: websocket\r\nConnection: Upgrade\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${key}`;
  wire.write(`GET /api${team.at}/events HTTP/1.1\r\n${headers}\r\n\r\n`);
  await once(wire, "data");
  const hello = Buffer.from(JSON.stringify({ token: team.api.token }));
  wire.write(Buffer.concat([Buffer.from([0x81, 0x80 | hello.length, 0, 0, 0, 0]), hello]));
  await once(wire, "data");
  wire.pause();

  const { latest } = await team.changes();
  const record = { memo: "x".repeat(1_000_000) };
  const flood = Array.from({ length: 64 }, (_, index) => ({
    type: "match.updated",
    revision: latest + 1 + index,
    record,
  }));
  server.parts.events.emit("teamWritten", team.id, flood);
  await team.changes();
  let received = 0;
  wire.on("data", (chunk) => (received += chunk.length)).resume();
  await new Promise((resolve) => wire.on("close", resolve));
  expect(received).toBeLessThan(32_000_000);
});

describe("with short deadlines", () => {
  test("a socket that never sends its token is dropped", async () => {
    await using site = await installation();
    const socket = await openSocket(await site.start({ socketTokenMs: 20 }), crypto.randomUUID());
    expect(await socket.closed).toBe(1006);
  });

  test("a socket that falls silent is dropped", async () => {
    await using site = await installation();
    const hasty = await site.start({ socketSilenceMs: 20 });
    const team = await newTeam(hasty);
    expect(await (await openSocket(hasty, team.id, team.api.token)).closed).toBe(1006);
  });
});
