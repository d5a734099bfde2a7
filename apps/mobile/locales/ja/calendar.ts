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
  subscribe: {
    title: "自分のカレンダーに追加",
    about:
      "カレンダーアプリにチームの試合予定が表示され、自動で更新されます。子どもの名前やメモは含まれません。",
    open: "カレンダーアプリで開く",
    noApp: "対応するアプリがありません。アドレスをコピーしてください。",
    copy: "アドレスをコピー",
    copied: "アドレスをコピーしました",
    hint: "Googleカレンダーでは、ウェブ版の「他のカレンダー」から追加します。このアドレスはあなた専用です。知っている人は誰でも試合の日時と会場を見られます。",
    replace: "アドレスを作り直す",
    replaceTitle: "アドレスを作り直しますか？",
    replaceMessage: "古いアドレスを使っているカレンダーは更新されなくなります。",
    replaceConfirm: "作り直す",
  },
};
