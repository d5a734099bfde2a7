import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "app.youthsoccerrecord";

const config: ExpoConfig = {
  name: "Youth Soccer Record",
  slug: "youth-soccer-record",
  scheme: "youthsoccerrecord",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  // A backup would carry children's names and photos off the phone.
  android: { package: APP_ID, allowBackup: false },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true }, sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-splash-screen", { image: "./assets/icon.png", imageWidth: 160, backgroundColor: "#486284" }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to add to a match or a player.",
        cameraPermission: "Take photos to add to a match or a player.",
        microphonePermission: false,
      },
    ],
    "expo-apple-authentication",
    "expo-secure-store",
    "expo-sqlite",
  ],
  extra: { serverUrl: process.env.SERVER_URL, developmentPort: process.env.PORT ?? "3000" },
};

export default config;
