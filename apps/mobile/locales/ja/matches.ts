import type { Translation } from "../translation";

export const matches: Translation<"matches"> = {
  title: "試合",
};
