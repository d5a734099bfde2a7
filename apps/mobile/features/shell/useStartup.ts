import { Client } from "@ysr/client";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";
import { loadLanguage } from "@/locales";
import { devicePlatform } from "@/platform/device";
import { loadFonts } from "@/platform/fonts";
import { preloadFirstScreen } from "@/platform/preload-screens";

void SplashScreen.preventAutoHideAsync();

/** The client, once the stored session, the fonts and the language are in. Throws to the error boundary. */
export function useStartup(): Client | undefined {
  const [result, setResult] = useState<{ client: Client } | { error: unknown }>();
  useEffect(() => {
    const client = new Client(devicePlatform());
    preloadFirstScreen();
    Promise.all([client.start(), loadFonts(), loadLanguage()]).then(
      () => setResult({ client }),
      (error: unknown) => setResult({ error }),
    );
    return () => client.stop();
  }, []);
  if (result && "error" in result) throw result.error;
  return result?.client;
}
