import type { LoggedMatch } from "@ysr/rules";
import { type ReactNode, useCallback, useState } from "react";
import { MatchesSheet } from "./MatchesSheet";

type Picker = (matches: readonly LoggedMatch[]) => readonly LoggedMatch[];

export type ShowMatches = (title: string, pick: Picker) => void;

/** What each part of Stats is given. */
export interface StatsPartProps {
  matches: readonly LoggedMatch[];
  show: ShowMatches;
}

/** Keeps how the matches were picked, not the matches, so an open sheet follows edits. */
export function useMatchesSheet(matches: readonly LoggedMatch[]): { show: ShowMatches; sheet: ReactNode } {
  const [open, setOpen] = useState<{ title: string; pick: Picker }>();
  const show = useCallback<ShowMatches>((title, pick) => setOpen({ title, pick }), []);
  const sheet = open && (
    <MatchesSheet title={open.title} matches={open.pick(matches)} onClose={() => setOpen(undefined)} />
  );
  return { show, sheet };
}
