import type { LoggedMatch } from "@ysr/rules";
import { Button, Column, Sheet, Text } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { MatchCard } from "../matches/MatchCard";

const PAGE_SIZE = 10;

interface MatchesSheetProps {
  title: string;
  matches: readonly LoggedMatch[];
  onClose: () => void;
  footer?: ReactNode;
}

/** The matches behind a figure. It steps aside while one of them is open, and is there again on the way back. */
export function MatchesSheet({ title, matches, onClose, footer }: MatchesSheetProps): ReactNode {
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <Sheet open={useIsFocused()} title={title} onClose={onClose} footer={footer}>
      <Column gap="md">
        <Text variant="small" color="muted">
          {t("stats.matchCount", { count: matches.length })}
        </Text>
        {matches.slice(0, shown).map((entry) => (
          <MatchCard key={entry.match.id} entry={entry} />
        ))}
        {matches.length > shown && (
          <Button variant="ghost" onPress={() => setShown(shown + 2 * PAGE_SIZE)}>
            {t("common.showMore")}
          </Button>
        )}
      </Column>
    </Sheet>
  );
}
