import { Stack } from "expo-router";
import { type ReactNode } from "react";
import { AppProviders } from "@/features/shell/AppProviders";
import { loadFonts } from "@/platform/fonts";
void loadFonts();
export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
