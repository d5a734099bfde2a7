import { useAccount, useClient, useTeams, useUser } from "@ysr/client";
import type { Team } from "@ysr/rules";
import { Button, ErrorCard, Loading, type Option, Select, Sheet, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { useConfirmed } from "../common/useConfirmed";
import { SubscriptionWarning } from "../plan/SubscriptionWarning";

const DELETE = "delete";

function fatesOf({ members, ownerId }: Team): Option<string>[] {
  const heirs = members.filter(({ userId }) => userId !== ownerId);
  return [
    ...heirs.map(({ userId, displayName }) => ({
      value: userId,
      label: t("account.delete.handTo", { name: displayName }),
    })),
    { value: DELETE, label: t("account.delete.deleteTeam") },
  ];
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const account = useAccount();
  const user = useUser();
  const { data: teams = [], error, isFetchedAfterMount, refetch } = useTeams();
  const { run, busy } = useConfirmed();
  /** By team: the new owner's id, or `DELETE`. No team has a default. */
  const [fates, setFates] = useState<Record<string, string>>({});
  const [tried, setTried] = useState(false);
  const owned = teams.filter(({ ownerId }) => ownerId === user.id);

  async function deleteAccount(): Promise<void> {
    const choices = owned.map(({ id }) => [
      id,
      fates[id] === DELETE ? { delete: true } : { handOverTo: fates[id] },
    ]);
    await client.deleteAccount(account, Object.fromEntries(choices));
  }

  async function ask(): Promise<void> {
    setTried(true);
    if (owned.some(({ id }) => !fates[id])) return;
    const count = account.unsentWrites().length;
    const question = {
      title: t("account.delete.confirmTitle"),
      message: [t("account.delete.final"), count > 0 && t("team.leave.unsent", { count })]
        .filter(Boolean)
        .join("\n\n"),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    // A refusal means that a team or its members have changed meanwhile.
    if (!(await run(question, deleteAccount))) await refetch();
  }

  const button = (
    <Button variant="danger" loading={busy} disabled={!isFetchedAfterMount || error !== null} onPress={ask}>
      {t("account.delete.submit")}
    </Button>
  );
  return (
    <Sheet open title={t("account.delete.title")} onClose={onClose} footer={button}>
      <Text>{t("account.delete.message")}</Text>
      {/* Every team, since whoever bought a plan goes on paying after handing the team over. */}
      <SubscriptionWarning teams={teams} />
      {owned.length > 0 && <Text>{t("account.delete.choose")}</Text>}
      {owned.map((team) => (
        <Select
          key={team.id}
          label={team.name}
          placeholder={t("account.delete.placeholder")}
          options={fatesOf(team)}
          value={fates[team.id] ?? ""}
          error={tried && !fates[team.id] ? t("account.delete.unchosen") : undefined}
          onChange={(fate) => setFates({ ...fates, [team.id]: fate })}
        />
      ))}
      {!isFetchedAfterMount && <Loading />}
      {error && <ErrorCard message={errorMessage(error)} onRetry={refetch} />}
    </Sheet>
  );
}
