import type { Translation } from "../translation";

export const team: Translation<"team"> = {
  title: "チーム",
  switch: "チームを切り替える",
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
    removeMessage:
      "すぐにアクセスできなくなり、この方が知っているコードとリンクも新しくなります。入力済みの記録は残ります。",
    removed: {
      member: "{{name}}さんを外し、両方の招待のコードとリンクを新しくしました。",
      viewer: "{{name}}さんを外し、「閲覧のみ」のコードとリンクを新しくしました。",
    },
    promote: "編集できるようにする",
    promoteTitle: "{{name}}さんが編集できるようにしますか？",
    promoteMessage: "記録の変更や削除、編集できるメンバーの招待ができるようになります。",
    demote: "閲覧のみにする",
    demoteTitle: "{{name}}さんを閲覧のみにしますか？",
    demoteMessage:
      "記録はすべて見られますが、変更はできなくなります。「編集できる」のコードとリンクは新しくなります。",
    switch: "変更する",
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
