import { useMatchLog, useTable } from "@ysr/client";
import { isPlayed } from "@ysr/rules";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { drawEarly } from "@/platform/draw-early";
import { prefetch } from "@/platform/prefetch";
import { useHasEveryScreen } from "@/platform/preload-screens";

const PAUSE_MS = 200;
const STEPS_WITHOUT_STATS = 3;

/** Draws the likeliest screens out of sight, one at a time, and never under another such as the live match. */
export function DrawAhead(): null {
  const latest = useMatchLog().find(isPlayed)?.match.id;
  // The tabs stay drawn, but for Team, which asks the server for things. The form and a match are dropped
  // again: drawing them once leaves their code compiled and their styles known.
  const steps = [
    () => drawEarly("/match/new"),
    () => prefetch("/calendar"),
    () => prefetch("/stats"),
    () => latest && drawEarly(`/match/${latest}`),
    () => prefetch("/players"),
  ];
  const [done, setDone] = useState(0);
  const hasEveryScreen = useHasEveryScreen();
  const { loaded } = useTable("stat");
  const ready = loaded ? steps.length : STEPS_WITHOUT_STATS;
  const isDue = useIsFocused() && hasEveryScreen && done < ready;
  const takeStep = useEffectEvent((step: number) => {
    steps[step]?.();
    setDone(step + 1);
  });
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => takeStep(done), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isDue, done]);
  return null;
}
