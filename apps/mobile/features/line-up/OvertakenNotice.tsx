import { minutesInPeriod, periodAt } from "@ysr/rules";
import { Button, Column, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { periodName } from "../results/words";
import type { Overtaken } from "./overtaken";
import type { LineUp } from "./useLineUp";

export function OvertakenNotice({ lineUp, overtaken }: { lineUp: LineUp; overtaken: Overtaken }): ReactNode {
  const { match } = lineUp;
  const { saved, yielded } = overtaken;
  const lines = [
    ...overtaken.counts.map((count) =>
      t("sync.kept", { field: t(`players.figures.${count}`), value: saved[count] }),
    ),
    ...overtaken.periods.map((index) => {
      const period = periodAt(saved, index);
      const minutes = t("players.minutes", { minutes: minutesInPeriod(period, match.periodMinutes) });
      const value = `${t(`lineUp.starts.${period.start}`)} · ${minutes}`;
      return t("sync.kept", { field: periodName(match.format, index), value });
    }),
  ];
  const takeTheirs = (
    <Button variant="outline" compact backgroundColor="background" onPress={() => lineUp.update([yielded])}>
      {t("lineUp.takeTheirs")}
    </Button>
  );
  return (
    <Column padding="md" paddingTop={0}>
      <Notice tone="warning" actions={takeTheirs}>
        {[t("common.draftOvertaken"), ...lines].join("\n")}
      </Notice>
    </Column>
  );
}
