import type { ReactNode } from "react";
import { Row } from "./stacks";

export type Place = "alone" | "first" | "middle" | "last";

/** A row that draws its part of a card, for long lists that can hold no box round several rows. */
export function JoinedCard({ place = "alone", children }: { place?: Place; children: ReactNode }): ReactNode {
  const top = place === "alone" || place === "first" ? "md" : 0;
  const bottom = place === "alone" || place === "last" ? "md" : 0;
  return (
    <Row
      overflow="hidden"
      backgroundColor="surface"
      borderColor="border"
      borderLeftWidth={1}
      borderRightWidth={1}
      borderTopWidth={1}
      borderBottomWidth={bottom ? 1 : 0}
      borderTopLeftRadius={top}
      borderTopRightRadius={top}
      borderBottomLeftRadius={bottom}
      borderBottomRightRadius={bottom}
    >
      {children}
    </Row>
  );
}
