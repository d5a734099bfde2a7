import type { ExpoConfig } from "expo/config";
import manifest from "../../package.json";

const APP_ID = process.env.APP_ID ?? "app.youthsoccerrecord";
const icon = "./assets/icon.png";
const navy = "#486284";

const config: ExpoConfig = {
  name: "Youth Soccer Record",
  slug: "youth-soccer-record",
  scheme: "youthsoccerrecord",
  version: manifest.version,
  icon,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    // Save Image in the share sheet needs it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: "Save a photo or a result to your library." },
    appStoreUrl: process.env.APP_STORE_URL,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: icon, backgroundColor: navy },
    // A backup would carry children's names and photos off the phone.
    allowBackup: false,
  },
  locales: {
    ja: {
      ios: {
        NSPhotoLibraryUsageDescription: "試合や選手に追加する写真を選びます。",
        NSPhotoLibraryAddUsageDescription: "写真や試合結果の画像を保存します。",
        NSCameraUsageDescription: "試合や選手に追加する写真を撮ります。",
      },
    },
  },
  web: { output: "single", favicon: icon },
  experiments: { chunking: { mode: "granular" } },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true }, sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-splash-screen", { image: icon, imageWidth: 160, backgroundColor: navy }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to add to a match or a player.",
        cameraPermission: "Take photos to add to a match or a player.",
        microphonePermission: false,
      },
    ],
    "expo-apple-authentication",
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
  ],
  extra: { serverUrl: process.env.SERVER_URL, developmentPort: process.env.PORT ?? "3000" },
};

export default config;
