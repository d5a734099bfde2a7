import { useCanEdit, useTable, useTeam } from "@ysr/client";
import { Badge, Column, EmptyState, List, ListRow } from "@ysr/ui";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Shirt from "lucide-react-native/icons/shirt";
import Trophy from "lucide-react-native/icons/trophy";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { ImportRow } from "../../common/ImportRow";

function FirstSteps(): ReactNode {
  const hasRoster = useTable("player").all().length > 0;
  const hasCompany = useTeam().members.length > 1;
  const done = (
    <Badge tone="success" icon={Check}>
      {t("invitations.steps.done")}
    </Badge>
  );
  return (
    <List>
      <ListRow
        icon={Shirt}
        title={t("invitations.steps.roster")}
        trailing={hasRoster && done}
        onPress={() => router.navigate(hasRoster ? "/players" : "/player/new")}
      />
      <ListRow icon={Trophy} title={t("matches.list.addFirst")} onPress={opens("/match/new")} />
      <ImportRow />
      <ListRow
        icon={UserPlus}
        title={t("invitations.steps.invite")}
        trailing={hasCompany && done}
        onPress={() => router.navigate("/team")}
      />
    </List>
  );
}

/** A new team's first screen, which leads on to what it needs. */
export function NoMatches(): ReactNode {
  const canEdit = useCanEdit();
  const message = t(canEdit ? "matches.list.emptyHint" : "invitations.viewer.noMatches");
  return (
    <Column gap="md">
      <EmptyState title={t("matches.list.empty")} message={message} />
      {canEdit && <FirstSteps />}
    </Column>
  );
}
