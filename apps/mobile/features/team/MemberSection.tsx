import { useTeam, useUser } from "@ysr/client";
import type { Member } from "@ysr/rules";
import { Avatar, List, ListRow, Section } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { MemberSheet } from "./MemberSheet";
import { useIsOwner } from "./useIsOwner";

export function MemberSection(): ReactNode {
  const { members } = useTeam();
  const user = useUser();
  const isOwner = useIsOwner();
  const [managed, setManaged] = useState<Member | null>(null);
  return (
    <Section title={t("team.members.title")}>
      <List>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            title={member.displayName}
            subtitle={[
              member.role === "owner" && t("teams.owner"),
              member.userId === user.id && t("team.members.you"),
            ]
              .filter(Boolean)
              .join(" · ")}
            leading={<Avatar text={Array.from(member.displayName)[0]?.toUpperCase()} />}
            onPress={isOwner && member.userId !== user.id ? () => setManaged(member) : undefined}
          />
        ))}
      </List>
      {managed && <MemberSheet member={managed} onClose={() => setManaged(null)} />}
    </Section>
  );
}
