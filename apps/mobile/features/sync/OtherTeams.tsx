import { type Backlog, useAccount } from "@ysr/client";
import { List, ListRow, Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { startAt } from "../common/navigation";
import { BacklogBadge } from "../record-status/BacklogBadge";

/** The account's other teams with something that the server lacks. A tap switches to that team's Sync. */
export function OtherTeams({ backlogs }: { backlogs: readonly Backlog[] }): ReactNode {
  const account = useAccount();

  function switchTo(teamId: string): void {
    account.selectTeam(teamId).catch(toastError);
    // The screens behind this one show records of the team that was left.
    startAt("/sync");
  }

  return (
    <Section title={t("sync.elsewhere.title")}>
      <List>
        {backlogs.map((backlog) => (
          <ListRow
            key={backlog.teamId}
            title={backlog.name}
            subtitle={
              backlog.isLost
                ? t("sync.elsewhere.onlyHere")
                : t("sync.elsewhere.unsent", { total: backlog.waiting + backlog.refused })
            }
            trailing={<BacklogBadge backlog={backlog} />}
            onPress={() => switchTo(backlog.teamId)}
          />
        ))}
      </List>
    </Section>
  );
}
