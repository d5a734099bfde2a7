import { useAccountState, useSession } from "@ysr/client";
import { Loading, useTapShield } from "@ysr/ui";
import { type Href, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { startAt } from "../common/navigation";
import { Coverable } from "./Coverable";
import { EditorsOnly } from "./EditorsOnly";
import { FirstSync } from "./FirstSync";

/** The routes that are only for changing records. */
const formRoute = /\/(new|edit)$|^match\/\[id\]\/stats$|^(import|export)$/;

function LeaveFor({ href }: { href: Href }): ReactNode {
  useFocusEffect(useCallback(() => startAt(href), [href]));
  return null;
}

function TeamGate({ children }: { children: ReactNode }): ReactNode {
  const { selected } = useAccountState();
  if (!selected) return <LeaveFor href="/teams" />;
  // The key drops whatever a screen held of the team before.
  return <FirstSync key={selected.id}>{children}</FirstSync>;
}

/**
 * A route's folder says who may see it: anyone in (public), the signed-out in (auth), the signed-in in
 * (account). Every other route gets a selected team whose local copy is ready.
 */
export function RouteGate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const { status } = useSession();
  useTapShield();
  const signedIn = status === "signedIn";
  const screen = <Coverable>{children}</Coverable>;
  if (route.startsWith("(public)") || route === "+not-found") return screen;
  if (status === "changing") return <Loading />;
  if (route.startsWith("(auth)")) return signedIn ? <LeaveFor href="/" /> : screen;
  if (!signedIn) return <LeaveFor href="/sign-in" />;
  if (route.startsWith("(account)")) return screen;
  return <TeamGate>{formRoute.test(route) ? <EditorsOnly>{screen}</EditorsOnly> : screen}</TeamGate>;
}
