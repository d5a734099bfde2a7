import { useQuery } from "@tanstack/react-query";
import { ApiError, previewInvitation, useClient } from "@ysr/client";
import type { InvitationPreview } from "@ysr/rules";
import { useState } from "react";
import { startAt } from "../common/navigation";

interface Invitation {
  preview: InvitationPreview | undefined;
  /** The link was replaced or mistyped, or its team is gone. */
  isDead: boolean;
  /** Any other reason why it could not be read or accepted. */
  failure: unknown;
  isJoining: boolean;
  /** Joins as whoever is signed in at that moment, and opens the team's matches. */
  join: () => void;
  reload: () => void;
}

export function useInvitation(secret: string): Invitation {
  const client = useClient();
  const { data, error, refetch } = useQuery({
    queryKey: ["invitation", secret],
    queryFn: () => previewInvitation(client.api, secret),
    gcTime: 0,
  });
  // Not a mutation, since signing in on the way empties React Query's caches.
  const [attempt, setAttempt] = useState<{ isJoining: boolean; error?: unknown }>({ isJoining: false });

  function join(): void {
    setAttempt({ isJoining: true });
    client.account?.joinTeam(secret).then(
      () => startAt("/"),
      (refusal: unknown) => setAttempt({ isJoining: false, error: refusal }),
    );
  }

  const failure = attempt.error ?? error;
  const isDead = failure instanceof ApiError && failure.code === "code_not_found";
  return { preview: data, isDead, failure, isJoining: attempt.isJoining, join, reload: () => void refetch() };
}
