export const calendar = {
  title: "Calendar",
  previous: "Previous month",
  next: "Next month",
  today: "Today",
  zone: "Days in {{zone}}",
  matches_one: "{{count}} match",
  matches_other: "{{count}} matches",
  calledOff_one: "{{count}} match called off",
  calledOff_other: "{{count}} matches called off",
  wholeMonth: "All matches of the month",
  emptyMonth: "No matches in this month",
  emptyDay: "No matches on this day",
};
