/** The device could not read or write its own storage, which has nothing to do with the signal. */
export class StoreError extends Error {
  constructor(
    readonly reason: "full" | "failed",
    cause: unknown,
  ) {
    super(String(cause), { cause });
  }
}
