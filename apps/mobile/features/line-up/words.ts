import type { Player } from "@ysr/rules";
import { t } from "@/locales";

/** In the order of `players`. */
export function namesOf(players: readonly Player[], ids: readonly string[]): string {
  return players
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(t("lineUp.nameSeparator"));
}
