import { useTable } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { useMemo } from "react";
import { locale } from "@/locales";

const AFTER_EVERY_NUMBER = 100;

/** By shirt number, then by name; those without a number come last. */
export function rosterOrder(a: Player, b: Player): number {
  const byNumber = (a.number ?? AFTER_EVERY_NUMBER) - (b.number ?? AFTER_EVERY_NUMBER);
  return byNumber || a.name.localeCompare(b.name, locale);
}

/** Archived players too. */
export function useAllPlayers(): readonly Player[] {
  const players = useTable("player").all();
  return useMemo(() => [...players].sort(rosterOrder), [players]);
}

/** The players who are not archived. */
export function useRoster(): readonly Player[] {
  const players = useAllPlayers();
  return useMemo(() => players.filter((player) => !player.archived), [players]);
}

/** "7 Aoi", or the name alone. */
export function playerLabel({ number, name }: Pick<Player, "number" | "name">): string {
  return number === null ? name : `${number} ${name}`;
}
