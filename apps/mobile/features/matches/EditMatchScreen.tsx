import { useRecord, useTeam } from "@ysr/client";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { MatchEditor } from "./form/MatchEditor";
import { valuesOf } from "./form/values";
import { MatchGone } from "./MatchGone";

export function EditMatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timeZone } = useTeam();
  const current = useRecord("match", id);
  // Others' edits, and even a deletion, leave an open form as it is.
  const [from, setFrom] = useState(current);
  if (!from && current) setFrom(current);
  return from ? <MatchEditor from={from} start={valuesOf(from, timeZone)} /> : <MatchGone id={id} />;
}
