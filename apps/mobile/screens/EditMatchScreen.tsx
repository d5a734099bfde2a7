import { useTable, useTeam } from "@ysr/client";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { MatchEditor } from "@/features/match-form/MatchEditor";
import { valuesOf } from "@/features/match-form/values";
import { MatchGone } from "@/features/matches/MatchGone";

export function EditMatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timeZone } = useTeam();
  const current = useTable("match").lastSeen(id);
  // Others' edits, and even a deletion, leave an open form as it is.
  const [from, setFrom] = useState(current);
  if (!from && current) setFrom(current);
  if (!from) return <MatchGone id={id} />;
  return (
    <MatchEditor
      key={from.updatedAt}
      from={from}
      start={valuesOf(from, timeZone)}
      onStartAgain={() => setFrom(current)}
    />
  );
}
