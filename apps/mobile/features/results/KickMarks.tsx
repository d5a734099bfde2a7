import type { Kick } from "@ysr/rules";
import { Avatar, Column, readAsOne, Row, Text } from "@ysr/ui";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { t } from "@/locales";

export const sides = ["for", "against"] as const;

export function sideName(side: Kick["side"]): string {
  return t(side === "for" ? "matches.us" : "matches.them");
}

export function kickName({ scored }: Kick): string {
  return t(scored ? "matches.kicks.scored" : "matches.kicks.missed");
}

/** Each side's kicks as a row of ticks and crosses. */
export function KickMarks({ kicks }: { kicks: readonly Kick[] }): ReactNode {
  return (
    <Column gap="sm">
      {sides.map((side) => {
        const own = kicks.filter((kick) => kick.side === side);
        const marks = own.map(kickName).join(", ") || t("matches.kicks.none");
        return (
          <Row
            key={side}
            role="img"
            {...readAsOne}
            aria-label={t("matches.kicks.marks", { side: sideName(side), marks })}
            gap="sm"
            minHeight={28}
          >
            <Text variant="label" minWidth="24%">
              {sideName(side)}
            </Text>
            <Row flex={1} gap={6} flexWrap="wrap">
              {own.map(({ scored }, turn) => (
                <Avatar key={turn} size={28} icon={scored ? Check : X} tone={scored ? "success" : "danger"} />
              ))}
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}
