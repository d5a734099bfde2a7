import { createInstance } from "i18next";
import { languageTags } from "@/platform/languages";
import { en } from "./en";
import type { exportTexts } from "./en/export";
import type { importTexts } from "./en/import";

interface ScreenTexts {
  import: typeof importTexts;
  export: typeof exportTexts;
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en & ScreenTexts };
  }
}

const preferred = languageTags.find((tag) => /^(en|ja)\b/.test(tag));

export const language = preferred?.startsWith("ja") ? "ja" : "en";

/** For dates and numbers, with the region: "en-GB" puts the day first. */
export const locale = preferred ?? "en";

const i18n = createInstance();

void i18n.init({
  lng: language,
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text by itself.
  interpolation: { escapeValue: false },
});

const MOST_TEXTS_KEPT = 2000;
const texts = new Map<string, unknown>();

/**
 * The language follows the device and is fixed while the app runs, so no hook is needed. Each text is
 * remembered, because a lookup takes long enough to be felt in a list.
 */
export const t = new Proxy(i18n.t, {
  apply(translate, self, args: unknown[]): unknown {
    const call = args.length > 1 ? JSON.stringify(args) : String(args[0]);
    if (texts.size > MOST_TEXTS_KEPT) texts.clear();
    if (!texts.has(call)) texts.set(call, Reflect.apply(translate, self, args));
    return texts.get(call);
  },
});

/** A screen that is seldom opened brings its own text, which keeps that out of the first download. */
export function addScreenTexts(section: keyof ScreenTexts, own: Record<typeof language, object>): void {
  i18n.addResourceBundle(language, "translation", { [section]: own[language] });
}

export async function loadLanguage(): Promise<void> {
  if (language !== "ja") return;
  const { ja } = await import("./ja");
  i18n.addResourceBundle("ja", "translation", ja);
  texts.clear();
  globalThis.document?.documentElement.setAttribute("lang", language);
}
