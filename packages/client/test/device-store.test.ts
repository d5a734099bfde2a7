import "fake-indexeddb/auto";
import { describe, expect, test } from "bun:test";
import { indexedDbStore } from "../src/storage/indexeddb-store";
import { openSqliteStore } from "./support/sqlite";

describe.each([
  ["IndexedDB", () => indexedDbStore(crypto.randomUUID())],
  ["SQLite", () => openSqliteStore()],
])("the device store on %s", (_, open) => {
  test("keeps text exactly, and lists a prefix in key order, page by page", async () => {
    const store = open();
    const awkward = JSON.stringify({ memo: "青葉 ⚽😀 'quoted' \"twice\" \\ \n" });
    await store.commit({
      put: [
        ["a/2", awkward],
        ["a/1", "1"],
        ["a/3", "null"],
        ["ab/1", "other"],
        ["a", "bare"],
      ],
    });
    expect(await store.get("a/2")).toBe(awkward);
    expect(await store.get("missing")).toBeUndefined();
    expect(await store.list("a/")).toEqual([
      ["a/1", "1"],
      ["a/2", awkward],
      ["a/3", "null"],
    ]);
    expect(await store.list("a/", { after: "a/1", limit: 1 })).toEqual([["a/2", awkward]]);
  });

  test("deletes before it puts, and only under the prefix", async () => {
    const store = open();
    await store.commit({
      put: [
        ["a/1", "old"],
        ["a/2", "old"],
        ["ab/1", "kept"],
        ["b", "old"],
      ],
    });
    await store.commit({ deletePrefixes: ["a/"], delete: ["b"], put: [["a/2", "new"]] });
    expect(await store.list("")).toEqual([
      ["a/2", "new"],
      ["ab/1", "kept"],
    ]);
  });

  test("changes nothing when an expectation fails", async () => {
    const store = open();
    await store.commit({ put: [["a", "1"]] });
    expect(await store.commit({ expect: [["a", "2"]], delete: ["a"], put: [["b", "1"]] })).toBe(false);
    expect(await store.commit({ expect: [["a", undefined]], put: [["b", "1"]] })).toBe(false);
    expect(await store.list("")).toEqual([["a", "1"]]);
  });

  test("lets one of several racing commits win", async () => {
    const store = open();
    const race = ["x", "y", "z"].map((value) =>
      store.commit({ expect: [["a", undefined]], put: [["a", value]] }),
    );
    expect(await Promise.all(race)).toEqual([true, false, false]);
    expect(await store.get("a")).toBe("x");
  });
});

test("a second tab hears what the first announces, and reads what it stored", async () => {
  const name = crypto.randomUUID();
  const [first, second] = [indexedDbStore(name), indexedDbStore(name)];
  const heard = new Promise((resolve) => second.watch(resolve));
  await first.commit({ put: [["a", "1"]], announce: "a" });
  expect(await heard).toBe("a");
  expect(await second.get("a")).toBe("1");
});
