import { focusManager, onlineManager } from "@tanstack/react-query";

export function onWake(listener: () => void): () => void {
  const stopNetwork = onlineManager.subscribe(() => listener());
  const stopFocus = focusManager.subscribe((focused) => focused && listener());
  return () => {
    stopNetwork();
    stopFocus();
  };
}
