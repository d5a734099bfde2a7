import { useTeam, useUser } from "@ysr/client";
import { Avatar, List, ListRow, Section } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { MemberSheet } from "./MemberSheet";
import { useIsOwner } from "../common/useIsOwner";

export function MemberSection(): ReactNode {
  const { members } = useTeam();
  const user = useUser();
  const isOwner = useIsOwner();
  const [managedId, setManagedId] = useState<string | null>(null);
  const managed = isOwner ? members.find(({ userId }) => userId === managedId) : undefined;
  // Otherwise the sheet would open again if the member came back.
  if (managedId !== null && !managed) setManagedId(null);
  return (
    <Section title={t("team.members.title")}>
      <List>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            title={member.displayName}
            subtitle={[
              member.role !== "member" && t(`teams.${member.role}`),
              member.userId === user.id && t("team.members.you"),
            ]
              .filter(Boolean)
              .join(" · ")}
            leading={<Avatar text={Array.from(member.displayName)[0]?.toUpperCase()} />}
            onPress={isOwner && member.userId !== user.id ? () => setManagedId(member.userId) : undefined}
          />
        ))}
      </List>
      {managed && <MemberSheet member={managed} onClose={() => setManagedId(null)} />}
    </Section>
  );
}
