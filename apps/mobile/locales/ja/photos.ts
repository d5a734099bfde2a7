import type { Translation } from "../translation";

export const photos: Translation<"photos"> = {
  title: "写真",
  empty: "写真はまだありません。見られるのはチームのメンバーだけです。",
  add: "写真を追加",
  take: "写真を撮る",
  used: "{{used}} / {{most}}枚",
  nth: "写真 {{n}} / {{total}}",
  previous: "前の写真",
  next: "次の写真",
  uploading: "送信中",
  retryUpload: "送信を再試行: {{label}}",
  notLoaded: "この写真は通信できるようになると表示されます。",
  leftOut: "上限に達したため、{{count}}枚は追加されませんでした。",
  unreadable: "画像として読み込めなかったため、{{count}}件は追加されませんでした。",
  delete: "写真を削除",
  deleteTitle: "この写真を削除しますか？",
  deleteMessage: "チーム全員の端末から削除されます。",
  denied: {
    library: "写真へのアクセスが許可されていません",
    camera: "カメラへのアクセスが許可されていません",
    message: "端末の設定でアクセスを許可してから、もう一度お試しください。",
    openSettings: "設定を開く",
  },
};
