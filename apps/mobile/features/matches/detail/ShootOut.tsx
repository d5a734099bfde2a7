import { useTable } from "@ysr/client";
import type { Kick } from "@ysr/rules";
import { Card, Section, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { KickMarks, kickName } from "../../results/KickMarks";

function Takers({ kicks }: { kicks: readonly Kick[] }): ReactNode {
  const players = useTable("player");
  const lines = kicks
    .filter(({ side }) => side === "for")
    .flatMap((kick, turn) => {
      const taker = kick.playerId && players.get(kick.playerId);
      return taker ? [`${turn + 1}. ${taker.name} · ${kickName(kick)}`] : [];
    });
  if (lines.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {lines.join("\n")}
    </Text>
  );
}

/** Nothing for a shoot-out that was entered as a score alone: the scoreboard has that. */
export function ShootOut({ kicks }: { kicks: readonly Kick[] }): ReactNode {
  if (kicks.length === 0) return null;
  return (
    <Section title={t("matches.form.shootOut")}>
      <Card>
        <KickMarks kicks={kicks} />
        <Takers kicks={kicks} />
      </Card>
    </Section>
  );
}
