import "fake-indexeddb/auto";
import { Database } from "bun:sqlite";
import { afterEach, expect, mock, spyOn, test } from "bun:test";
import { deleteDB } from "idb";
import { indexedDbStore } from "../src/storage/indexeddb-store";
import { sqliteStore } from "../src/storage/sqlite-store";
import { clubForFile } from "./support/club";
import { fixture, newHardware, until } from "./support/device";

const club = clubForFile();
afterEach(() => mock.restore());

/** A member's browser, synced and then out of signal. */
async function offlineBrowser() {
  const { parent, team, stored } = await club.team();
  const name = crypto.randomUUID();
  const browser = await club.device({ hardware: { ...newHardware(), store: indexedDbStore(name) } });
  await browser.client.signIn(parent.login);
  await browser.account.selectTeam(team.id);
  await browser.sync();
  browser.isOnline = false;
  return { browser, name, stored, news: () => browser.account.news.state.getState() };
}

test("a connection that was closed with no event is opened again, each time", async () => {
  const used = spyOn(IDBDatabase.prototype, "transaction");
  const store = indexedDbStore(crypto.randomUUID());
  const heard = mock();
  store.watch(heard);
  await store.commit({ put: [["a", "0"]] });
  for (const value of ["1", "2"]) {
    used.mock.contexts.at(-1).close();
    await Promise.all([store.commit({ put: [["a", value]] }), store.list("")]);
    used.mock.contexts.at(-1).close();
    expect(await store.get("a")).toBe(value);
  }
  expect(heard).not.toHaveBeenCalled();
});

test("a cleared store is told of, and gets its unsent edits and drafts back", async () => {
  const { browser, name, stored, news } = await offlineBrowser();
  await browser.create("match", fixture);
  await browser.team.drafts.set("memo", { memo: "Half typed" });
  await deleteDB(name);
  await until(() => news().wasCleared);
  await browser.create("match", fixture);

  browser.isOnline = true;
  await (await browser.start()).sync();
  expect(await stored("matches")).toHaveLength(2);
  expect(browser.view("match").all()).toHaveLength(2);
  expect(browser.team.drafts.get("memo")).toEqual({ memo: "Half typed" });
});

test("an edit that another tab queues is counted, in a team that this tab never opened", async () => {
  const { browser, name, news } = await offlineBrowser();
  const tab = await club.device({ hardware: { ...browser.hardware, store: indexedDbStore(name) } });
  await tab.account.createTeam({ name: "Blue U12" });
  await tab.sync();
  tab.isOnline = false;
  await tab.create("match", fixture);
  await until(() => news().backlogs[0]?.name);
  expect(news().backlogs).toMatchObject([{ name: "Blue U12", waiting: 1 }]);
});

test("a full store refuses the save and says why, until a save works", async () => {
  const { browser, news } = await offlineBrowser();
  const put = spyOn(IDBObjectStore.prototype, "put").mockImplementation(() => {
    throw new DOMException("No room", "QuotaExceededError");
  });
  await expect(browser.create("match", fixture)).rejects.toMatchObject({ reason: "full" });
  expect([news().storeFailure.reason, browser.writes]).toEqual(["full", []]);
  put.mockRestore();
  await browser.create("match", fixture);
  expect(news().storeFailure).toBeNull();
});

test("a phone's full database is told from other failures", async () => {
  const database = new Database(":memory:");
  database.run("pragma max_page_count = 4");
  const store = sqliteStore(
    Promise.resolve({
      execAsync: async (sql) => void database.run(sql),
      runAsync: async (sql, params) => database.query(sql).run(...params),
      withTransactionAsync: (task) => task(),
    }),
  );
  await expect(store.commit({ put: [["a", "x".repeat(100_000)]] })).rejects.toMatchObject({ reason: "full" });
  database.close();
  await expect(store.commit({ put: [["a", "x"]] })).rejects.toMatchObject({ reason: "failed" });
});
