import type { Api } from "../http/api";

export interface ServerFacts {
  billing: "local" | "stores";
  stores: string[];
  /** The operator's own pages. */
  links?: Partial<Record<"privacy" | "terms" | "support", string>>;
}

export function fetchServerFacts(api: Api): Promise<ServerFacts> {
  return api("GET", "/health");
}
