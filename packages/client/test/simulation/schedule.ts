import assert from "node:assert/strict";
import { kinds } from "@ysr/rules";
import { Client } from "../../src";
import { newLogin } from "../support/club";
import { Device, fixture } from "../support/device";
import { randomEdit } from "./edits";
import { Ledger } from "./ledger";
import { Network, quiet } from "./network";
import { seededRandom } from "./random";

const simulatedKinds = ["match", "venue", "player", "video", "stat"];
const steps = 120;
const faultRate = 0.15;

class SimulatedDevice extends Device {
  async boot(network) {
    this.client?.stop();
    const { adapter, openSocket } = network;
    this.client = new Client({ ...this.hardware, serverUrl: this.server.url, adapter, openSocket });
    await this.client.start();
    await quiet();
  }
}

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

async function setUpTeam(server, [owner, ...members]) {
  const asOwner = (...call) => callApi(server, owner, ...call);
  const team = await asOwner("POST", "/teams", { name: "Simulated" });
  await asOwner("POST", `/teams/${team.id}/billing/local`, { action: "purchase", productId: "monthly" });
  for (const member of members)
    await callApi(server, member, "POST", "/teams/join", { code: team.shareCode });
  await asOwner("POST", `/teams/${team.id}/matches`, fixture);
  await asOwner("POST", `/teams/${team.id}/players`, { name: "Aoi", position: "FW" });
  return { team, asOwner };
}

/** Plays one seeded schedule of edits and faults, lets the network heal, and throws unless all is well. */
export async function runSchedule(seed, { server, sessions, withoutIdempotency = false }) {
  const random = seededRandom(seed);
  const ledger = new Ledger();
  const onServed = (key, config) => ledger.serverTook(key, config);
  const network = new Network({ server, random, onServed, withoutIdempotency });
  const { team, asOwner } = await setUpTeam(server, sessions);
  const devices = sessions.map(() => new SimulatedDevice(server));
  const ranks = new Map();
  let edits = 0;

  async function edit(device) {
    const view = Object.assign((kind) => device.view(kind), { rank: (id) => ranks.get(id) ?? 0 });
    const action = randomEdit(random, view, (edits += 1));
    if (action?.deletes) await device.team.editor.remove(action.kind, action.from);
    else if (action) {
      const id = await device.team.editor.save(action);
      if (!ranks.has(id) && !action.from) ranks.set(id, edits);
      ledger.userMade(device, id, action);
    }
  }

  async function heal() {
    do {
      while (!network.isIdle) await network.step(0);
      for (const device of devices) device.team.wake();
      await quiet();
      while (!network.isIdle) await network.step(0);
    } while (devices.some((device) => device.team.follower.failure));
    for (const device of devices) device.team.wake();
    await quiet();
    while (!network.isIdle) await network.step(0);
  }

  try {
    for (const [index, device] of devices.entries()) {
      await device.hardware.secret.write(JSON.stringify(sessions[index]));
      await device.boot(network);
      await device.account.selectTeam(team.id);
    }
    await heal();

    for (let step = 0; step < steps; step++) {
      const device = random.pick(devices);
      const roll = random.below(1000);
      if (roll < 200) await edit(device);
      else if (roll < 270) device.team.wake();
      else if (roll < 290) await device.boot(network);
      else if (roll < 340) await network.stepSocket(faultRate);
      else if (roll < 342) {
        network.dropSockets();
        await server.restart();
      } else await network.step(faultRate);
      await quiet();
    }
    await heal();

    const stored = new Map();
    for (const kind of simulatedKinds) {
      const records = await asOwner("GET", `/teams/${team.id}/${kinds[kind].path}`);
      for (const record of records) stored.set(record.id, record);
      for (const device of devices) {
        // Read back from the device's store, which is what it would open with tomorrow.
        if (kind === "match") await device.boot(network);
        const { confirmed } = device.team.copy.table(kind);
        assert.equal(
          confirmed.size,
          records.length,
          `a device has other ${kinds[kind].path} than the server`,
        );
        for (const record of records)
          assert.deepEqual(
            { ...record, ...confirmed.get(record.id), id: confirmed.get(record.id)?.id },
            record,
          );
      }
    }
    ledger.check(stored, devices);
    return { edits: ledger.made.length };
  } catch (cause) {
    throw new Error(`Schedule ${seed} failed: ${cause.message}`, { cause });
  } finally {
    for (const device of devices) device.client?.stop();
    await asOwner("DELETE", `/teams/${team.id}`);
  }
}
