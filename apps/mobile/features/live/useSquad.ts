import { useMatchLog, usePlan, useTable } from "@ysr/client";
import { dayMinutes, type LoggedMatch, nearbyLineUps, type Player, startersOf } from "@ysr/rules";
import { useMemo } from "react";
import { useDayGames } from "../matches/day/useDayGames";
import { useAllPlayers } from "../roster/useRoster";

export interface Child {
  player: Player;
  shortName: string;
  /** In the day's other games. */
  earlierMinutes: number;
}

export interface Squad {
  /** In the roster's order, archived players too. Empty on the free plan. */
  children: readonly Child[];
  /** Who starts until someone says otherwise: as planned in the stats editor, or as in the day's last game. */
  suggested: readonly string[];
  /** The starters of the last match with a line-up. */
  lastStarters: readonly string[];
}

const nobody: Squad = { children: [], suggested: [], lastStarters: [] };

const wordsOf = ({ name }: Player): string[] => name.split(/\s+/);

/** The first word of the name, and an initial where two children share that word. */
function shortNameOf(player: Player, players: readonly Player[]): string {
  const [first = "", ...rest] = wordsOf(player);
  const [initial] = rest.at(-1) ?? "";
  const isShared = players.some(
    (other) => other !== player && !other.archived && wordsOf(other)[0] === first,
  );
  return isShared && initial ? `${first} ${initial}` : first;
}

export function useSquad({ match: { id, startsAt }, day }: LoggedMatch): Squad {
  const isPaid = usePlan() === "family";
  const players = useAllPlayers();
  const matches = useMatchLog();
  const games = useDayGames(day);
  const { loaded, under } = useTable("stat");
  return useMemo(() => {
    if (!isPaid) return nobody;
    const others = games.filter(({ match }) => match.id !== id);
    const { lines } = dayMinutes(others, under, players, Date.parse(startsAt));
    function startersIn(matchId: string): string[] {
      const starters = startersOf(under(matchId), 0);
      return players.filter((one) => !one.archived && starters.has(one.id)).map((one) => one.id);
    }
    const planned = startersIn(id);
    // The screen opens once the day's games have been read, which may be before earlier days are.
    const { previous } = nearbyLineUps(loaded ? matches : [...games].reverse(), id, under);
    const lastStarters = previous ? startersIn(previous.match.id) : [];
    return {
      children: players.map((player) => ({
        player,
        shortName: shortNameOf(player, players),
        earlierMinutes: lines.find((line) => line.player === player)?.played ?? 0,
      })),
      suggested: planned.length === 0 && previous?.day === day ? lastStarters : planned,
      lastStarters,
    };
  }, [isPaid, players, matches, games, loaded, under, id, startsAt, day]);
}
