import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { statId } from "@ysr/rules";
import { afterSave } from "@/features/match-form/losses";
import { aRecord, aTeam, openApp, press } from "./support/app";

const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const team = aTeam("family");
const players = ["Aoi", "Ben", "Chika"].map((name) => aRecord("player", { name }));
const [aoi, ben, chika] = players;
const shootOut = { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 4, pkAgainst: 3 };

function rowOf(match, player, ...starts) {
  const ids = { matchId: match.id, playerId: player.id };
  return aRecord("stat", { ...ids, id: statId(ids), periods: starts.map((start) => ({ start })) });
}

test("carrying over leaves a half-time change of keeper alone", async () => {
  const match = aRecord("match");
  const rows = [rowOf(match, aoi, "starter", "none"), rowOf(match, ben, "none", "starter")];
  await openApp(`/match/${match.id}/stats`, { team, records: [match, ...players, ...rows] });
  await press("Second half", "radio");
  await press("Carry over from the first half");
  await sees(/These would start too: Aoi/);
  await press("Cancel");
  expect(screen.getByRole("button", { name: /Aoi.*20 min/ })).toBeOnTheScreen();
  await press("Carry over from the first half");
  await press("Add");
  expect(await screen.findByRole("button", { name: /Aoi.*40 min/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Ben.*20 min/ })).toBeOnTheScreen();
});

test("closing Kick by kick keeps the saved shoot-out, and Done asks before it replaces it", async () => {
  const match = aRecord("match", shootOut);
  await openApp(`/match/${match.id}/edit`, { records: [match] });
  for (const name of ["Kick by kick", "Missed", "Scored", "Done"]) await press(name);
  await sees("They replace the score that was entered, 4–3.");
  for (const name of ["Keep editing", "Close", "Discard"]) await press(name);
  await sees("1–1, won 4–3 on penalties");
});

test("a shoot-out that ends in mid-round is asked about, and stays marked", async () => {
  const match = aRecord("match", { goalsFor: 0, goalsAgainst: 0 });
  await openApp(`/match/${match.id}/edit`, { records: [match] });
  await press("Penalty shoot-out", "switch");
  for (const name of ["Kick by kick", "Scored", "Scored", "Scored", "Done"]) await press(name);
  await sees("End the shoot-out at 2–1?");
  await press("End here");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Done" })).toBeNull());
  await sees("These kicks have not decided the shoot-out yet.");
});

test("shorter periods name everyone whose minutes fall", async () => {
  const match = aRecord("match");
  const rows = [
    rowOf(match, aoi, "starter", "starter"),
    rowOf(match, ben, "starter", "starter"),
    rowOf(match, chika, "starter", "none"),
  ];
  const app = await openApp(`/match/${match.id}/edit`, { team, records: [match, ...players, ...rows] });
  await fireEvent.changeText(await screen.findByLabelText("Minutes per period"), "15");
  await press("Save");
  await sees(/(Aoi, Ben|Ben, Aoi): 40 min played becomes 30/);
  await sees(/Chika: 20 min played becomes 15/);
  expect(app.queued()).toEqual([]);
});

test("a save replaces a result that was saved meanwhile only if it changes the result", () => {
  const from = aRecord("match", { goalsFor: 1, goalsAgainst: 1 });
  const kicks = [{ side: "for", scored: true, playerId: null }];
  const typed = { ...from, hasPk: true, pkFor: 1, pkAgainst: 0 };
  const current = { ...typed, kicks };
  expect(afterSave(from, { ...from, opponent: "Kita" }, current)).toEqual({ ...current, opponent: "Kita" });
  expect(afterSave(from, typed, current).kicks).toEqual(kicks);
  expect(afterSave(from, { ...from, goalsFor: 2 }, current)).toMatchObject({ hasPk: false, kicks: [] });
});
