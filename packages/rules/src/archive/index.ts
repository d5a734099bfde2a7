// Only the server imports this, so none of it is in the app's download.
export * from "./rows";
export { cellsOf, headingsOf, languages, type RowOf, type TableName, tableNames } from "./tables";
