import { getLocales } from "expo-localization";

/** The user's languages in order of preference, such as "en-GB". */
export const languageTags: readonly string[] = getLocales().map(({ languageTag }) => languageTag);
