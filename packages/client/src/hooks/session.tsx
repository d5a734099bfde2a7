import { QueryClientProvider, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Team, User } from "@ysr/rules";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useStore } from "zustand";
import type { Account, AccountState } from "../account/account";
import type { Client, SessionState } from "../account/client";
import type { News } from "../account/news";
import { keys } from "./keys";
import { useRequired } from "./required";

const ClientContext = createContext<Client | undefined>(undefined);

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }): ReactElement {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  return useRequired(use(ClientContext), "a ClientProvider");
}

export function useSession(): SessionState {
  return useStore(useClient().state);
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
