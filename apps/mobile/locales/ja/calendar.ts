import type { Translation } from "../translation";

export const calendar: Translation<"calendar"> = {
  title: "カレンダー",
  previous: "前の月",
  next: "次の月",
  today: "今日",
  zone: "{{zone}}の日付",
  matches_other: "{{count}}試合",
  calledOff_other: "延期・中止{{count}}試合",
  wholeMonth: "この月のすべての試合",
  emptyMonth: "この月の試合はありません",
  emptyDay: "この日の試合はありません",
};
