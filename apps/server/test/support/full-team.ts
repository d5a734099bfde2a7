import { newTeam } from "./client";

/** A paid team with one record of every kind. */
export async function fullTeam(server) {
  const team = await newTeam(server, { paid: true, timeZone: "Asia/Tokyo" });
  const venue = await team.add("venues", { lat: 35.5, lng: 139.25 });
  const { id: playerId } = await team.add("players", { name: "青葉 ⚽", number: 0 });
  const kicks = [
    { side: "for", scored: true, playerId },
    { side: "against", scored: false },
  ];
  const shootOut = { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 1, pkAgainst: 0, kicks };
  const match = await team.add("matches", { venueId: venue.id, memo: "Two\nlines", ...shootOut });
  await team.add("videos", { matchId: match.id });
  await team.add("moments", { matchId: match.id, playerId, note: "Great run" });
  await team.add("club-history", { playerId });
  await team.add("training-centres", { playerId });
  await team.putStats(match, [
    { playerId, goals: 1, periods: [{ start: "sub", onMin: 5 }, { start: "none" }] },
  ]);
  await team.upload("matches", match);
  await team.remove("venues", await team.add("venues"));
  return team;
}
