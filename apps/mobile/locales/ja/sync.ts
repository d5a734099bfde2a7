import type { Translation } from "../translation";

export const sync: Translation<"sync"> = {
  title: "同期",
  waiting: "送信待ち",
  refused: "未保存",
  offline: "オフラインです。編集はこの端末に保存されます。",
  offlineWaiting: "オフライン · 送信待ち{{total}}件",
  refusedBar: "{{total}}件が未保存です。タップして確認してください。",
  heldUp: "送信待ち{{total}}件 · {{reason}}",
  elsewhere: {
    title: "ほかのチーム",
    waiting: "{{name}}: 送信待ち{{total}}件",
    refused: "{{name}}: {{total}}件が未保存です。タップして確認してください。",
    lost: "{{name}}はこの端末にしかありません。タップして確認してください。",
    unsent: "未送信の編集: {{total}}件",
    onlyHere: "この端末にのみ保存",
  },
  cleared: {
    title: "この端末の保存データが消去されました",
    message:
      "写真以外の未送信の編集は保存し直しました。通信できる場所でページを再読み込みすると、記録がこの端末に戻ります。ログインが必要な場合があります。",
  },
  photoUnread: "この端末から写真を読み込めませんでした。破棄して、もう一度追加してください。",
  allSaved: "すべて保存済みです",
  allSavedHint: "圏外での編集は、送信されるまでここに表示されます。",
  waitingSection: "送信待ち",
  sendNow: "今すぐ送信",
  fix: "修正",
  saveAsNew: "新しい試合として保存",
  wasDeleted: "編集が届く前に、ほかのメンバーが削除しました。",
  deletedWhileOpen: "この試合は削除されました。入力を保存すると、その内容で試合を復元できます。",
  discardTitle: "この編集を破棄しますか？",
  discardMessage: "失われる未送信の編集: {{total}}件",
  lastEdited: "最終更新: {{name}} · {{when}}",
  formerMember: "元メンバー",
  changed: "{{kind}}が変更されました",
  changedBy: "{{name}}さんも「{{subject}}」を編集しました。",
  kept: "{{field}}: {{value}}",
  replaced: "{{field}}: 「{{value}}」をあなたの編集で上書きしました",
  dismiss: "確認",
  empty: "（なし）",
  yes: "はい",
  no: "いいえ",
  restored: {
    title: "サーバーがバックアップから復元されました",
    message:
      "バックアップより後に保存した内容は失われています。最近の試合を確認してください。未送信の編集は残っています。",
  },
  lost: {
    bar: "このチームはこの端末にしかありません。タップして確認してください。",
    owner:
      "バックアップはこのチームを作る前のものです。この端末からチームを戻し、メンバーをもう一度招待してください。送信済みの写真は戻せません。有料機能の記録は、ファミリープランに加入すると送信されます。",
    member:
      "バックアップの時点では、あなたはこのチームに参加していません。記録と未送信の編集はこの端末に残っています。{{name}}さんに共有コードを聞いて参加すると、編集が送信されます。",
    putBack: "チームをサーバーに戻す",
    stillThere: "このチームはサーバーに残っています。メンバーに共有コードを聞いてください。",
    forget: "この端末から削除",
    forgetTitle: "{{name}}をこの端末から削除しますか？",
    forgetMessage: "サーバーにない内容は失われ、元に戻せません。",
    signOutTitle: "チームを破棄してログアウトしますか？",
    signOut:
      "サーバーがバックアップから復元されたため、この端末にしかないチームがあります。ログアウトすると削除されます。",
  },
  actions: {
    create: "{{kind}}の追加",
    edit: "{{kind}}の編集",
    delete: "{{kind}}の削除",
    restore: "{{kind}}の復元",
  },
  kinds: { moment: "できごと", video: "動画リンク", photo: "写真" },
  fields: { result: "結果", title: "タイトル", order: "並び順", note: "メモ" },
};
