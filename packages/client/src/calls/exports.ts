// Not in the package's index, so that it is downloaded with the export screen only.
import type { Api } from "../http/api";

export interface ExportOrder {
  /** For one child's record. */
  playerId: string | undefined;
  photos: boolean;
  language: "en" | "ja";
}

/** `url` is a path on the server. It needs no session, and must be opened within two minutes. */
export function requestExport(
  api: Api,
  teamId: string,
  order: ExportOrder,
): Promise<{ url: string; fileName: string }> {
  return api("POST", `/teams/${teamId}/exports`, order);
}
