import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const preferred = getLocales().find(({ languageCode }) => languageCode === "en" || languageCode === "ja");

const language = preferred?.languageCode === "ja" ? "ja" : "en";

/** For dates and numbers, with the region: "en-GB" puts the day first. */
export const locale = preferred?.languageTag ?? "en";

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: language,
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text by itself.
  interpolation: { escapeValue: false },
});

/** The language follows the device and is fixed while the app runs, so no hook is needed. */
export const t = i18n.t;

export async function loadLanguage(): Promise<void> {
  if (language !== "ja") return;
  const { ja } = await import("./ja");
  i18n.addResourceBundle("ja", "translation", ja);
  globalThis.document?.documentElement.setAttribute("lang", language);
}
