import { SplashScreen } from "expo-router";

export function hideSplash(): void {
  SplashScreen.hide();
}
