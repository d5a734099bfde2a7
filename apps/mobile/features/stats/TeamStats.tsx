import { isPlayed, type LoggedMatch } from "@ysr/rules";
import { Column, InTurn } from "@ysr/ui";
import { memo, type ReactNode } from "react";
import { ReviewLink } from "../results/ReviewLink";
import { type StatsPartProps, useMatchesSheet } from "../results/useMatchesSheet";
import { ByOpponent } from "./ByOpponent";
import { Competitions } from "./Competitions";
import { RecentForm } from "./RecentForm";
import { Records } from "./Records";
import { ResultsChart } from "./ResultsChart";
import { ByType, HomeAndAway } from "./Splits";
import { Summary } from "./Summary";

interface TeamStatsProps {
  matches: readonly LoggedMatch[];
  /** Each opponent's spelling, by its key. */
  names: ReadonlyMap<string, string>;
}

// Memoised so that opening a sheet does not count everything again.
const Figures = memo(function Figures({ names, ...part }: TeamStatsProps & StatsPartProps): ReactNode {
  const latest = part.matches.find(isPlayed);
  const hasResults = latest !== undefined;
  return (
    <>
      <Summary {...part} />
      {hasResults && <RecentForm matches={part.matches} />}
      {latest && <ReviewLink season={latest.season} />}
      {hasResults && <ResultsChart {...part} />}
      <InTurn>
        <Competitions {...part} />
      </InTurn>
      <InTurn>
        <Column gap="lg">
          <Records {...part} />
          <HomeAndAway {...part} />
          {hasResults && <ByType {...part} />}
          {hasResults && <ByOpponent {...part} names={names} />}
        </Column>
      </InTurn>
    </>
  );
});

export function TeamStats({ matches, names }: TeamStatsProps): ReactNode {
  const { show, sheet } = useMatchesSheet(matches);
  return (
    <>
      <Figures matches={matches} names={names} show={show} />
      {sheet}
    </>
  );
}
