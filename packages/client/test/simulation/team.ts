import assert from "node:assert/strict";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { kindNames, kinds } from "@ysr/rules";
import { openParts, readSettings, renewEpoch } from "@ysr/server";
import { newLogin } from "../support/club";
import { fixture } from "../support/device";
import { HeldSocket } from "./held-socket";

async function callApi(server, { token }, method, path, body) {
  const headers = { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) };
  const reply = await fetch(`${server.url}/api${path}`, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  assert(reply.ok, `${method} ${path}: ${reply.status}`);
  return reply.status === 204 ? null : reply.json();
}

export function registerMembers(server) {
  return Promise.all(
    ["Coach", "Mother", "Father"].map((name) =>
      callApi(server, {}, "POST", "/auth/register", newLogin(name)),
    ),
  );
}

/** One schedule's team as the server has it, reached past the simulated network. */
export class ServedTeam {
  constructor(server, [owner, ...members]) {
    Object.assign(this, { server, owner, members });
  }

  call(method, path, body) {
    return callApi(this.server, this.owner, method, `/teams/${this.id}${path}`, body);
  }

  async create(plan) {
    const { server, owner, members } = this;
    const { id, shareCode } = await callApi(server, owner, "POST", "/teams", { name: "Simulated" });
    this.id = id;
    if (plan === "family")
      await this.call("POST", "/billing/local", { action: "purchase", productId: "monthly" });
    for (const member of members) await callApi(server, member, "POST", "/teams/join", { code: shareCode });
    await this.call("POST", "/matches", { ...fixture, type: "practice" });
    await this.call("POST", "/players", { name: "Aoi", position: "FW" });
    await this.watch();
  }

  async firstRecords() {
    return (await this.call("GET", "/changes?since=0")).changes;
  }

  /** Listens on the socket, which unlike the feed gives every version of a record. */
  async watch() {
    this.socket = new HeldSocket(`${this.server.url}/api/teams/${this.id}/events`);
    this.socket.addEventListener("open", () => this.socket.send(JSON.stringify({ token: this.owner.token })));
    await this.socket.open(this.server.url);
  }

  /** What has changed since the last call. */
  async newChanges() {
    await this.socket.ping();
    const messages = this.socket.held.splice(0).map((data) => JSON.parse(data));
    return messages.filter((message) => !message.epoch);
  }

  async restartServer(whileStopped) {
    this.socket.close();
    await this.server.restart(whileStopped);
    await this.watch();
  }

  /** Read from the lists, so that a fault in the feed cannot hide on both sides. */
  async recordsByKind() {
    const lists = kindNames.map(async (kind) => [kind, await this.call("GET", `/${kinds[kind].path}`)]);
    return Promise.all(lists);
  }

  /** Copies the data folder: the operator's commands start a process each, too slow for so many schedules. */
  async backUp() {
    this.backup = mkdtempSync(join(tmpdir(), "ysr-backup-"));
    await this.restartServer((dataDir) => cpSync(dataDir, this.backup, { recursive: true }));
  }

  restore() {
    return this.restartServer(async (dataDir) => {
      rmSync(dataDir, { recursive: true });
      cpSync(this.backup, dataDir, { recursive: true });
      const parts = await openParts({ ...readSettings({}), dataDir, logLevel: "silent" });
      await renewEpoch(parts.db).finally(parts.close);
    });
  }

  async remove() {
    this.socket?.close();
    if (this.backup) rmSync(this.backup, { recursive: true });
    await this.call("DELETE", "");
  }
}
