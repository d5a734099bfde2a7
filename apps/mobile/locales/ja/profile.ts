import type { Translation } from "../translation";

export const profile: Translation<"profile"> = {
  face: {
    title: "顔写真",
    hint: "見られるのはチームのメンバーだけです。",
    replace: "変更",
  },
  deleteEntry: "{{name}}を削除",
  clubHistory: {
    title: "所属クラブ歴",
    add: "クラブを追加",
    edit: "クラブを編集",
    club: "クラブ名",
    from: "入団日",
    to: "退団日",
    toHint: "在籍中の場合は空欄にします。",
    span: "{{from}}〜{{to}}",
    since: "{{from}}から在籍",
  },
  trainingCentre: {
    title: "トレセン歴",
    add: "選出歴を追加",
    edit: "選出歴を編集",
    year: "年度",
    level: "レベル",
    levelHint: "地区、都道府県、ナショナルなど。",
    note: "メモ（任意）",
  },
};
