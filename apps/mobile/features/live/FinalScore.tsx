import { type Match, resultOf } from "@ysr/rules";
import { Column, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { goalsText, resultInWords } from "../results/words";

export function FinalScore({ match }: { match: Match }): ReactNode {
  const result = resultOf(match);
  if (!result) return null;
  return (
    <Column alignItems="center" padding="md" borderRadius="lg" backgroundColor="navy-tint">
      <Text variant="display" fontSize={56} color="on-navy" tabular unbroken maxFontSizeMultiplier={1}>
        {goalsText(result)}
      </Text>
      <Text variant="strong" color="on-navy" textAlign="center">
        {resultInWords(result)}
      </Text>
    </Column>
  );
}
