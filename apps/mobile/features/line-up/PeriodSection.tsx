import { periodCount } from "@ysr/rules";
import { Section, SegmentedControl } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { periodName, shortPeriodName } from "../results/words";
import { FillStarters } from "./FillStarters";
import { Starters } from "./Starters";
import { Substitutions } from "./Substitutions";
import type { PeriodProps } from "./useLineUp";

/** Fills many rows at once, one period at a time. */
export function PeriodSection({ lineUp, players }: Omit<PeriodProps, "index">): ReactNode {
  const { match } = lineUp;
  const count = periodCount(match);
  const [chosen, choose] = useState(() => lineUp.lastWorkedOn(players));
  const period = { lineUp, players, index: Math.min(chosen, count - 1) };
  return (
    <Section title={t("lineUp.lineUp")}>
      {count > 1 && (
        <SegmentedControl
          label={t("lineUp.period")}
          hideLabel
          value={period.index}
          options={Array.from({ length: count }, (_, value) => ({
            value,
            label: (count > 2 ? shortPeriodName : periodName)(match.format, value),
            description: periodName(match.format, value),
          }))}
          onChange={choose}
        />
      )}
      <FillStarters {...period} />
      <Starters {...period} />
      <Substitutions key={period.index} {...period} />
    </Section>
  );
}
