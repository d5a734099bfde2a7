import { hashKey, type QueryKey, useQueryClient } from "@tanstack/react-query";
import { isViewer, type Plan, planAt, type Team } from "@ysr/rules";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import type { Editor } from "../queue/editor";
import type { SyncStatus } from "../sync/open-team";
import { keys } from "./keys";
import { usePause } from "./pause";
import { useRequired } from "./required";
import { useOpenTeam, useUser } from "./session";

/** Reads what the sync has published for the selected team, and draws again when `select`'s result changes. */
export function useLocal<Data, Selected = Data>(
  keyOf: (teamId: string) => QueryKey,
  select?: (data: Data) => Selected,
): Selected {
  const cache = useQueryClient().getQueryCache();
  const hash = hashKey(keyOf(useOpenTeam().id));
  const pause = usePause();
  const subscribe = useCallback(
    (redraw: () => void) =>
      cache.subscribe(({ query }) => query.queryHash === hash && pause.whenShown(redraw)),
    [cache, hash, pause],
  );
  function read(): Selected | undefined {
    const data = cache.get<Data>(hash)?.state.data;
    return data !== undefined && select ? select(data) : (data as Selected | undefined);
  }
  return useRequired(useSyncExternalStore(subscribe, read), "a synced team");
}

export function useSyncStatus(): SyncStatus {
  return useLocal(keys.status);
}

/** The selected team's settings, members and entitlement. Needs the stage "ready". */
export function useTeam(): Team {
  return useLocal(keys.details);
}

/** False for a viewer, who must be offered no control that writes. It follows a change of role at once. */
export function useCanEdit(): boolean {
  const { id } = useUser();
  return useLocal(keys.details, (team: Team) => !isViewer(team, id));
}

/** Changes whenever the team does, for what only the server can answer. */
export function useRevision(): number {
  return useLocal(keys.revision);
}

/** The players whom the account has marked as its children. Some may be in the bin. */
export function useMyChildIds(): readonly string[] {
  return useLocal(keys.myChildren);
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
