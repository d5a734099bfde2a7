import { List, ListRow } from "@ysr/ui";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useSeasonName } from "./useSeasonName";

/** Opens the team's season review, or with `player` that child's. */
export function ReviewLink(params: { season: number; player?: string }): ReactNode {
  return (
    <List>
      <ListRow
        icon={Sparkles}
        title={t("share.review.open", { season: useSeasonName()(params.season) })}
        onPress={() => router.push({ pathname: "/review", params })}
      />
    </List>
  );
}
