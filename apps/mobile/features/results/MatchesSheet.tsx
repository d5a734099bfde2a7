import type { LoggedMatch } from "@ysr/rules";
import { Column, Sheet, Text } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { MatchCards } from "./MatchCards";

interface MatchesSheetProps {
  title: string;
  matches: readonly LoggedMatch[];
  onClose: () => void;
  footer?: ReactNode;
}

/** The matches behind a figure. It steps aside while one of them is open, and is there again on the way back. */
export function MatchesSheet({ title, matches, onClose, footer }: MatchesSheetProps): ReactNode {
  return (
    <Sheet open={useIsFocused()} title={title} onClose={onClose} footer={footer}>
      <Column gap="md">
        <Text variant="small" color="muted">
          {t("stats.matchCount", { count: matches.length })}
        </Text>
        <MatchCards matches={matches} inSight={7} />
      </Column>
    </Sheet>
  );
}
