import { Button, type ButtonProps } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { formatDay } from "../../common/dates";

/** Opens the form on the game after the day's last. */
export function NextGame({ day, ...look }: { day: string } & Omit<ButtonProps, "children">): ReactNode {
  return (
    <Button
      icon={Plus}
      aria-label={t("matchDay.nextGameOn", { day: formatDay(day, "short") })}
      onPress={opens(`/match/new?day=${day}&next=1`)}
      {...look}
    >
      {t("matchDay.nextGame")}
    </Button>
  );
}
