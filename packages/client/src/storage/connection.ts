import { type DBSchema, type IDBPDatabase, openDB } from "idb";
import { StoreError } from "./store-error";

// Chrome aborts an opening that starts while it is still clearing the site's data.
const reopenAfterMs = 1000;

/** Runs a task on the database. A task may be run twice. Rejects with a `StoreError`. */
export type Connection<Schema extends DBSchema> = <Result>(
  task: (database: IDBPDatabase<Schema>) => Promise<Result>,
) => Promise<Result>;

function isNamed(error: unknown, ...names: string[]): boolean {
  return error instanceof DOMException && names.includes(error.name);
}

/**
 * An IndexedDB connection that opens again when the browser has closed it. Safari does that to a page in the
 * background, often with no event. `onCleared` is called when the database turns out to have been deleted.
 */
export function connectTo<Schema extends DBSchema>(
  name: string,
  create: (database: IDBPDatabase<Schema>) => void,
  onCleared?: () => void,
): Connection<Schema> {
  let current: Promise<IDBPDatabase<Schema>> | undefined;
  let hasExisted = false;

  async function open(): Promise<IDBPDatabase<Schema>> {
    let isNew = false;
    const database = await openDB<Schema>(name, 1, {
      upgrade(created) {
        isNew = true;
        create(created);
      },
      blocking: reopen,
      terminated: reopen,
    });
    if (isNew && hasExisted) onCleared?.();
    hasExisted = true;
    return database;
  }

  function drop(): void {
    current?.then((database) => database.close()).catch(() => {});
    current = undefined;
  }

  // Opens unasked, so that a cleared database is noticed before the next save. A failure is met again then.
  function reopen(): void {
    drop();
    setTimeout(() => attempt(async () => {}).catch(() => {}), reopenAfterMs);
  }

  const attempt: Connection<Schema> = async (task) => {
    const used = (current ??= open());
    try {
      return await task(await used);
    } catch (error) {
      if (current === used) drop();
      throw error;
    }
  };

  return (task) =>
    attempt(task)
      .catch((error: unknown) => {
        if (isNamed(error, "InvalidStateError", "UnknownError", "AbortError")) return attempt(task);
        throw error;
      })
      .catch((error: unknown) => {
        throw new StoreError(isNamed(error, "QuotaExceededError") ? "full" : "failed", error);
      });
}
