import { deleteForGood, useCanEdit, useTeam, useUser } from "@ysr/client";
import { type BinEntry, isOwnerOrAuthor, toWallTime } from "@ysr/rules";
import { Button, Card, Column, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay, formatInstant } from "../common/dates";
import { useConfirmed } from "../common/useConfirmed";
import { kindWords } from "../record-status/kind-words";
import { memberName } from "../record-status/members";
import { useTeamCall } from "../team-admin/useTeamCall";
import { RestoreButton } from "./RestoreButton";

export function BinCard({ entry, onChanged }: { entry: BinEntry; onChanged: () => unknown }): ReactNode {
  const team = useTeam();
  const user = useUser();
  const canEdit = useCanEdit();
  const call = useTeamCall();
  const { run, busy } = useConfirmed();
  const { id, name, parentName, startsAt, deletedBy, deletedAt } = entry;
  const kind = t(kindWords[entry.kind].label);
  const title = name ?? kind;
  const day = startsAt && formatDay(toWallTime(startsAt, team.timeZone).day, "medium");
  const question = {
    title: t("bin.forGoodTitle", { name: title }),
    message: t("bin.forGoodMessage"),
    confirmLabel: t("bin.forGood"),
    destructive: true,
  };

  return (
    <Card role="group" aria-label={title} gap="sm">
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="small">{[name && kind, parentName, day].filter(Boolean).join(" · ")}</Text>
        <Text variant="note" color="muted">
          {t("bin.deletedBy", {
            name: memberName(team, deletedBy),
            when: formatInstant(deletedAt, team.timeZone),
          })}
        </Text>
      </Column>
      {canEdit && (
        <Row gap="sm" flexWrap="wrap" justifyContent="flex-end">
          {isOwnerOrAuthor(team, deletedBy, user.id) && (
            <Button
              variant="ghost"
              compact
              loading={busy}
              onPress={() => run(question, () => call(deleteForGood, id).finally(onChanged))}
            >
              {t("bin.forGood")}
            </Button>
          )}
          <RestoreButton id={id} label={t("bin.restore")} onTried={onChanged} />
        </Row>
      )}
    </Card>
  );
}
