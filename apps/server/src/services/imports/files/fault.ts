import type { FileFault } from "@ysr/rules/import/contract";

/** Why a whole file cannot be read. */
export class BadFile extends Error {
  constructor(
    readonly fault: FileFault,
    readonly row?: number,
  ) {
    super(fault);
  }
}
