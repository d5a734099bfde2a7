import { type QueryKey, skipToken, useQuery } from "@tanstack/react-query";
import { type Plan, planAt, type Team } from "@ysr/rules";
import { useEffect, useState } from "react";
import type { Editor } from "../queue/editor";
import type { OpenTeam, SyncStatus } from "../sync/open-team";
import { keys } from "./keys";
import { useRequired } from "./required";
import { useAccountState } from "./session";

export function useOpenTeam(): OpenTeam {
  return useRequired(useAccountState().selected ?? undefined, "a selected team");
}

/** Reads what the sync has published for the selected team, and draws again when `select`'s result changes. */
export function useLocal<Data, Selected = Data>(
  keyOf: (teamId: string) => QueryKey,
  select?: (data: Data) => Selected,
): Selected {
  const queryKey = keyOf(useOpenTeam().id);
  return useRequired(
    useQuery<Data, Error, Selected>({ queryKey, queryFn: skipToken, select }).data,
    "a synced team",
  );
}

export function useSyncStatus(): SyncStatus {
  return useLocal(keys.status);
}

/** The selected team's settings, members and entitlement. Needs the stage "ready". */
export function useTeam(): Team {
  return useLocal(keys.details);
}

export function useEditor(): Editor {
  return useOpenTeam().editor;
}

const longestTimerMs = 2 ** 31 - 1;

/** Turns to "free" at the moment of expiry, with or without a network. */
export function usePlan(): Plan {
  const { entitlement } = useTeam();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const expiry = entitlement.expiresAt === null ? 0 : Date.parse(entitlement.expiresAt);
    if (expiry <= now) return undefined;
    const timer = setTimeout(() => setNow(Date.now()), Math.min(expiry - Date.now(), longestTimerMs));
    return () => clearTimeout(timer);
  }, [entitlement.expiresAt, now]);
  return planAt(entitlement, now);
}
