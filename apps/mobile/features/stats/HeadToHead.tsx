import { useMatchLog } from "@ysr/client";
import { filterLog, teamRecord } from "@ysr/rules";
import { Column, Section } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { RecordStrip } from "./RecordTiles";
import { useMatchesSheet } from "../results/useMatchesSheet";

export function HeadToHead({ opponent }: { opponent: string }): ReactNode {
  const log = useMatchLog();
  const matches = useMemo(() => filterLog(log, { opponent }), [log, opponent]);
  const { show, sheet } = useMatchesSheet(matches);
  const record = teamRecord(matches);
  if (record.played === 0) return null;
  return (
    <Section title={t("stats.headToHead.title")} description={t("stats.headToHead.against", { opponent })}>
      <Column gap="sm">
        <RecordStrip record={record} figures={["played", "wins", "draws", "losses"]} show={show} />
        <RecordStrip record={record} figures={["winRate", "goalsFor", "goalsAgainst"]} show={show} />
      </Column>
      {sheet}
    </Section>
  );
}
