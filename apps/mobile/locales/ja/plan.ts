import type { Translation } from "../translation";

export const plan: Translation<"plan"> = {
  title: "プラン",
  names: { free: "無料プラン", family: "ファミリープラン" },
  see: "ファミリープランを見る",
  ad: "広告",
  banner: "ファミリープランで個人成績と、もっと多くの写真を",
  limits: {
    matches: "無料プランで登録できる試合は1年度に{{most}}件までです。",
    players: "無料プランで登録できる選手は{{most}}人までです。",
    venues: "無料プランで登録できる会場は{{most}}件までです。",
    photos: "無料プランの写真は1試合に{{most}}枚までです。",
    playerStats: "選手ごとの得点・アシスト・ブロック・出場時間の記録にはファミリープランが必要です。",
    profile: "顔写真・所属歴・トレセン歴の記録にはファミリープランが必要です。",
  },
  benefits: {
    stats: "選手ごとの得点・アシスト・ブロック・出場時間",
    photos: "写真は1試合に{{photos}}枚まで",
    profiles: "顔写真・所属歴・トレセン歴",
    unlimited: "試合・選手の登録が無制限、会場も追加可能",
    everyone: "広告なし。1つの契約でチーム全員が使えます",
  },
  products: {
    monthly: { name: "月額", terms: "解約するまで毎月自動で更新されます。", buy: "月額で申し込む" },
    yearlyWithoutTrial: { terms: "解約するまで毎年自動で更新されます。", buy: "年額で申し込む" },
    yearly: {
      name: "年額",
      terms:
        "{{days}}日間は無料で、その後は解約するまで毎年自動で更新されます。無料期間中に解約すれば料金はかかりません。",
      buy: "{{days}}日間無料で試す",
    },
  },
  status: {
    on: "ファミリープランを利用中です",
    active: "利用中",
    trial: "{{date}}まで無料体験、その後自動更新",
    renews: "{{date}}に更新",
    ends: "{{date}}に終了",
  },
  restore: "購入を復元",
  nothingToRestore: "このチームに有効な購入は見つかりませんでした。",
  failed: "支払いが完了しませんでした。プランは変わっていません。",
  cancelled: "購入をキャンセルしました。プランは変わっていません。",
  pending: "ストアが承認または支払いを待っています。完了後にアプリを開くと、プランが始まります。",
  unconfirmed:
    "購入を確認できませんでした。完了している可能性があります。再試行しても二重に請求されることはありません。",
  arriving: "ファミリープランが有効になりました。オンラインに戻ると、この端末にも反映されます。",
  otherTeam: "このストアアカウントは、別のチームでこのプランを購入済みです。",
  unavailable: "ここでは購入できません。",
  askOwner: "オーナーの{{name}}さんにファミリープランの購入を依頼してください。チーム全員が使えます。",
  kept: "プランが終了してもデータは削除されず、記録した内容は引き続き閲覧できます。",
  keepsCharging:
    "削除しても「{{name}}」のファミリープランは解約されません。お支払い中の方は、ストアで解約するまで請求が続きます。",
  manage: { apple: "App Storeで管理", google: "Google Playで管理" },
  links: {
    privacy: "プライバシーポリシー",
    terms: "利用規約",
    support: "お問い合わせ",
    failed: "この端末では {{address}} を開けませんでした。",
  },
  test: {
    title: "テスト課金",
    hint: "このサーバーはテスト購入を受け付けます。料金はかかりません。",
    price: "無料（テスト）",
    fail: "支払いの失敗を試す",
    cancel: "解約を試す",
    expire: "期限切れを試す",
  },
};
