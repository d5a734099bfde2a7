import { PixelRatio, useWindowDimensions } from "react-native";

/** A width that grows with the phone's text size. */
export const forText = (width: number): number => width * PixelRatio.getFontScale();

/** On a narrow phone, or with large text, where a row has no room for all its parts. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width < forText(360);
}

/** In letters, and at least six. Japanese breaks anywhere, so only Latin words count. */
export function longestWord(text: string): number {
  return (text.match(/[a-zà-ž]+/gi) ?? []).reduce((most, word) => Math.max(most, word.length), 6);
}
