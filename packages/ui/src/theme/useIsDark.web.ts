import { useSyncExternalStore } from "react";

// Chromium sends no event for a change that has been read already, and every screen reads React Native's own query.
const query = matchMedia("(prefers-color-scheme: dark)");

function subscribe(onChange: () => void): () => void {
  query.addEventListener("change", onChange);
  return () => query.removeEventListener("change", onChange);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => query.matches);
}
