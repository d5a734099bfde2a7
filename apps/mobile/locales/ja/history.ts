import type { Translation } from "../translation";

export const history: Translation<"history"> = {
  title: "変更履歴",
  actions: {
    create: "{{kind}}を追加",
    edit: "{{kind}}を編集",
    delete: "{{kind}}を削除",
    restore: "{{kind}}を復元",
  },
  was: "変更前：{{value}}",
  putBack: "戻す",
  putBackField: "戻す：{{field}}",
  putBackTitle: "変更前の内容に戻しますか？",
  replaces: "{{field}}：「{{from}}」を「{{to}}」にします",
  done: "変更前の内容に戻しました",
  cutsMinutes: "選手の出場時間が削られます。試合の編集画面で、失われる内容を確認して変更してください。",
  venueDeleted: "その会場は削除されています。先に会場を復元してください。",
  showEarlier: "さらに前の変更を表示",
  noEarlier: "この試合の、これより前の変更は残っていません。",
  unsent: "この試合はまだサーバーに届いていないため、履歴はありません。",
  waiting: "この端末で送信待ちの編集は、送信後にここに表示されます。",
  offline: "履歴はサーバーに保存されているため、表示には接続が必要です。",
};
