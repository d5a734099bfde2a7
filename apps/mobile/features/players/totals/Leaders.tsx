import { Card, Column, readAsOne, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import type { PlayerLine } from "./TotalsTable";

const figures = ["goals", "assists", "blocks"] as const;

/** Who has the most of each figure, with everyone who shares the lead. */
export function Leaders({ lines }: { lines: readonly PlayerLine[] }): ReactNode {
  const leads = figures
    .map((figure) => ({ figure, most: Math.max(...lines.map((line) => line[figure])) }))
    .filter(({ most }) => most > 0);
  if (leads.length === 0) return null;
  return (
    <Card variant="navy" flexDirection="row" gap="xs" paddingHorizontal="sm" paddingVertical="md">
      {leads.map(({ figure, most }) => {
        const title = t(`players.leaders.${figure}`);
        const names = lines
          .filter((line) => line[figure] === most)
          .map(({ player }) => player.name)
          .join(t("players.leaders.separator"));
        return (
          <Column
            key={figure}
            role="group"
            {...readAsOne}
            aria-label={`${title}: ${most}, ${names}`}
            flex={1}
            gap={2}
          >
            <Text variant="caption" color="on-navy-muted" textAlign="center">
              {title}
            </Text>
            <Text variant="title" color="on-navy" textAlign="center" tabular unbroken>
              {most}
            </Text>
            <Text variant="label" color="on-navy" textAlign="center" numberOfLines={2}>
              {names}
            </Text>
          </Column>
        );
      })}
    </Card>
  );
}
