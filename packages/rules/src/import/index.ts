// Reading a file's cells. Only the server imports this, so none of it is in the app's download.
export { planArchive } from "./archive-plan";
export { type ArchiveCells, isArchive } from "./archive-rows";
export { Asking } from "./asking";
export { type Cell, excerpt, filledCells, sameAsAbove, type Sheet } from "./cells";
export { countHeadings } from "./headings";
export { type ImportPlan, planImport } from "./plan";
export type { PlannedRecord } from "./planned";
export { nothingRead, readSheets } from "./read";
export type { TeamRecords } from "./team-facts";
export { clockTime } from "./times";
