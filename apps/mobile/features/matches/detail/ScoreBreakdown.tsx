import { useTable } from "@ysr/client";
import type { Kick, LoggedMatch } from "@ysr/rules";
import { Card, StatStrip, StatTile, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { KickMarks, kickName } from "../../results/KickMarks";
import { scoreText } from "../../results/words";

const stages = ["regulation", "extraTime", "shootOut"] as const;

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

/** Nothing for a match that ended in regulation time: the scoreboard says it all. */
export function ScoreBreakdown({ entry: { match, result } }: { entry: LoggedMatch }): ReactNode {
  if (!result?.extraTime && !result?.shootOut) return null;
  return (
    <>
      <StatStrip>
        {stages.map((stage) => {
          const score = result[stage];
          return (
            score && <StatTile key={stage} label={t(`matches.stages.${stage}`)} value={scoreText(score)} />
          );
        })}
      </StatStrip>
      {match.kicks.length > 0 && (
        <Card>
          <KickMarks kicks={match.kicks} />
          <Takers kicks={match.kicks} />
        </Card>
      )}
    </>
  );
}
