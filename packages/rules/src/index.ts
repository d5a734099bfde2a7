export * from "./football/breakdowns";
export * from "./football/career";
export * from "./football/competitions";
export * from "./football/line-up";
export * from "./football/match-day";
export * from "./football/match-log";
export * from "./football/milestones";
export * from "./football/nearby-line-ups";
export * from "./football/player-totals";
export * from "./football/playing-share";
export * from "./football/playing-time";
export * from "./football/reel";
export * from "./football/result";
export * from "./football/schedule";
export * from "./football/statistics";
export * from "./football/substitutions";
export * from "./football/team-record";
export * from "./football/time";
export * from "./input/cell-text";
export * from "./input/coordinates";
export {
  id as idSchema,
  list as listSchema,
  memo as memoSchema,
  name as nameSchema,
  year as yearSchema,
} from "./input/fields";
export * from "./input/limits";
export * from "./input/problems";
export * from "./input/same-value";
export * from "./input/text";
export * from "./live/clock";
export * from "./live/corrections";
export * from "./live/following";
export * from "./live/full-time";
export * from "./live/goals";
export * from "./live/log";
export * from "./live/on-video";
export * from "./live/pitch";
export * from "./live/timeline";
export * from "./live/recording";
export * from "./records/account";
export * from "./records/match";
export * from "./records/moment";
export * from "./records/photo";
export * from "./records/plan";
export * from "./records/player";
export * from "./records/stat";
export * from "./records/stored";
export * from "./records/team";
export * from "./records/venue";
export * from "./records/video";
export * from "./sync/bin";
export * from "./sync/changes";
export * from "./sync/defaults";
export * from "./sync/feed";
export * from "./sync/kind-rules";
export * from "./sync/kinds";
export * from "./sync/plan-limits";
export * from "./sync/writes";
export * from "./video/chapters";
export { hasSeveralAddresses } from "./video/find-address";
export * from "./video/link";
export * from "./video/memo-times";
export * from "./video/order";
export * from "./video/scenes";
export * from "./video/search";
export type { VideoSite } from "./video/sites";
