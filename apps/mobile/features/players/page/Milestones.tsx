import type { Milestone } from "@ysr/rules";
import { Avatar, List, ListRow, Section } from "@ysr/ui";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { milestoneName } from "../milestones";
import { usePaging } from "../usePaging";
import { matchInWords } from "./words";

const SHOWN_AT_FIRST = 5;

export function Milestones({ milestones }: { milestones: readonly Milestone[] }): ReactNode {
  const { rows, more } = usePaging(SHOWN_AT_FIRST);
  return (
    <Section title={t("players.milestones.title")}>
      <List>
        {milestones.slice(0, rows).map((milestone) => (
          <ListRow
            key={`${milestone.kind} ${milestone.entry.match.id}`}
            leading={<Avatar size={32} icon={Medal} tone="warning" />}
            title={milestoneName(milestone)}
            subtitle={matchInWords(milestone.entry)}
            onPress={opens(`/match/${milestone.entry.match.id}`)}
          />
        ))}
        {more(milestones.length)}
      </List>
    </Section>
  );
}
