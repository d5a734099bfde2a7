import { useMatchLog } from "@ysr/client";
import { kicksOf, type LoggedMatch, type Player } from "@ysr/rules";
import { Section, StatStrip, StatTile } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";

export type ShowMatches = (title: string, matches: readonly LoggedMatch[]) => void;

const outcomes = ["taken", "scored", "missed"] as const;

export function ShootOutRecord({ player, onShow }: { player: Player; onShow: ShowMatches }): ReactNode {
  const log = useMatchLog();
  const kicks = useMemo(() => kicksOf(player.id, log), [player.id, log]);
  if (kicks.taken.length === 0) return null;
  return (
    <Section title={t("players.kicks.title")} description={t("players.kicks.hint")}>
      <StatStrip>
        {outcomes.map((outcome) => {
          const label = t(`players.kicks.${outcome}`);
          const matches = kicks[outcome];
          const show = (): void => onShow(`${t("players.kicks.title")} · ${label}`, matches);
          return (
            <StatTile
              key={outcome}
              label={label}
              value={matches.length}
              onPress={matches.length > 0 ? show : undefined}
            />
          );
        })}
      </StatStrip>
    </Section>
  );
}
