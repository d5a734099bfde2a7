// Not in the package's index, so that it is downloaded with the import screen only.
import type { Choices, ImportPreview, ImportSummary } from "@ysr/rules/import/contract";
import { type Api, withKey } from "../http/api";
import type { TeamRequest } from "./team-admin";

/** A picked file, or pasted cells as text. */
export interface ImportSource {
  name: string;
  content: Blob | string;
}

/** The server says nothing while it reads or saves a long file. */
const patient = { timeout: 5 * 60_000 };

function formOf({ name, content }: ImportSource, choices: Choices): FormData {
  const form = new FormData();
  form.append("name", name);
  form.append("choices", JSON.stringify(choices));
  form.append("file", content);
  return form;
}

export function previewImport(
  api: Api,
  teamId: string,
  source: ImportSource,
  choices: Choices,
): Promise<ImportPreview> {
  return api("POST", `/teams/${teamId}/imports/preview`, formOf(source, choices), { timeout: 60_000 });
}

export function runImport(
  { api, teamId, key }: TeamRequest,
  source: ImportSource,
  choices: Choices,
): Promise<ImportSummary> {
  return api("POST", `/teams/${teamId}/imports`, formOf(source, choices), { ...withKey(key), ...patient });
}

export function fetchImports(api: Api, teamId: string): Promise<ImportSummary[]> {
  return api("GET", `/teams/${teamId}/imports`);
}

export function undoImport(api: Api, teamId: string, importId: string): Promise<ImportSummary> {
  return api("DELETE", `/teams/${teamId}/imports/${importId}`, undefined, patient);
}
