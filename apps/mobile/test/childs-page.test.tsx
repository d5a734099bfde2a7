import { screen, waitFor } from "@testing-library/react-native";
import { statId } from "@ysr/rules";
import { aRecord, aTeam, openApp, press } from "./support/app";

const match = aRecord("match", { goalsFor: 3, goalsAgainst: 0 });
const aoi = aRecord("player", { number: 7 });
const ids = { matchId: match.id, playerId: aoi.id };
const records = [
  match,
  aoi,
  aRecord("stat", { ...ids, id: statId(ids), goals: 3, periods: [{ start: "starter" }, { start: "none" }] }),
  aRecord("video", {
    matchId: match.id,
    url: "https://vimeo.com/1",
    sortOrder: 0,
    kickOffs: [{ period: 1, seconds: 60 }],
  }),
  aRecord("moment", { ...ids, type: "goal", side: "for", phone: "coach", period: 1, minute: 4 }),
];

test("a child marked with no signal is on the first screen, which leads to their goals", async () => {
  const { pathname, queued } = await openApp(`/player/${aoi.id}`, { records });
  await press("My child", "checkbox");
  expect(await screen.findByRole("checkbox", { name: "My child" })).toBeChecked();
  expect(queued()).toEqual([]);
  await press("Back");
  await press(/Matches/, "tab");
  await press(/^7 Aoi (My child|.* this season)/);
  await waitFor(() => expect(pathname()).toBe(`/player/${aoi.id}`));
  expect(await screen.findByRole("button", { name: "Watch Latest on video · 4′ Goal" })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^2 goals/ })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Hat-trick/ })).toBeOnTheScreen();
});

test("a tapped goal that the player's stats lack says so", async () => {
  await openApp(`/player/${aoi.id}`, {
    team: aTeam("family"),
    records: records.filter(({ kind }) => kind !== "stat"),
  });
  expect(await screen.findByText(/Not in the totals/)).toBeOnTheScreen();
});
