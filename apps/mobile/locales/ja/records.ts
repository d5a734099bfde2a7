import type { Translation } from "../translation";

export const records: Translation<"records"> = {
  comma: "、",
  deletedVenue: "削除された会場",
  deletedPlayer: "削除された選手",
  etMinutes: "延長戦の前後半の時間（分）",
  withExtraTime: "{{result}}（延長 {{score}}）",
  kickOffs: "動画内のキックオフ",
  kicks: "自チーム：{{ours}}。相手：{{theirs}}",
  kick: "{{name}} {{outcome}}",
  scored: "成功",
  missed: "失敗",
  didNotPlay: "出場なし",
  started: "先発",
  on: "{{minute}}分にイン",
  backOn: "{{minute}}分に再出場",
  off: "{{minute}}分にアウト",
};
