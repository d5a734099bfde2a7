import type { Translation } from "../translation";

export const venues: Translation<"venues"> = {
  title: "会場",
  none: "会場はまだありません",
  empty: "よく使うグラウンドを保存すると、試合の登録時にワンタップで選べます。",
  add: "会場を追加",
  new: "新しい会場",
  edit: "会場を編集",
  save: "会場を保存",
  name: "会場名",
  nameTaken: "「{{name}}」という会場はすでにあります。",
  address: "住所",
  addressHint: "地図アプリがこの住所を検索します。",
  latitude: "緯度",
  longitude: "経度",
  coordinatesHint: "任意です。緯度と経度があると、地図で正確な位置を開きます。",
  delete: "会場を削除",
  deleteTitle: "{{name}}を削除しますか？",
  deleteMessage: "この会場の試合は、会場なしとして残ります。",
  openInMap: "地図で開く",
  openNamed: "地図で開く: {{name}}",
  noMapApp: "この端末では地図アプリを開けませんでした。",
};
