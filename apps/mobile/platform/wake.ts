import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

// React Query watches a browser by itself, but has to be told about a phone.
onlineManager.setEventListener((setOnline) => {
  const watch = addNetworkStateListener(({ isConnected }) => setOnline(isConnected !== false));
  return () => watch.remove();
});

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => watch.remove();
});

export function onWake(listener: () => void): () => void {
  let last = "";
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change in signal strength, which is no reason to reconnect.
    const state = [type, isConnected, isInternetReachable].join();
    if (state !== last) listener();
    last = state;
  });
  const stopFocus = focusManager.subscribe((focused) => focused && listener());
  return () => {
    network.remove();
    stopFocus();
  };
}
