import type { Client } from "@ysr/client";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";
import { takeStartup } from "./startup";

void SplashScreen.preventAutoHideAsync();

/** The client, once the stored session, the fonts and the language are in. Throws to the error boundary. */
export function useStartup(): Client | undefined {
  const [result, setResult] = useState<{ client: Client } | { error: unknown }>();
  useEffect(() => {
    const { client, ready } = takeStartup();
    ready.then(
      () => setResult({ client }),
      (error: unknown) => setResult({ error }),
    );
    return () => client.stop();
  }, []);
  if (result && "error" in result) throw result.error;
  return result?.client;
}
