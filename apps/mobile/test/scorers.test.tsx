import { act, screen } from "@testing-library/react-native";
import { statId } from "@ysr/rules";
import { aRecord, aTeam, openApp, press } from "./support/app";

const [aoi, ben] = ["Aoi", "Ben"].map((name) => aRecord("player", { name, number: null }));
const match = aRecord("match", { goalsFor: 2, goalsAgainst: 0 });
const ids = { matchId: match.id, playerId: aoi.id };
const periods = [{ start: "starter" }, { start: "starter" }];
const records = [match, aoi, ben, aRecord("stat", { ...ids, id: statId(ids), goals: 1, periods })];

async function saved(app) {
  await screen.findByRole("button", { name: "Edit match" });
  return app.queued().map(({ kind, changes }) => [kind, changes]);
}

test("a goal from the stats editor shows, and naming the other one leaves it alone", async () => {
  const app = await openApp(`/match/${match.id}/edit`, { team: aTeam("family"), records });
  expect(await screen.findByRole("button", { name: /Goal 1.*Aoi/ })).toBeOnTheScreen();
  await press("Ben", "checkbox");
  await press("Save");
  expect(await saved(app)).toMatchObject([
    ["moment", { type: "goal", place: 2, at: null, playerId: ben.id }],
    ["stat", { goals: 1 }],
  ]);
});

test("saving asks before it drops a scorer who was deleted meanwhile", async () => {
  const app = await openApp(`/match/${match.id}/edit`, { team: aTeam("family"), records });
  await press("Ben", "checkbox");
  await act(() => app.client.account.state.getState().selected.editor.remove("player", ben));
  await press("Save");
  expect(await screen.findByText("• The entries for a player who was deleted")).toBeOnTheScreen();
  await press("Remove and save");
  expect(await saved(app)).toMatchObject([["player", {}]]);
});

test("without the family plan a lower score leaves the players' goals as they are", async () => {
  const app = await openApp(`/match/${match.id}/edit`, { records });
  for (const name of ["Decrease Our goals", "Decrease Our goals", "Save"]) await press(name);
  expect(await saved(app)).toMatchObject([["match", { goalsFor: 0 }]]);
});
