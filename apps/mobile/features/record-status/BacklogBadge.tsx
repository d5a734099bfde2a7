import type { Backlog } from "@ysr/client";
import type { ReactNode } from "react";
import { SyncBadge } from "./SyncBadge";

/** Nothing for a team of which the server has everything. */
export function BacklogBadge({ backlog }: { backlog: Backlog | undefined }): ReactNode {
  return backlog && <SyncBadge mark={backlog.refused > 0 || backlog.isLost ? "refused" : "waiting"} />;
}
