import assert from "node:assert/strict";
import { blankStat, sameValue } from "@ysr/rules";
import { fixture } from "../support/device";
import { checkCameBackWhole, checkDeleterSaw } from "./bin-watch";
import { cellsMeant, cellsOf } from "./cells";
import { isConsequence } from "./consequences";

const describe = (kind, cell, value) => `${kind}.${cell} = ${JSON.stringify(value)}`;
const isSameCell = (a, b) => a.device === b.device && a.id === b.id && a.cell === b.cell;

/**
 * What users entered, beside each version of a record that the server stored. It never reads a request,
 * so it holds however the client sends its writes.
 */
export class Ledger {
  /** Each save or deletion, oldest first. */
  actions = [];
  /** Each cell that an action set. */
  entries = [];
  /** The server's records by id, with null for a deleted one. */
  records = new Map();
  everStored = new Set();
  everDeleted = new Set();
  /** Each deleted `record` as it last stood, and the id of the record that it `wentWith`. */
  bin = new Map();
  /** The ids that were deleted for good. */
  erased = new Set();
  /** The entries whose value the server has held. */
  arrived = new Set();
  /** The entries that can change the server no more: each does so once, and never after its device's next one. */
  spent = new Set();
  /** The entries that a restore undid after their device had let go of them. */
  forgiven = new Set();
  /** The ids of the records that a restore took away or brought back. */
  undone = new Set();
  /** The device that last changed each cell on the server. */
  authors = new Map();
  /** The cells in which a device replaced someone else's value that its user had not seen. */
  overruled = [];
  wasRestored = false;

  /** `action` is a save or a deletion with its `device`, its record's `id` and the `writeIds` that it queued. */
  userDid(action) {
    const { device, id } = action;
    if (action.restores) for (const earlier of this.actions) earlier.wasNeverSent &&= earlier.id !== id;
    this.actions.push(action);
    for (const [cell, value] of Object.entries(cellsMeant(action)))
      this.entries.push({ action, device, id, cell, value });
    this.noteArrivals(action.kind, id, this.records.get(id));
  }

  /** Throws unless `device` asked for each of these changes. With no device, they are the team's first records. */
  serverChanged(changes, device) {
    const steps = changes.map(({ type, record, id = record.id }) => {
      const step = { kind: type.split(".")[0], id, before: this.records.get(id), after: record, device };
      this.records.set(id, record ?? null);
      (record ? this.everStored : this.everDeleted).add(id);
      return step;
    });
    for (const [index, step] of steps.entries()) {
      if (step.kind === "team") continue;
      if (device)
        this.explain({ ...step, preceding: steps.slice(0, index), following: steps.slice(index + 1) });
      this.noteArrivals(step.kind, step.id, step.after);
    }
  }

  /** Returns a function to call when the server is restored to this moment. */
  serverBackedUp() {
    const backup = {
      records: new Map(this.records),
      bin: new Map(this.bin),
      arrived: new Set(this.arrived),
      spent: new Set(this.spent),
    };
    return () => {
      for (const [id, record] of this.records)
        if (Boolean(record) !== Boolean(backup.records.get(id))) this.undone.add(id);
      for (const entry of this.entries) {
        const isQueued = entry.device.writes.some((write) => entry.action.writeIds.includes(write.id));
        if (!isQueued && (this.arrived.has(entry) || this.isWithdrawn(entry))) this.forgiven.add(entry);
      }
      Object.assign(this, backup, { wasRestored: true });
    };
  }

  isDeleted(id) {
    return this.records.get(id) === null;
  }

  /** Each person's last word on each cell has reached the server, or is still shown to them as refused. */
  checkNothingLost() {
    for (const entry of this.entries) {
      const { action, device, id, cell, value } = entry;
      const isLast = this.entries.findLast((other) => isSameCell(entry, other)) === entry;
      if (!isLast || this.arrived.has(entry) || this.forgiven.has(entry) || this.isWithdrawn(entry)) continue;
      const holdsIt = ({ seen, changes }) =>
        this.isSame(cellsOf(action.kind, { ...seen, ...changes })[cell], value);
      const isKept = device.writes.some(
        (write) => write.recordId === id && (action.deletes || holdsIt(write)),
      );
      assert(isKept, `${describe(action.kind, cell, value)} was lost`);
    }
  }

  checkNotices(device) {
    // A restore brings back the user's own older values, which the device cannot tell from someone else's.
    if (this.wasRestored) return;
    const notices = device.team.notices.all();
    for (const { kind, id, cell } of this.overruled.filter((other) => other.device === device)) {
      const isTold = notices.some(({ recordId }) => recordId === id);
      assert(isTold || this.isDeleted(id), `no notice tells that ${kind}.${cell} was replaced`);
    }
    for (const { kind, recordId, replaced, theirs } of notices) {
      for (const cell of replaced.filter((name) => typeof theirs[name] === "string")) {
        const sources = this.entries.filter(({ id, value }) => id === recordId && value === theirs[cell]);
        const isOwn = sources.length > 0 && sources.every((entry) => entry.device === device);
        assert(!isOwn, `a notice blames someone else for the user's own edit to ${kind}.${cell}`);
      }
    }
  }

  /** An entry need not arrive when its user then removed it, nor a deletion of what the server lacks. */
  isWithdrawn({ action, device, id, cell }) {
    const { matchId, playerId } = action.from ?? action.to;
    const removesIt = (other) => {
      if (other.deletes) return !other.wasHeld && [id, matchId].includes(other.id);
      if (other.restores) return false;
      if (cell === "kicks") return other.id === id && other.to.kicks.length === 0;
      const cutsRow = other.id === matchId && other.confirmedCuts?.some((cut) => cut.playerId === playerId);
      return cutsRow && cell.startsWith("periods.");
    };
    const later = this.actions.slice(this.actions.indexOf(action) + 1);
    return (
      later.some((other) => other.device === device && removesIt(other)) ||
      (action.deletes && !this.records.get(id))
    );
  }

  explain(step) {
    const { kind, id, before, after, device } = step;
    const binned = after && !before ? this.bin.get(id)?.record : undefined;
    if (binned) checkCameBackWhole(step, this);
    if (after) this.bin.delete(id);
    else if (before) this.noteBinned(step);
    // Two people may each start the same stats row, so a new one is an edit of a blank one.
    const blank = kind === "stat" && !before && blankStat({ ...fixture, id: after.matchId }, after.playerId);
    const old = { ...cellsOf(kind, before ?? binned ?? blank), ...(binned && !blank && { exists: false }) };
    for (const [cell, value] of Object.entries(cellsOf(kind, after))) {
      if (this.isSame(old[cell], value)) continue;
      const own = this.entries.filter((entry) => isSameCell(entry, { device, id, cell }));
      const turn = own.findIndex((entry) => !this.spent.has(entry) && this.isSame(entry.value, value));
      if (turn < 0) {
        const message = `${describe(kind, cell, value)} was not asked for, and replaced ${JSON.stringify(old[cell])}`;
        assert(isConsequence({ ...step, cell, binned }, this), message);
        continue;
      }
      const author = this.authors.get(`${id}/${cell}`) ?? device;
      const wasSeen = own.some(({ action }) =>
        this.isSame(cellsOf(kind, action.from ?? action.blank)[cell], old[cell]),
      );
      if (cell !== "exists" && author !== device && !wasSeen) this.overruled.push({ device, kind, id, cell });
      this.authors.set(`${id}/${cell}`, device);
      for (const entry of own.slice(0, turn + 1)) this.spent.add(entry);
      for (const entry of own.slice(turn + 1)) this.arrived.delete(entry);
    }
    const wasNeverSent = this.actions.some((action) => action.id === id && action.wasNeverSent);
    assert(!after || !wasNeverSent, `a ${kind} that was deleted before it left the device was sent`);
  }

  noteBinned(step) {
    const { kind, id, before, following } = step;
    checkDeleterSaw(step, this);
    // A match's records go just before it, so a record that is followed by it may also have been deleted apart.
    const wasApart = this.actions.some((action) => action.deletes && action.id === id);
    const hasMatchGone = following.some((other) => other.id === before.matchId && !other.after);
    if (kind !== "stat" || hasMatchGone)
      this.bin.set(id, { record: before, wentWith: hasMatchGone && !wasApart ? before.matchId : null });
  }

  noteArrivals(kind, id, record) {
    const cells = cellsOf(kind, record);
    for (const entry of this.entries)
      if (entry.id === id && this.isSame(entry.value, cells[entry.cell])) this.arrived.add(entry);
  }

  /** The server puts null in place of a venue or a kick's taker while it is deleted. */
  isSame(a, b) {
    const living = (value) =>
      value && JSON.parse(JSON.stringify(value), (_key, part) => (this.everDeleted.has(part) ? null : part));
    return sameValue(a, b) || sameValue(living(a), living(b));
  }
}
