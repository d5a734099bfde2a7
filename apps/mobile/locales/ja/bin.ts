import type { Translation } from "../translation";

export const bin: Translation<"bin"> = {
  title: "最近削除した項目",
  hint: "チームで削除した項目は{{days}}日間ここに残り、その後完全に削除されます。",
  empty: "最近削除した項目はありません",
  deletedBy: "{{name}}が削除 · {{when}}",
  restore: "復元",
  restored: "全員の端末に復元しました",
  forGood: "完全に削除",
  forGoodTitle: "「{{name}}」を完全に削除しますか？",
  forGoodMessage: "関連する記録もすべて消去され、誰も復元できなくなります。",
  deleted: {
    photo: "写真を削除しました",
    video: "リンクを削除しました",
    player: "選手を削除しました",
    venue: "会場を削除しました",
  },
  undo: "元に戻す",
  tooLateToUndo: "そのチームの「チーム」タブにある「最近削除した項目」から復元してください。",
  restoreWithEdit: "復元して編集を反映",
  saveAsNew: "新しく保存",
  overtaken: "削除されていません。あなたが最後に見たあとで、誰かが変更または追加しました。",
  look: "試合を開く",
  deleteAnyway: "それでも削除",
  keep: "残す",
};
