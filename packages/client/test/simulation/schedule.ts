import assert from "node:assert/strict";
import { canShow, lateKinds } from "../../src/copy/cursor";
import { subjects } from "./edits";
import { Ledger } from "./ledger";
import { Network, quiet } from "./network";
import { carryUnderNewKeys } from "./proxy";
import { seededRandom } from "./random";
import { checkQueue } from "./refusals";
import { SimulatedDevice } from "./simulated-device";
import { ServedTeam } from "./team";

const steps = 120;
const faultRate = 0.15;
const mostStepsToHeal = 5000;

/** A schedule keeps to a few subjects and hazards, so that its edits meet each other often. */
function drawSetting(random) {
  const plan = random.chance(0.2) ? "free" : "family";
  const names = Object.keys(subjects);
  const chosen = [
    plan === "free" ? "photos" : random.pick(names),
    ...names.filter(() => random.chance(0.25)),
  ];
  if (chosen.includes("lengths")) chosen.push("stats");
  if (!chosen.includes("bin") && random.chance(0.25)) chosen.push("bin");
  const backUpAt = random.chance(0.1) ? random.below(steps / 2) : NaN;
  return {
    plan,
    edits: chosen.flatMap((name) => subjects[name]),
    hasProxy: random.chance(0.4),
    // Short pages make a first sync come in parts, as a large team's does.
    pageLimit: random.chance(0.3) ? 4 + random.below(8) : undefined,
    backUpAt,
    restoreAt: backUpAt + 1 + random.below(steps / 2),
  };
}

/** What screens offer only once the first sync has brought the moments and rows. */
const needsLateKinds = (action) =>
  lateKinds.includes(action?.kind) || (action?.deletes && action.kind === "match");

class Schedule {
  ledger = new Ledger();
  editsTried = 0;

  constructor(seed, { server, sessions, withoutIdempotency = false }) {
    const random = seededRandom(seed);
    const setting = drawSetting(random);
    const team = new ServedTeam(server, sessions);
    const onWrite = async (device) => this.ledger.serverChanged(await team.newChanges(), device);
    const writeIds = () => this.ledger.actions.flatMap((action) => action.writeIds);
    const deliver = withoutIdempotency ? carryUnderNewKeys(writeIds) : undefined;
    const network = new Network({
      server,
      random,
      onWrite,
      hasProxy: setting.hasProxy,
      pageLimit: setting.pageLimit,
      deliver,
    });
    const devices = sessions.map(() => new SimulatedDevice(server));
    Object.assign(this, { sessions, random, setting, team, network, devices });
  }

  async setUp() {
    const { team } = this;
    await team.create(this.setting.plan);
    this.ledger.serverChanged(await team.firstRecords());
    for (const [index, device] of this.devices.entries()) {
      await device.hardware.secret.write(JSON.stringify(this.sessions[index]));
      await device.boot(this.network);
      await device.account.selectTeam(team.id);
    }
    await this.heal();
  }

  async play() {
    const { random, network, setting } = this;
    for (let step = 0; step < steps; step++) {
      if (step === setting.backUpAt) await this.backUp();
      if (step === setting.restoreAt) await this.restore();
      const device = random.pick(this.devices);
      const roll = random.below(1000);
      if (roll < 200) await this.edit(device);
      else if (roll < 280) {
        device.isOnline = random.chance(0.75);
        device.team.wake();
      } else if (roll < 300) await device.boot(network);
      else if (roll < 350) await network.stepSocket(faultRate);
      else if (roll < 352) {
        network.dropSockets();
        await this.team.restartServer();
      } else if (roll < 365 && setting.pageLimit) await device.bootWithoutCopy(network);
      else await network.step(faultRate);
      await quiet();
    }
    await this.heal();
  }

  async edit(device) {
    const { random, ledger, setting } = this;
    if (!canShow(device.team.copy.cursor)) return;
    const view = (kind) => device.view(kind);
    // In the order of their making, because ids differ from run to run.
    const rank = ({ id }) => ledger.actions.findIndex((action) => action.id === id && !action.from);
    const any = (kind) =>
      random.pick(
        view(kind)
          .all()
          .toSorted((a, b) => rank(a) - rank(b)),
      );
    const chosen = random.pick(setting.edits)({
      random,
      view,
      any,
      lastDeletion: device.lastDeletion,
      phone: `phone ${this.devices.indexOf(device)}`,
      plan: setting.plan,
      n: ++this.editsTried,
    });

    if (!view("stat").loaded && (chosen?.together ?? [chosen].flat()).some(needsLateKinds)) return;
    if (chosen?.inBin) return this.visitBin(chosen.inBin);
    if (chosen?.together) return this.saveTogether(device, chosen.together);
    for (const action of [chosen].flat().filter(Boolean)) {
      const wasNeverSent =
        action.deletes &&
        action.kind === "photo" &&
        !ledger.everStored.has(action.from.id) &&
        !this.network.carriesFileFrom(device);
      const queued = new Set(device.writes.map((write) => write.id));
      const under = (kind) => view(kind).under(action.from.id);
      const shown = action.deletes && [action.from, ...["video", "photo", "stat", "moment"].flatMap(under)];
      const id = await device.perform(action);
      const wasHeld = action.deletes && device.lastDeletion.write.heldMs !== undefined;
      const writeIds = device.writes.map((write) => write.id).filter((writeId) => !queued.has(writeId));
      if (id) ledger.userDid({ ...action, device, id, writeIds, wasNeverSent, shown, wasHeld });
      await quiet();
    }
  }

  async saveTogether(device, saves) {
    const queued = new Set(device.writes.map((write) => write.id));
    const ids = await device.performTogether(saves);
    for (const [index, id] of ids.entries()) {
      const writes = device.writes.filter((write) => write.recordId === id && !queued.has(write.id));
      this.ledger.userDid({ ...saves[index], device, id, writeIds: writes.map((write) => write.id) });
    }
    await quiet();
  }

  /** "Recently deleted" needs a connection, so the owner uses it past the simulated network. */
  async visitBin(choice) {
    const { team, ledger, random } = this;
    const entry = random.pick(await team.call("GET", "/bin"));
    if (!entry || (entry.kind === "photo" && this.setting.plan === "free")) return;
    const { id, kind } = entry;
    const { record: from } = ledger.bin.get(id);
    if (choice === "erase") {
      ledger.erased.add(id);
      await team.call("DELETE", `/bin/${id}`);
      return;
    }
    await team.call("POST", `/bin/${id}/restore`);
    const device = { writes: [] };
    if (!from.archived) ledger.userDid({ kind, id, from, restores: true, device, writeIds: [] });
    ledger.serverChanged(await team.newChanges(), device);
  }

  async backUp() {
    this.network.dropSockets();
    await this.team.backUp();
    this.noteRestore = this.ledger.serverBackedUp();
  }

  async restore() {
    await this.network.outage();
    await this.team.restore();
    this.noteRestore();
  }

  /** Runs a faultless network until the devices have nothing more to send. */
  async heal() {
    const { network, devices } = this;
    let stepsTaken = 0;
    const drain = async () => {
      await quiet();
      while (!network.isIdle) {
        assert(++stepsTaken < mostStepsToHeal, "the devices never come to rest");
        await network.step(0);
      }
    };
    for (const device of devices) device.isOnline = true;
    await drain();
    for (let served; served !== network.writesServed;) {
      served = network.writesServed;
      for (const device of devices) device.team.wake();
      await drain();
    }
  }

  async check() {
    const { ledger } = this;
    const stored = await this.team.recordsByKind();
    for (const device of this.devices) {
      checkQueue(device, ledger);
      ledger.checkNotices(device);
    }
    ledger.checkNothingLost();
    for (const device of this.devices) {
      device.checkEquals(stored);
      // Again as read back from the device's store, which is what it would open with tomorrow.
      await device.boot(this.network);
      device.checkEquals(stored);
    }
  }
}

/** Plays one seeded schedule of edits and faults, lets the network heal, and throws unless all is well. */
export async function runSchedule(seed, world) {
  const schedule = new Schedule(seed, world);
  try {
    await schedule.setUp();
    await schedule.play();
    await schedule.check();
    return { edits: schedule.ledger.actions.length };
  } catch (cause) {
    throw new Error(`Schedule ${seed} failed: ${cause.message}`, { cause });
  } finally {
    for (const device of schedule.devices) device.client?.stop();
    await schedule.team.remove();
  }
}
