import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();
const passOn = (_, send) => send();

/** Rewrites the feed's changes, as a server of another version would give them. */
function rewritingFeed(rewrite) {
  return async (config, send) => {
    const response = await send();
    if (!config.url.includes("/changes")) return response;
    const page = JSON.parse(response.data);
    return { ...response, data: JSON.stringify({ ...page, changes: page.changes.map(rewrite) }) };
  };
}

test("kinds and fields of a newer server are passed over, and kept for the updated app", async () => {
  const { coach, parent, stored } = await club.team();
  const venueId = await coach.create("venue", { name: "Riverside" });
  const id = await coach.create("match", fixture);
  await coach.sync();
  parent.intercept = rewritingFeed((change) => ({
    ...change,
    type: change.type.replace("venue", "trophy"),
    record: { ...change.record, weather: "rain" },
  }));
  await parent.sync();
  await parent.edit("match", id, { memo: "Still editable" });
  await (await parent.start()).sync();
  expect([parent.view("venue").all(), parent.writes]).toEqual([[], []]);
  expect(await stored(`matches/${id}`)).toMatchObject({ memo: "Still editable" });
  const entries = new Map(await parent.hardware.store.list(`${parent.userId}/copy/${parent.team.id}/`));
  const entry = (name) => JSON.parse(entries.get(`${parent.userId}/copy/${parent.team.id}/${name}`));
  expect([entry(`trophy/${venueId}`).name, entry(`match/${id}`).weather]).toEqual(["Riverside", "rain"]);
});

test("a record stored before a field existed has its default, so an edit leaves others' value alone", async () => {
  const { coach, parent, stored } = await club.team();
  const id = await coach.create("venue", { name: "Riverside" });
  await coach.sync();
  parent.intercept = rewritingFeed(({ record: { address: _address, ...record }, ...change }) => ({
    ...change,
    record,
  }));
  await parent.sync();
  parent.intercept = passOn;
  await (await parent.start()).sync();
  expect(parent.view("venue").get(id).address).toBe("");

  parent.isOnline = false;
  await parent.edit("venue", id, { name: "Riverside Park" });
  await coach.edit("venue", id, { address: "1 River Road" });
  await coach.sync();
  await parent.reconnect();
  expect(await stored(`venues/${id}`)).toMatchObject({ name: "Riverside Park", address: "1 River Road" });
});

test("an edit with a field that the server lacks waits with the reason, holds up no other, and arrives after its update", async () => {
  const { parent, stored } = await club.team();
  parent.intercept = (config, send) => {
    config.data &&= config.data.replace('"memo"', '"unheardOf"');
    return send();
  };
  await parent.create("match", { ...fixture, opponent: "Waits", memo: "Kept" });
  await parent.create("match", fixture);
  await parent.sync();
  expect(await stored("matches")).toMatchObject([{ opponent: "Red FC" }]);
  expect(parent.writes).toMatchObject([{ refusal: { code: "server_outdated" } }]);
  parent.intercept = passOn;
  await parent.sync();
  expect((await stored("matches")).map(({ memo }) => memo).sort()).toEqual(["", "Kept"]);
});

test("a server without the call for writes is not taken to have deleted the records", async () => {
  const { parent } = await club.team();
  parent.intercept = (config, send) => {
    config.url = config.url.replace("/writes", "/unheard-of");
    return send();
  };
  await parent.create("match", fixture);
  await parent.sync();
  expect(parent.writes.map((write) => write.refusal)).toEqual([undefined]);
  expect(parent.team.sender.failure.code).toBe("server_outdated");
});

test("an app that is too old keeps its copy and its queue, and goes on after its update", async () => {
  const { parent, syncAll, stored } = await club.team();
  await parent.create("venue", { name: "Riverside" });
  await syncAll();
  parent.intercept = (config, send) => {
    config.headers.set("App-Version", "0.0.1");
    return send();
  };
  await parent.create("match", fixture);
  expect(await parent.sync().catch((error) => error.code)).toBe("app_outdated");
  expect([parent.view("venue").all().length, parent.writes.map((write) => write.refusal)]).toEqual([
    1,
    [undefined],
  ]);
  parent.intercept = passOn;
  await parent.sync();
  expect(await stored("matches")).toHaveLength(1);
});
