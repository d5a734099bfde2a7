import type { Translation } from "../translation";

export const account: Translation<"account"> = {
  title: "アカウント",
  rename: "名前を変更",
  password: {
    change: "パスワードを変更",
    current: "現在のパスワード",
    new: "新しいパスワード",
    wrong: "現在のパスワードが違います",
    endsSessions: "ほかの端末からはログアウトされます。",
    changed: "パスワードを変更しました",
  },
  reset: {
    title: "パスワードの再設定",
    submit: "パスワードを設定",
    done: "パスワードを変更しました。新しいパスワードでログインしてください。",
    spent:
      "このリンクは不完全か、期限切れか、使用済みです。このリンクでパスワードを設定したばかりなら、そのパスワードでログインしてください。そうでない場合は、サーバーの管理者に新しいリンクを依頼してください。",
  },
  delete: {
    title: "アカウントを削除",
    message: "すべてのチームから退出します。入力した記録は、あなたの名前なしでチームに残ります。",
    choose: "オーナーになっているチームをどうするか選んでください。",
    placeholder: "選択",
    unchosen: "新しいオーナーを選ぶか、チームを削除してください",
    handTo: "{{name}}さんに引き継ぐ",
    deleteTeam: "チームとすべての記録を削除",
    submit: "自分のアカウントを削除",
    confirmTitle: "アカウントを削除しますか？",
    final: "この操作は元に戻せません。",
    done: "アカウントは削除されました。この端末のデータも削除しました。",
  },
};
