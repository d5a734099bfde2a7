import { useMutation } from "@tanstack/react-query";
import { ApiError, useAccount, useOpenTeam, useTeam } from "@ysr/client";
import { Button, ErrorCard, Notice } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { useConfirmed } from "../common/useConfirmed";
import { useIsOwner } from "../common/useIsOwner";
import { JoinTeamSheet } from "../team-select/JoinTeamSheet";
import { memberName } from "../record-status/members";

function failureText(error: Error): string {
  const isStillThere = error instanceof ApiError && error.code === "id_taken";
  return isStillThere ? t("sync.lost.stillThere") : errorMessage(error);
}

/** The ways out when a restored server has no such team, or not this member. */
export function LostTeam(): ReactNode {
  const account = useAccount();
  const team = useTeam();
  const openTeam = useOpenTeam();
  const isOwner = useIsOwner();
  const { run } = useConfirmed();
  const [joining, setJoining] = useState(false);
  const putBack = useMutation({ mutationFn: () => account.putTeamBack(team) });

  function forget(): void {
    const question = {
      title: t("sync.lost.forgetTitle", { name: team.name }),
      message: t("sync.lost.forgetMessage"),
      confirmLabel: t("common.remove"),
      destructive: true,
    };
    void run(question, () => account.forgetTeam(team.id));
  }

  function joined(): void {
    setJoining(false);
    openTeam.wake();
  }

  return (
    <>
      <Notice tone="warning" title={t("sync.restored.title")}>
        {isOwner ? t("sync.lost.owner") : t("sync.lost.member", { name: memberName(team, team.ownerId) })}
      </Notice>
      {putBack.error && <ErrorCard message={failureText(putBack.error)} />}
      {isOwner && (
        <Button loading={putBack.isPending} onPress={() => putBack.mutate()}>
          {t("sync.lost.putBack")}
        </Button>
      )}
      <Button variant={isOwner ? "secondary" : "primary"} onPress={() => setJoining(true)}>
        {t("teams.join")}
      </Button>
      <Button variant="outline" onPress={forget}>
        {t("sync.lost.forget")}
      </Button>
      {joining && <JoinTeamSheet onClose={() => setJoining(false)} onEntered={joined} />}
    </>
  );
}
