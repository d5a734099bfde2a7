import type { Translation } from "../translation";

export const players: Translation<"players"> = {
  title: "選手",
};
