/** Records and their fields go by the names that their own screens give them. */

export const kindLabels = {
  match: "matches.detail.title",
  venue: "matches.form.venue",
  player: "players.player",
  video: "sync.kinds.video",
  photo: "sync.kinds.photo",
  clubHistory: "profile.clubHistory.title",
  trainingCentre: "profile.trainingCentre.title",
  moment: "sync.kinds.moment",
  stat: "players.stats",
} as const;

export const fieldLabels = {
  type: "matches.type",
  opponent: "matches.form.opponent",
  startsAt: "matches.form.time",
  venueId: "matches.form.venue",
  format: "matches.form.format",
  periodMinutes: "matches.form.periodMinutes",
  goalsFor: "sync.fields.result",
  memo: "videos.memo.title",
  name: "players.form.name",
  address: "venues.address",
  lat: "venues.latitude",
  lng: "venues.longitude",
  number: "players.form.number",
  position: "players.form.position",
  archived: "players.archived",
  url: "videos.link",
  title: "sync.fields.title",
  sortOrder: "sync.fields.order",
  club: "profile.clubHistory.club",
  fromDate: "profile.clubHistory.from",
  toDate: "profile.clubHistory.to",
  year: "profile.trainingCentre.year",
  level: "profile.trainingCentre.level",
  note: "sync.fields.note",
  goals: "players.figures.goals",
  assists: "players.figures.assists",
  blocks: "players.figures.blocks",
  periods: "matches.periods.single",
} as const;

export type ShownField = keyof typeof fieldLabels;

export function isShown(name: string): name is ShownField {
  return name in fieldLabels;
}
