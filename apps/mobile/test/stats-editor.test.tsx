import { screen } from "@testing-library/react-native";
import { statId } from "@ysr/rules";
import { aRecord, aTeam, openApp, press } from "./support/app";

const team = aTeam("family");
const players = ["Aoi", "Ben"].map((name) => aRecord("player", { name }));
const [aoi, ben] = players;

function rowOf(match, player, ...starts) {
  const ids = { matchId: match.id, playerId: player.id };
  return aRecord("stat", { ...ids, id: statId(ids), periods: starts.map((start) => ({ start })) });
}

const openEditor = (match, ...records) =>
  openApp(`/match/${match.id}/stats`, { team, records: [match, ...players, ...records] });

test.each([
  ["walkoverWin", "A walkover has no appearances"],
  ["postponed", "A match that was called off has no appearances"],
])("with the status %s there is nothing to enter", async (status, words) => {
  await openEditor(aRecord("match", { status }));
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a line-up entered before the match was called off can still be cleared", async () => {
  const match = aRecord("match", { status: "cancelled" });
  await openEditor(match, rowOf(match, aoi, "starter", "none"));
  expect(await screen.findByText(/count in no player's totals/)).toBeOnTheScreen();
  await press("Aoi", "checkbox");
  expect(screen.getByRole("button", { name: /Aoi.*Did not play/ })).toBeOnTheScreen();
});

test("four quarters open on the last with entries, and copy that quarter of a chosen match", async () => {
  const on = (day, opponent) =>
    aRecord("match", {
      format: "quarters",
      periodMinutes: 10,
      opponent,
      startsAt: `2026-05-0${day}T10:00:00Z`,
    });
  const [older, last, match] = [on(1, "Green SC"), on(2, "Minami"), on(3, "Red FC")];
  await openEditor(
    match,
    older,
    last,
    rowOf(older, aoi, "starter", "none", "none", "none"),
    rowOf(older, ben, "none", "none", "none", "starter"),
    rowOf(last, aoi, "starter", "starter", "starter", "starter"),
    rowOf(match, aoi, "none", "none", "starter", "none"),
  );
  expect(await screen.findByRole("radio", { name: "Quarter 3" })).toBeChecked();
  await press("Quarter 4", "radio");
  await press("Copy from…");
  await press(/Green SC/);
  expect(await screen.findByRole("button", { name: /Ben.*10 min/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Aoi.*10 min/ })).toBeOnTheScreen();
});
