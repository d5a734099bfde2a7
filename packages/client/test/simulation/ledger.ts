import assert from "node:assert/strict";
import { sameValue, statId } from "@ysr/rules";

/** What users did and what the server took, kept apart from the code under test, to judge the end state by. */
export class Ledger {
  made = [];
  taken = [];
  deleted = new Set();
  keys = new Set();
  parents = new Map();

  userMade(device, id, { kind, to, change }) {
    this.parents.set(id, to.matchId);
    for (const [field, value] of Object.entries(change)) this.made.push({ device, kind, id, field, value });
  }

  /** Only the first success of a key is a write; whatever a repeat does to the data is a fault. */
  serverTook(key, { method, url, data }) {
    if (this.keys.has(key)) return;
    this.keys.add(key);
    if (method === "delete") return void this.deleted.add(url.split("/").at(-1));
    const body = JSON.parse(data);
    const [row] = body.rows ?? [];
    const id = row ? statId({ ...row, matchId: url.split("/")[2] }) : (body.id ?? url.split("/").at(-1));
    for (const [field, value] of Object.entries(row ?? body)) this.taken.push({ id, field, value });
  }

  check(server, devices) {
    const isGone = (id) => this.deleted.has(id) && !server.get(id)?.archived;
    for (const id of this.deleted) assert(!server.has(id) || server.get(id).archived, `${id} is back`);

    for (const device of devices) {
      for (const { refusal, seen, recordId } of device.writes) {
        assert(refusal, `a write to ${recordId} is still waiting`);
        assert(
          [recordId, seen.matchId, seen.playerId].some(isGone),
          `refused for no deletion: ${refusal.message}`,
        );
      }
      for (const { recordId, replaced, theirs } of device.team.notices.all()) {
        const own = this.made.filter((edit) => edit.device === device && edit.id === recordId);
        const isOwn = (field) =>
          own.some((edit) => edit.field === field && sameValue(edit.value, theirs[field]));
        assert(!replaced.some(isOwn), `a notice blames someone else for the user's own edit to ${recordId}`);
      }
    }

    for (const [index, edit] of this.made.entries()) {
      const sameField = (other) => other.id === edit.id && other.field === edit.field;
      const history = this.taken.filter(sameField);
      const turnOf = ({ value }) => history.findIndex((write) => sameValue(write.value, value));
      const label = `${edit.kind}.${edit.field} = ${JSON.stringify(edit.value)}`;
      if (!server.has(edit.id)) {
        const unsent = edit.device.writes.some((write) => write.recordId === edit.id);
        assert(unsent || this.wasDeleted(edit), `${label} vanished with a record that nobody deleted`);
        continue;
      }
      assert.deepEqual(
        server.get(edit.id)[edit.field],
        history.at(-1)?.value,
        `${label}: the last write did not win`,
      );
      assert(turnOf(edit) >= 0, `${label} was lost`);
      const next = this.made
        .slice(index + 1)
        .find((other) => other.device === edit.device && sameField(other));
      assert(!next || turnOf(next) > turnOf(edit), `${label} came after the same device's next edit`);
    }
  }

  wasDeleted({ id }) {
    return [id, this.parents.get(id), ...id.split(":")].some((candidate) => this.deleted.has(candidate));
  }
}
