import { act, screen } from "@testing-library/react-native";
import { aRecord, aTeam, openApp } from "./support/app";

const player = aRecord("player");
const level = { goalsFor: 1, goalsAgainst: 1, hasPk: true };

/** Opens the app on the record as the user's save left it, with the notice of what that save met. */
async function showNotice(records, current, seen, theirs, fields) {
  const { client } = await openApp("/", { team: aTeam("family"), records: [player, ...records, current] });
  await screen.findByRole("tab", { name: "Matches" });
  const notice = {
    kind: current.kind,
    recordId: current.id,
    by: null,
    at: current.updatedAt,
    seen: { ...current, ...seen },
    theirs: { ...current, ...theirs },
    changed: fields,
    replaced: fields,
  };
  await act(() => client.account.state.getState().selected.notices.set(current.id, notice));
  return screen.findByText(/also edited/);
}

test("a notice names the kicks that were replaced and their takers, and the result that was not", async () => {
  const match = aRecord("match", { ...level, pkFor: 1, pkAgainst: 0 });
  const kicks = [
    { side: "for", scored: true, playerId: player.id },
    { side: "against", scored: false, playerId: null },
  ];
  const seen = { hasPk: false, pkFor: null, pkAgainst: null };
  const notice = await showNotice([], match, seen, { kicks }, ["goalsFor", "pkFor", "kicks"]);
  expect(notice).toHaveTextContent(/Result: 1–1, won 1–0 on penalties/);
  expect(notice).toHaveTextContent(/Kick by kick: your edit replaced “Us: Aoi scored. Them: missed”/);
});

test("a notice says which period of a row changed, and which was replaced", async () => {
  const match = aRecord("match", { format: "thirds" });
  const [none, starter, sub] = [{ start: "none" }, { start: "starter" }, { start: "sub", onMin: 5 }];
  const rowWith = (...periods) => aRecord("stat", { matchId: match.id, playerId: player.id, periods });
  const [{ periods: seen }, { periods: theirs }] = [rowWith(none, none, none), rowWith(none, starter, sub)];
  const current = { ...rowWith(none, starter, starter), id: `${match.id}:${player.id}` };
  const notice = await showNotice([match], current, { periods: seen }, { periods: theirs }, ["periods"]);
  expect(notice).toHaveTextContent(
    /Red FC”\.\sPeriod 2: Started\sPeriod 3: your edit replaced “Came on at 5 min”/,
  );
});
