export const stats = {
  title: "Stats",
  matchCount_one: "{{count}} match",
  matchCount_other: "{{count}} matches",
};
