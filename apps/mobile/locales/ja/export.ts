import type { exportTexts as en } from "../en/export";
import type { Translated } from "../translation";

export const exportTexts: Translated<typeof en> = {
  team: "すべての記録を1つのZIPファイルにまとめます。表は表計算ソフトで開けて、別のチームに取り込むこともできます。",
  child:
    "{{name}}さんの記録を1つのZIPファイルにまとめます。ご家庭で保管したり、次のチームに取り込んだりできます。",
  holds: "含まれるもの",
  parts: {
    matches: "試合、得点、PK戦",
    stats: "試合ごとの選手の成績",
    players: "選手とその経歴",
    links: "動画のリンクとメモ",
    venues: "会場",
    childMatches: "出場した試合",
    childStats: "得点、アシスト、ブロック、出場時間",
    childProfile: "所属クラブ歴とトレセン歴",
  },
  childPrivacy: "ほかの選手、試合のメモ、動画のリンク、試合の写真は含まれません。",
  photos: "写真を含める",
  photosHint: "日付と対戦相手ごとのフォルダに入ります。取り込み用にはオフにすると小さくなります。",
  facePhoto: "顔写真を含める",
  unsent: "この端末に未送信の変更があります。その変更はファイルに含まれません。",
  download: "ZIPをダウンロード",
  started: "ブラウザが「{{fileName}}」を保存しています。ダウンロード先をご確認ください。",
};
