import { focusManager, onlineManager } from "@tanstack/react-query";
import { confirm } from "@ysr/ui";
import Constants from "expo-constants";
import { loadAsync } from "expo-font";
import { impactAsync, notificationAsync } from "expo-haptics";
import { openURL } from "expo-linking";
import * as secureStore from "expo-secure-store";
import { openBrowserAsync } from "expo-web-browser";
import { Keyboard, Share } from "react-native";
import { loadFonts } from "@/platform/fonts";
import { buzzForTap, buzzForTimeUp } from "@/platform/haptics";
import { languageTags } from "@/platform/languages";
import { openOutside } from "@/platform/open-outside";
import { serverAddress } from "@/platform/server-address";
import { shareText } from "@/platform/share-text";
import { sessionSecret } from "@/platform/storage";
import { nativeStore } from "@/platform/store-billing";
import { openInPlayer } from "@/platform/video-player";
import { onWake } from "@/platform/wake";
import { weekStartsOn } from "@/platform/week-start";

/** The installed library, with only these of its own functions replaced. */
function mockPartOf(library, replaced) {
  const real = jest.requireActual(library);
  for (const name of Object.keys(replaced))
    if (typeof real[name] !== "function") throw new Error(`${library} has no ${name}`);
  return { ...real, ...replaced };
}

jest.mock("expo-constants", () => {
  const real = jest.requireActual("expo-constants");
  return { ...real, __esModule: true, default: { ...real.default } };
});
jest.mock("expo-font", () => mockPartOf("expo-font", { loadAsync: jest.fn(async () => {}) }));
jest.mock("expo-haptics", () =>
  mockPartOf("expo-haptics", { impactAsync: jest.fn(), notificationAsync: jest.fn() }),
);
jest.mock("expo-linking", () => mockPartOf("expo-linking", { openURL: jest.fn() }));
jest.mock("expo-web-browser", () => mockPartOf("expo-web-browser", { openBrowserAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-secure-store", () =>
  mockPartOf("expo-secure-store", {
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
  }),
);
jest.mock("expo-localization", () =>
  mockPartOf("expo-localization", {
    getLocales: () => [{ languageTag: "fr-FR" }, { languageTag: "en-GB" }],
    getCalendars: () => [{ firstWeekday: 2 }],
  }),
);
jest.mock("expo-network", () => {
  const listeners = new Set();
  function addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  return { ...mockPartOf("expo-network", { addNetworkStateListener }), listeners };
});

test("the languages keep their order, and the device's Monday is the calendar's", () => {
  expect([languageTags, weekStartsOn]).toEqual([["fr-FR", "en-GB"], 1]);
});

test("the session is kept in the keychain of this device alone, and signing out deletes it", async () => {
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await sessionSecret.write("token");
  await sessionSecret.write(null);
  expect(secureStore.setItemAsync).toHaveBeenCalledWith("session", "token", options);
  expect(secureStore.deleteItemAsync).toHaveBeenCalledWith("session", options);
});

test("the server is the one that the build names, or in development the computer that serves Expo", () => {
  const addressWith = (config) => {
    Constants.expoConfig = config;
    return serverAddress();
  };
  expect(addressWith({ extra: { serverUrl: "https://soccer.example.com/" } })).toBe(
    "https://soccer.example.com",
  );
  expect(addressWith({ hostUri: "laptop.example:8081", extra: { developmentPort: "3000" } })).toBe(
    "http://laptop.example:3000",
  );
  expect(() => addressWith({})).toThrow("SERVER_URL");
});

test("a video opens in the app's own page when no app takes it, and another link reports that", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("No Activity found to handle Intent"));
  await openInPlayer("https://vimeo.com/1");
  expect(openBrowserAsync).toHaveBeenCalledWith("https://vimeo.com/1");
  await expect(openOutside("geo:0,0?q=Park")).rejects.toThrow("No Activity");
});

test("a new network or a return to the front wakes the sync, and a repeated report does not", () => {
  const wake = jest.fn();
  const stop = onWake(wake);
  const report = (state) => require("expo-network").listeners.forEach((listener) => listener(state));
  report({ type: "NONE", isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
  report({ type: "CELLULAR", isConnected: true });
  report({ type: "CELLULAR", isConnected: true });
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  stop();
  report({ type: "WIFI", isConnected: true });
  expect(wake).toHaveBeenCalledTimes(3);
});

test("text goes to the share sheet, and closing that is no error", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await shareText("Join us");
  expect(Share.share).toHaveBeenCalledWith({ message: "Join us" });
});

test("the four weights of the font are loaded, and the two buzzes differ", async () => {
  await loadFonts();
  buzzForTap();
  buzzForTimeUp();
  expect(Object.keys(jest.mocked(loadAsync).mock.calls[0][0])).toHaveLength(4);
  expect([impactAsync.mock.calls, notificationAsync.mock.calls]).toEqual([[["light"]], [["warning"]]]);
});

test("a build without the billing module has no store", () => {
  expect(nativeStore()).toBeNull();
});

test("the keyboard closes before a question", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  void confirm({ title: "Discard?", confirmLabel: "Discard" });
  expect(dismiss).toHaveBeenCalledTimes(1);
});
