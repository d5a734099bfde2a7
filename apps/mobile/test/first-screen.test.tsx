import { screen } from "@testing-library/react-native";
import { matchLogger } from "@ysr/rules";
import { listItems } from "@/features/matches/list/rows";
import { openApp, press } from "./support/app";
import { aRecord, aTeam } from "./support/records";

const won = { goalsFor: 1, goalsAgainst: 0 };
const game = (opponent, when, fields = {}) =>
  aRecord("match", { opponent, startsAt: `2026-05-${when}:00Z`, ...fields });

const log = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })([
  game("Unscored", "02T09:00"),
  game("First", "09T09:00", won),
  game("Second", "09T10:00"),
  game("Third", "09T12:00"),
  game("Rained off", "10T09:00", { status: "postponed" }),
  game("Later", "16T09:00"),
]);

function outline(now, extent = {}) {
  const at = { now: Date.parse(`2026-05-${now}:00Z`), today: `2026-05-${now.slice(0, 2)}` };
  return listItems(log, () => true, { allFixtures: false, liveIds: [], rows: 60, ...at, ...extent })
    .items.map(({ kind, entry }) =>
      kind === "next" ? `[${entry.match.opponent}]` : (entry?.match.opponent ?? kind),
    )
    .join(", ");
}

test("a match keeps the top while it is played, and today's other games stay in the day's card", () => {
  expect(outline("09T10:30")).toBe("upcoming, [Second], month, day, Third, First, Unscored");
  expect(outline("09T11:30")).toBe("upcoming, [Third], month, day, Second, First, Unscored");
});

test("a live match comes before the next, and is listed once", () => {
  const liveIds = log.flatMap(({ match }) => (match.opponent === "Second" ? [match.id] : []));
  expect(outline("09T10:30", { liveIds })).toBe("Second, upcoming, [Third], month, day, First, Unscored");
});

test("a match that was called off is never the next, and shows without unfolding when it lies before it", () => {
  expect(outline("09T18:00")).toBe(
    "upcoming, [Later], Rained off, month, day, Third, Second, First, Unscored",
  );
});

test("unfolded, every match is listed once, and a page of the list never ends within a day", () => {
  expect(outline("03T08:00", { allFixtures: true })).toBe(
    "upcoming, [Second], day, Third, Rained off, Later, month, First, Unscored",
  );
  expect(outline("20T08:00", { rows: 3 })).toBe("month, Later, Rained off, day, Third, Second, First");
});

test("a viewer reads a day and its games, and is offered nothing to enter", async () => {
  const [owner] = aTeam().members;
  const team = aTeam("family", { ownerId: "someone else", members: [{ ...owner, role: "viewer" }] });
  await openApp("/day/2026-05-09", {
    team,
    records: [game("First", "09T09:00", won), game("Second", "09T10:00")],
  });
  expect(await screen.findByText("No line-ups have been entered for this day.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Next game|Enter score/ })).toBeNull();
  await press(/^Second/);
  expect(await screen.findByText("The whole day")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Enter score|Edit match|Delete match/ })).toBeNull();
});
