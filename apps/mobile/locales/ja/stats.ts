import type { Translation } from "../translation";

export const stats: Translation<"stats"> = {
  title: "成績",
  matchCount_other: "{{count}}試合",
};
