import type { Translation } from "../translation";

export const videos: Translation<"videos"> = {
  title: "動画",
};
