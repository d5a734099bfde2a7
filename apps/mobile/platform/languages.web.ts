/** expo-localization would also work out currencies and separators, which slows the start. */
export const languageTags: readonly string[] = navigator.languages;
