import type { Team } from "@ysr/rules";
import { t } from "@/locales";

export function memberName({ members }: Team, userId: string | null): string {
  return members.find((member) => member.userId === userId)?.displayName ?? t("sync.formerMember");
}
