import { CompiledQuery } from "kysely";
import type { Db } from "./tables";

/** Runs `work` all or nothing, and answers only once it is on the disk. */
export type Commit = <Result>(work: (trx: Db) => Promise<Result>) => Promise<Result>;

interface Waiting {
  /** Returns a function to call after the commit, which resolves the caller's promise. */
  run: (trx: Db) => Promise<() => void>;
  reject: (error: unknown) => void;
}

const begin = CompiledQuery.raw("savepoint write");
const undo = CompiledQuery.raw("rollback to write");
const end = CompiledQuery.raw("release write");

async function runInSavepoint(trx: Db, { run, reject }: Waiting): Promise<() => void> {
  await trx.executeQuery(begin);
  const settle = await run(trx).catch(async (error: unknown) => {
    // After a fault of the disk SQLite has undone the whole transaction, so the whole group fails with it.
    await trx.executeQuery(undo).catch(() => Promise.reject(error));
    return () => reject(error);
  });
  await trx.executeQuery(end);
  return settle;
}

/**
 * For SQLite, which has one writer, and spends most of a write on flushing it to the disk. Writes that arrive
 * together run one after another and share one flush. Even a refusal waits for it, as it may rest on another.
 */
export function commitInGroups(db: Db): Commit {
  const waiting: Waiting[] = [];

  async function commitGroup(): Promise<void> {
    const group = waiting.splice(0);
    const outcomes: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const write of group) outcomes.push(await runInSavepoint(trx, write));
      });
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(trx: Db): Promise<() => void> {
        const result = await work(trx);
        return () => resolve(result);
      }
      if (waiting.push({ run, reject }) === 1) setImmediate(commitGroup);
    });
}

/** For PostgreSQL, which runs transactions side by side and groups their flushes by itself. */
export function commitSingly(db: Db): Commit {
  return (work) => db.transaction().execute(work);
}
