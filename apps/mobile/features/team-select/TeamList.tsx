import { useAccount, useAccountNews, useAccountState, useTeams, useUser } from "@ysr/client";
import type { Member } from "@ysr/rules";
import { Avatar, Badge, EmptyState, ErrorCard, List, ListRow, Loading, Row } from "@ysr/ui";
import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage, toastError } from "../common/errors";
import { BacklogBadge } from "../record-status/BacklogBadge";

export function TeamList({ onEntered }: { onEntered: () => void }): ReactNode {
  const account = useAccount();
  const user = useUser();
  const { selected } = useAccountState();
  const { backlogs } = useAccountNews();
  const { data: teams, error, isFetching, refetch } = useTeams();

  function roleIn(members: Member[]): string {
    return t(`teams.${members.find(({ userId }) => userId === user.id)?.role ?? "member"}`);
  }

  if (!teams?.length) {
    if (error && !isFetching) return <ErrorCard message={errorMessage(error)} onRetry={refetch} />;
    if (!teams || error) return <Loading />;
    return <EmptyState icon={Shield} title={t("teams.empty")} message={t("teams.emptyHint")} />;
  }
  return (
    <List>
      {teams.map(({ id, name, members }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`${roleIn(members)} · ${t("teams.members", { count: members.length })}`}
          leading={<Avatar icon={Shield} tone="navy" />}
          onPress={() => account.selectTeam(id).then(onEntered, toastError)}
        >
          <Row gap="xs" flexWrap="wrap">
            {id === selected?.id && <Badge tone="accent">{t("teams.current")}</Badge>}
            <BacklogBadge backlog={backlogs.find(({ teamId }) => teamId === id)} />
          </Row>
        </ListRow>
      ))}
    </List>
  );
}
