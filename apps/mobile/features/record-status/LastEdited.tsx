import { unsentVersion, useSyncMarks, useTeam } from "@ysr/client";
import type { Stored } from "@ysr/rules";
import { Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatInstant } from "../common/dates";
import { memberName } from "./members";
import { SyncBadge } from "./SyncBadge";

/** Who saved the record last and when, or that this device's edit has yet to reach the server. */
export function LastEdited({ record }: { record: Stored }): ReactNode {
  const team = useTeam();
  const mark = useSyncMarks().get(record.id);
  return (
    <Row justifyContent="center">
      <SyncBadge mark={mark} />
      {!mark && record.updatedAt !== unsentVersion && (
        <Text variant="note" color="muted" textAlign="center" flexShrink={1}>
          {t("sync.lastEdited", {
            name: memberName(team, record.updatedBy),
            when: formatInstant(record.updatedAt, team.timeZone),
          })}
        </Text>
      )}
    </Row>
  );
}
