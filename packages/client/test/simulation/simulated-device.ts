import assert from "node:assert/strict";
import { kinds } from "@ysr/rules";
import { Client, PlanLimitError } from "../../src";
import { teamLayout } from "../../src/storage/layout";
import { addPhoto, Device } from "../support/device";
import { quiet } from "./network";

const byId = (records) => Object.fromEntries([...records].map((record) => [record.id, record]));

/** The real client on the simulated network. */
export class SimulatedDevice extends Device {
  async boot(network) {
    this.client?.stop();
    this.lastDeletion = undefined;
    const connection = { adapter: network.adapterFor(this), openSocket: network.openSocket };
    this.client = new Client({ ...this.hardware, ...connection, serverUrl: this.server.url });
    await this.client.start();
    await quiet();
  }

  /** As after the browser has cleared the store: the queue was put back, and the copy is fetched again. */
  async bootWithoutCopy(network) {
    const { copy } = teamLayout(this.account.session.user.id, this.team.id);
    this.client.stop();
    await this.hardware.store.commit({ deletePrefixes: [copy] });
    await this.boot(network);
  }

  /** Resolves to the record's id, or to null when the Paywall opens instead. */
  async perform({ kind, from, to, confirmedCuts, deletes, restores, undoMs }) {
    const { editor } = this.team;
    try {
      if (deletes) this.lastDeletion = { kind, from, write: await editor.remove(kind, from, undoMs) };
      if (restores) await editor.undo(this.lastDeletion.write).then(() => (this.lastDeletion = undefined));
      if (deletes || restores) return from.id;
      if (kind === "photo") return await addPhoto(this, to.matchId);
      return await editor.save({ kind, from, to, confirmedCuts });
    } catch (error) {
      if (error instanceof PlanLimitError) return null;
      throw new Error(`saving a ${kind} threw ${error.name}`, { cause: error });
    }
  }

  /** One `saveAll`. Resolves to each record's id. */
  async performTogether(saves) {
    const ids = saves.map(
      ({ kind, from, to }) => from?.id ?? kinds[kind].row?.idOf(to) ?? crypto.randomUUID(),
    );
    await this.team.editor.saveAll(saves.map((save, index) => ({ ...save, id: ids[index] })));
    return ids;
  }

  /** Exactly: a field or a record more or less is a fault. Screens differ only by what is still queued. */
  checkEquals(recordsByKind) {
    for (const [kind, records] of recordsByKind) {
      const expectStored = (found) =>
        assert.deepEqual(byId(found), byId(records), `a device's ${kind} records are not the server's`);
      expectStored(this.team.copy.table(kind).confirmed.values());
      if (this.writes.length === 0) expectStored(this.view(kind).all());
    }
  }
}
