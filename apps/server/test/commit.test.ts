import { describe, expect, setDefaultTimeout, test } from "bun:test";
import { sql } from "kysely";
import { times } from "./support/client";
import { postgresUrl } from "./support/database";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

async function notebook(site) {
  const { db, commit } = (await site.start()).parts;
  await sql`create table notes (text text, "userId" text references users deferrable initially deferred)`.execute(
    db,
  );
  return {
    db,
    /** `then` runs after the note is written, in its transaction. */
    write: (text, then = async (_trx) => {}) =>
      commit(async (trx) => {
        await trx.insertInto("notes").values({ text }).execute();
        await then(trx);
        return text;
      }).catch((error) => error.code ?? error.message),
    read: async () =>
      (await db.selectFrom("notes").select("text").orderBy("text").execute()).map(({ text }) => text),
  };
}

test("a refused write leaves nothing, and takes nothing from those that arrived with it", async () => {
  await using site = await installation();
  const notes = await notebook(site);
  const refuse = () => Promise.reject(new Error("refused"));
  const answers = await Promise.all([notes.write("a"), notes.write("b", refuse), notes.write("c")]);
  expect(answers).toEqual(["a", "refused", "c"]);
  expect(await notes.read()).toEqual(["a", "c"]);
});

describe.if(postgresUrl === undefined)("writes that share a commit on SQLite", () => {
  test("are not acknowledged when it fails", async () => {
    await using site = await installation();
    const notes = await notebook(site);
    const spoilCommit = (trx) => trx.updateTable("notes").set({ userId: "nobody" }).execute();
    const answers = await Promise.all([notes.write("a"), notes.write("b", spoilCommit)]);
    expect(answers).toEqual(["SQLITE_CONSTRAINT_FOREIGNKEY", "SQLITE_CONSTRAINT_FOREIGNKEY"]);
    expect([await notes.write("c"), await notes.read()]).toEqual(["c", ["c"]]);
  });

  test("are stored exactly if acknowledged when the disk fills up among them", async () => {
    await using site = await installation();
    const notes = await notebook(site);
    await sql`pragma max_page_count = 1`.execute(notes.db);
    const answers = await times(3, (index) =>
      notes.write(index === 1 ? "x".repeat(100_000) : `note ${index}`),
    );
    expect(answers[1]).toBe("SQLITE_FULL");
    expect(await notes.read()).toEqual(answers.filter((answer) => answer !== "SQLITE_FULL"));
    expect(await notes.write("later")).toBe("later");
  });
});
