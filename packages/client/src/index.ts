export type { Account } from "./account/account";
export { Client, type SessionState } from "./account/client";
export type { Backlog, News } from "./account/news";
export * from "./calls/account";
export * from "./calls/billing";
export * from "./calls/calendar";
export * from "./calls/bin";
export * from "./calls/history";
export * from "./calls/photos";
export * from "./calls/server";
export * from "./calls/team-admin";
export { unsentVersion } from "./copy/overlay";
export type { TableView } from "./copy/table";
export * from "./hooks/live";
export { PauseWhile, usePause } from "./hooks/pause";
export * from "./hooks/queue";
export * from "./hooks/records";
export * from "./hooks/session";
export { useOpenTeam } from "./hooks/session";
export {
  useCanEdit,
  useEditor,
  useMyChildIds,
  usePlan,
  useRevision,
  useSyncStatus,
  useTeam,
} from "./hooks/team";
export type { Api } from "./http/api";
export { ApiError } from "./http/api-error";
export type { PhotoFiles, Platform, SecretStore } from "./platform";
export type { Editor, Save } from "./queue/editor";
export { missingFor } from "./queue/missing";
export { PlanLimitError } from "./queue/plan-guard";
export { planScoreSave } from "./queue/score-save";
export {
  fieldsAfter,
  isTo,
  isWithin,
  parentOf,
  type Notice,
  type PhotoFile,
  type Refusal,
  type Write,
} from "./queue/write";
export type { DeviceStore } from "./storage/device-store";
export { StoreError } from "./storage/store-error";
export type { OpenTeam, SyncStatus } from "./sync/open-team";
