import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { fixture, noAnswer, until } from "./support/device";

const club = clubForFile();

async function addMatches(device, count) {
  await device.team.editor.saveAll(Array.from({ length: count }, () => ({ kind: "match", to: fixture })));
  await device.sync();
}

test("a burst of pushed changes is stored in a few commits", async () => {
  const { coach, parent } = await club.team({ sockets: true });
  await addMatches(coach, 1);
  await until(() => parent.view("match").all().length === 1);
  const { store } = parent.hardware;
  const commit = store.commit.bind(store);
  const sizes = [];
  parent.team.copy.store.commit = (batch) => (sizes.push(batch.put.length), commit(batch));

  await addMatches(coach, 300);
  await until(() => parent.view("match").all().length === 301);
  expect(sizes.length).toBeWithin(1, 30);
});

test("a long catch-up asks for a page while it stores the last, and keeps that one if the signal goes", async () => {
  const { coach, parent } = await club.team();
  parent.isOnline = false;
  for (let turn = 0; turn < 5; turn++) await addMatches(coach, 420);

  const heldAtEachAsking = [];
  parent.intercept = (config, send) => {
    if (!config.url.includes("/changes")) return send();
    if (heldAtEachAsking.push(parent.view("match").all().length) === 2) throw noAnswer(config);
    return send();
  };
  await expect(parent.reconnect()).rejects.toThrow();
  await parent.sync();
  expect(heldAtEachAsking.slice(0, 3)).toEqual([0, 0, 2000]);
  expect(parent.view("match").all()).toHaveLength(2100);
});
