import type { LoggedMatch } from "@ysr/rules";
import { Button, Column, InTurn } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { ResultRow } from "./ResultRow";
import { kickOffText } from "./words";

const PAGE_SIZE = 20;

interface MatchCardsProps {
  matches: readonly LoggedMatch[];
  /** How many fit in the window before it is scrolled. */
  inSight: number;
}

/** A short list of matches inside something that scrolls, a page at a time. */
export function MatchCards({ matches, inSight }: MatchCardsProps): ReactNode {
  const [shown, setShown] = useState(PAGE_SIZE);
  // Keyed by place, so that another set of matches changes the text and keeps the cards.
  const cards = matches
    .slice(0, shown)
    .map((entry, place) => (
      <ResultRow key={place} entry={entry} when={kickOffText(entry.match, entry.timeZone, "medium")} />
    ));
  return (
    <Column gap="sm">
      {cards.slice(0, inSight)}
      {cards.length > inSight && (
        <InTurn>
          <Column gap="sm">
            {cards.slice(inSight)}
            {matches.length > shown && (
              <Button variant="ghost" onPress={() => setShown(shown + PAGE_SIZE)}>
                {t("common.showMore")}
              </Button>
            )}
          </Column>
        </InTurn>
      )}
    </Column>
  );
}
