import { QueryClientProvider, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Team, User } from "@ysr/rules";
import { createContext, type ReactElement, type ReactNode, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Account, AccountState } from "../account/account";
import type { Client, SessionState } from "../account/client";
import type { News } from "../account/news";
import type { OpenTeam } from "../sync/open-team";
import { keys } from "./keys";
import { useRequired } from "./required";

const ClientContext = createContext<Client | undefined>(undefined);
const SessionContext = createContext<SessionState>({ status: "changing" });
const OpenTeamContext = createContext<OpenTeam | undefined>(undefined);

const neverChanges = () => (): void => {};

/** It alone subscribes to the session and the selected team, which each row of a list reads a dozen times. */
export function ClientProvider({ client, children }: { client: Client; children: ReactNode }): ReactElement {
  const session = useStore(client.state);
  const account = session.status === "signedIn" ? session.account.state : undefined;
  const team = useSyncExternalStore(account?.subscribe ?? neverChanges, () => account?.getState().selected);
  return (
    <ClientContext value={client}>
      <SessionContext value={session}>
        <OpenTeamContext value={team ?? undefined}>
          <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
        </OpenTeamContext>
      </SessionContext>
    </ClientContext>
  );
}

export function useOpenTeam(): OpenTeam {
  return useRequired(use(OpenTeamContext), "a selected team");
}

export function useClient(): Client {
  return useRequired(use(ClientContext), "a ClientProvider");
}

export function useSession(): SessionState {
  return use(SessionContext);
}

function useSignedIn(): { account: Account; user: User } {
  const session = useSession();
  return useRequired(session.status === "signedIn" ? session : undefined, "a signed-in account");
}

export function useAccount(): Account {
  return useSignedIn().account;
}

export function useUser(): User {
  return useSignedIn().user;
}

export function useAccountState(): AccountState {
  return useStore(useAccount().state);
}

export function useAccountNews(): News {
  return useStore(useAccount().news.state);
}

/** Has the device's last list as its data while the server is out of reach. */
export function useTeams(): UseQueryResult<Team[]> {
  const account = useAccount();
  return useQuery({ queryKey: keys.teams, queryFn: () => account.fetchTeams() });
}
