import { unsentVersion, useSyncMarks, useTeam } from "@ysr/client";
import type { Stored } from "@ysr/rules";
import { Icon, Row, Tappable, Text } from "@ysr/ui";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatInstant } from "../common/dates";
import { memberName } from "./members";
import { SyncBadge } from "./SyncBadge";

interface LastEditedProps {
  record: Stored;
  /** Makes it the way into the record's history. */
  onOpenHistory?: () => void;
}

/** Who saved the record last and when, or that this device's edit has yet to reach the server. */
export function LastEdited({ record, onOpenHistory }: LastEditedProps): ReactNode {
  const team = useTeam();
  const mark = useSyncMarks().get(record.id);
  const isSent = record.updatedAt !== unsentVersion;
  const edited =
    isSent &&
    !mark &&
    t("sync.lastEdited", {
      name: memberName(team, record.updatedBy),
      when: formatInstant(record.updatedAt, team.timeZone),
    });
  return (
    <Row justifyContent="center" gap="sm">
      <SyncBadge mark={mark} />
      {onOpenHistory && isSent ? (
        <Tappable
          flexDirection="row"
          alignItems="center"
          flexShrink={1}
          gap="sm"
          minHeight={44}
          paddingHorizontal="sm"
          borderRadius="md"
          backgroundColor="transparent press:track"
          onPress={onOpenHistory}
        >
          <Icon icon={History} size={18} color="accent-text" />
          <Text variant="note" color="accent-text" flexShrink={1}>
            {edited || t("history.title")}
          </Text>
        </Tappable>
      ) : (
        edited && (
          <Text variant="note" color="muted" textAlign="center" flexShrink={1}>
            {edited}
          </Text>
        )
      )}
    </Row>
  );
}
