import { useSyncMarks } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { Column, type Place } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatTime } from "../../common/dates";
import { MatchRow } from "../list/MatchRow";

function placeOf(index: number, count: number): Place {
  if (count === 1) return "alone";
  if (index === 0) return "first";
  return index === count - 1 ? "last" : "middle";
}

/** Numbered, since the table of minutes names each game by its number. */
export function DayGames({ games }: { games: readonly LoggedMatch[] }): ReactNode {
  const marks = useSyncMarks();
  return (
    <Column>
      {games.map((entry, index) => {
        const game = t("matchDay.game", { number: index + 1 });
        return (
          <MatchRow
            key={entry.match.id}
            entry={entry}
            when={entry.match.hasTime ? `${game} · ${formatTime(entry.time)}` : game}
            place={placeOf(index, games.length)}
            mark={marks.get(entry.match.id)}
          />
        );
      })}
    </Column>
  );
}
