import type { Day } from "date-fns";

// expo-localization passes on the browser's own numbering, in which Monday is 1 and Sunday 7.
// A browser without week data gets Monday, as most of the world has it.
const region: { language: string; getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
  navigator.language,
);

export const weekStartsOn = ((region.getWeekInfo?.().firstDay ?? 1) % 7) as Day;
