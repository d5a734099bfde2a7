import type { Translation } from "../translation";

export const team: Translation<"team"> = {
  title: "チーム",
  switch: "チームを切り替える",
  code: {
    hint: "このコードを知っている人は誰でも参加し、記録を閲覧・編集できます。",
    copy: "コピー",
    copied: "コードをコピーしました",
    copyFailed: "コピーできませんでした。コードを選択してコピーしてください。",
    share: "共有",
    invitation:
      "Youth Soccer Recordで{{name}}に参加しましょう。\n{{address}}\n「コードで参加」で次のコードを入力:",
    invitationCopied: "招待文をコピーしました。メッセージに貼り付けてください。",
    renew: "コードを再発行",
    renewTitle: "共有コードを新しくしますか？",
    renewMessage: "今のコードは使えなくなります。参加済みのメンバーはそのままです。",
    renewConfirm: "新しくする",
    keep: "今のままにする",
  },
  members: {
    title: "メンバー",
    you: "あなた",
    joined: "{{when}}に参加",
    handOver: "オーナーにする",
    handOverTitle: "{{name}}さんをオーナーにしますか？",
    handOverMessage: "あなたはメンバーとして残ります。元に戻せるのは新しいオーナーだけです。",
    handOverConfirm: "引き継ぐ",
    remove: "チームから外す",
    removeTitle: "{{name}}さんを外しますか？",
    removeMessage: "すぐにアクセスできなくなり、共有コードも新しくなります。入力済みの記録は残ります。",
    removed: "{{name}}さんを外し、共有コードを新しくしました。",
  },
  settings: {
    title: "チームの設定",
    regroups: "過去の試合も新しい年度で分け直すため、年度ごとの成績が変わります。",
    timeZone: "タイムゾーン",
    timeZoneHint: "全メンバーの日付と時刻の表示に使います。",
    deviceZone: "この端末のタイムゾーン",
    shifts: "保存済みの試合の日付と開始時刻も、新しいタイムゾーンで表示されます。",
  },
  leave: {
    action: "チームを退出",
    title: "{{name}}を退出しますか？",
    message: "あなたの端末から記録が削除されます。入力した内容はチームに残ります。",
    confirm: "退出",
    unsent_other: "サーバーに届いていない{{count}}件の編集は失われます。",
  },
  delete: {
    action: "チームを削除",
    title: "{{name}}を削除しますか？",
    message:
      "試合、選手、写真のすべてが全メンバーから削除され、元に戻せません。退出だけしたい場合は、先に別のメンバーをオーナーにしてください。",
    confirm: "全員から削除",
  },
};
