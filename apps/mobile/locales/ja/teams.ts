import type { Translation } from "../translation";

export const teams: Translation<"teams"> = {
  title: "チームを選ぶ",
  empty: "チームを作成するか、共有コードを入力してください。",
  emptyHint: "すでに記録している方がいる場合は、共有コードを教えてもらいましょう。",
  create: "チームを作成",
  createSubmit: "作成",
  join: "コードで参加",
  joinSubmit: "参加",
  name: "チーム名",
  seasonStartMonth: "年度の開始月",
  seasonStartHint: "年度ごとの成績はこの月から集計します。",
  code: "共有コード",
  codeHint: "メンバーの「チーム」タブに表示される英数字6文字",
  codeNotFound: "コードが見つかりません",
  current: "選択中",
  owner: "オーナー",
  member: "メンバー",
  members_other: "メンバー{{count}}人",
  opening: "チームを読み込み中…",
  progress: "チームを読み込み中… {{percent}}%",
  removed: "{{name}}のメンバーではなくなったため、この端末から記録を削除しました。",
  removedWithEdits_other:
    "{{name}}のメンバーではなくなったため、この端末から記録と未送信の編集{{count}}件を削除しました。",
  chooseAnother: "別のチームを選ぶ",
};
