import { describe, expect, test } from "bun:test";
import { Asking, planImport, readSheets } from "../src/import";

const emptyTeam = {
  name: "Heron Park",
  timeZone: "UTC",
  seasonStartMonth: 4,
  thisYear: 2026,
  plan: "family",
  matches: [],
  players: [],
  venues: [],
  lineUps: [],
};

/** Each row is a list of cells, or text with "|" between them. */
function plan(rows, choices = {}, facts = {}) {
  const team = { ...emptyTeam, ...facts };
  const asking = new Asking(choices);
  const sheet = { name: null, rows: rows.map((row) => (typeof row === "string" ? row.split("|") : row)) };
  const { preview, records } = planImport(readSheets([sheet], team, asking), team, asking);
  return {
    ...preview,
    records,
    asks: preview.questions.map(({ about }) => about),
    days: preview.matches.map(({ day }) => day),
  };
}

function summary({ matches: [match], skipped }) {
  if (!match) return skipped[0].reason;
  const { status, goalsFor, goalsAgainst, hasExtraTime, etFor, etAgainst, hasPk, pkFor, pkAgainst } =
    match.result;
  if (goalsFor === null) return status ?? "fixture";
  return `${goalsFor}-${goalsAgainst}${hasExtraTime ? ` et ${etFor}-${etAgainst}` : ""}${hasPk ? ` pk ${pkFor}-${pkAgainst}` : ""}`;
}

describe("scores", () => {
  test.each([
    ["3-1", "3-1"],
    ["3:1", "3-1"],
    ["３－１", "3-1"],
    ["3ー1", "3-1"],
    ["3 – 1", "3-1"],
    ["2対2", "2-2"],
    ["10-0", "10-0"],
    ["W 3-1", "3-1"],
    ["W3-1", "3-1"],
    ["L 2-0", "0-2"],
    ["Lost 0-2", "0-2"],
    ["1-3 (W)", "3-1"],
    ["●2-0", "0-2"],
    ["3○1", "3-1"],
    ["△1-1", "1-1"],
    ["D 2-1", "resultDiffers"],
    ["W 1-1", "resultDiffers"],
    ["W", "resultWithoutScore"],
    ["3", "scoreUnreadable"],
    ["2-1-1", "scoreUnreadable"],
    ["100-0", "scoreUnreadable"],
    ["1-1 (4-3 pens)", "1-1 pk 4-3"],
    ["1-1(PK3-2)", "1-1 pk 3-2"],
    ["1-1, lost 4-3 on penalties", "1-1 pk 3-4"],
    ["1 (4) - 1 (5)", "1-1 pk 4-5"],
    ["1(4PK3)1", "1-1 pk 4-3"],
    ["D 0-0 (2-4p)", "0-0 pk 2-4"],
    ["1-1 (4-3)", "1-1 pk 4-3"],
    ["PK 4-3 (1-1)", "1-1 pk 4-3"],
    ["2-1 (4-3 pens)", "invalid"],
    ["3-1 (1-0)", "3-1"],
    ["3-1 (HT 1-1)", "3-1"],
    ["3-2 aet", "2-2 et 1-0"],
    ["2–2 after extra time, won 4–3 on penalties", "2-2 et 0-0 pk 4-3"],
    ["", "fixture"],
    ["v", "fixture"],
    ["TBD", "fixture"],
    ["P - P", "postponed"],
    ["Postponed (waterlogged)", "postponed"],
    ["雨天中止", "cancelled"],
    ["Cancelled 2-1", "resultDiffers"],
    ["Won by forfeit", "walkoverWin"],
    ["不戦敗", "walkoverLoss"],
    ["W 3-0 (forfeit)", "3-0"],
    ["Forfeit", "resultWithoutScore"],
    ["Abandoned 2-1", "scoreUnreadable"],
  ])("%p is %p", (cell, read) => {
    expect(summary(plan(["Date|Opponent|Result", ["2025-05-04", "Foxglove", cell]]))).toBe(read);
  });

  test.each([
    ["GF|GA", "0|2", "0-2"],
    ["GF|GA", "2|", "scoreUnreadable"],
    ["GF|GA|W/L", "2|0|L", "resultDiffers"],
    ["GF|GA", "P|P", "postponed"],
    ["スコア|||PK||", "1|-|1|3|-|4", "1-1 pk 3-4"],
    ["Score|ET", "1-1|1-0", "1-1 et 1-0"],
    ["Score|ET", "2-1|1-0", "1-1 et 1-0"],
    ["合計|勝敗", "3-1|勝", "3-1"],
    ["Score|Pens", "1-1|L", "resultWithoutScore"],
    ["GF|GA|ET for|ET against|PK for|PK against", "2|1|0|0|0|0", "2-1"],
    ["結果", "1-1（延長0-0、PK4-2）", "1-1 et 0-0 pk 4-2"],
    ["Endstand", "4-2", "4-2"],
    ["HT|FT", "0-1|4-2", "4-2"],
    ["Score|Notes", "|Postponed", "postponed"],
  ])("under %p, %p is %p", (headings, cells, read) => {
    expect(summary(plan([`Date|Opponent|${headings}`, `2025-05-04|Foxglove|${cells}`]))).toBe(read);
  });

  test("one that became a date is read back in the order that the user gives", () => {
    const withScore = (cell) => ["Date|Opponent|Score", ["2025-05-04", "Foxglove", cell]];
    const rows = withScore({ day: "2025-02-01", time: null });
    expect(plan(rows).asks).toEqual(["dateOrder"]);
    expect(summary(plan(rows, { dateOrder: "monthFirst" }))).toBe("2-1");
    expect(summary(plan(withScore("1-Feb"), { dateOrder: "dayFirst" }))).toBe("1-2");
    expect(plan(rows, { dateOrder: "dayFirst" }).matches[0].notes).toEqual(["scoreWasDate"]);
    const dayFirst = ["Date|Opponent|Score", "14/06/2025|Foxglove|1-Feb"];
    expect([summary(plan(dayFirst)), summary(plan(dayFirst, { dateOrder: "monthFirst" }))]).toEqual([
      "1-2",
      "2-1",
    ]);
    expect(summary(plan(withScore("Mar-00")))).toBe("3-0");
    expect(summary(plan(withScore({ day: null, time: "03:01" })))).toBe("3-1");
  });

  test("an away score is ours first, unless the file's wins and losses raise a doubt", () => {
    const rows = ["Date|Opponent|Score", "2025-05-04|@ Foxglove|1-3"];
    expect(summary(plan(rows))).toBe("1-3");
    expect(summary(plan(rows, { scoreOrder: "homeFirst" }))).toBe("3-1");
    expect(plan([...rows, "2025-05-11|at Elmstead|W 0-2"]).asks).toEqual(["scoreOrder"]);
  });
});

describe("dates", () => {
  const dated = (dates, choices = {}, title = []) =>
    plan([...title, "Date|Opponent", ...dates.map((date) => [date, "Foxglove"])], choices);

  test.each([
    "2025-04-06",
    "2025/4/6",
    "2025.04.06",
    "20250406",
    "6 April 2025",
    "Sunday, April 6th, 2025",
    "6-Apr-25",
    "Sun 06/04/2025",
    "2025年4月6日(日)",
    "令和7年4月6日",
    "R7.4.6",
    "２０２５／４／６",
    "2025-04-06T10:00:00Z",
    "2025-04-06 00:00:00",
    "2025/4/6 日",
  ])("%p is 6 April 2025", (date) => expect(dated([date]).days).toEqual(["2025-04-06"]));

  test.each([
    ["2025-02-30", "dateImpossible"],
    ["Mon 6 April 2025", "weekdayDiffers"],
    ["next week", "dateUnreadable"],
    ["April 2025", "dateUnreadable"],
    ["", "noDate"],
  ])("%p is skipped as %p", (date, reason) =>
    expect(dated([date]).skipped).toMatchObject([{ row: 2, reason }]),
  );

  test("one date settles the order for all, and a contradiction is asked about", () => {
    expect(dated(["04/05/25", "13/05/25"], { dateOrder: "monthFirst" }).days).toEqual([
      "2025-05-04",
      "2025-05-13",
    ]);
    expect(dated(["04/05/25", "11/05/25"]).asks).toEqual(["dateOrder"]);
    expect(dated(["13/05/2025", "05/14/2025"]).asks).toEqual(["dateOrder"]);
    expect(dated(["25/04/06", "25/05/18"]).asks).toEqual(["dateOrder"]);
    expect(dated(["25/04/06", "25/05/18"], { dateOrder: "yearFirst" }).days).toEqual([
      "2025-04-06",
      "2025-05-18",
    ]);
  });

  test("date cells that a spreadsheet may have swapped are asked about", () => {
    const dates = [{ day: "2025-04-05", time: null }, "18/05/2025"];
    expect(dated(dates).asks).toEqual(["swappedDates"]);
    expect(dated(dates, { swappedDates: "yes" }).days).toEqual(["2025-05-04", "2025-05-18"]);
  });

  test.each([
    ["2025年度", ["4月6日", "2月8日"], ["2025-04-06", "2026-02-08"]],
    ["Spring 2026", ["Mar 14", "Apr 4", "May 2"], ["2026-03-14", "2026-04-04", "2026-05-02"]],
    ["Season 2025/26", ["6 Sep", "10 Jan", "18 Apr"], ["2025-09-06", "2026-01-10", "2026-04-18"]],
    ["2025-26", ["10 Jan", "7 Mar", "18 Apr"], ["2026-01-10", "2026-03-07", "2026-04-18"]],
  ])("the title %p gives the years", (title, dates, days) =>
    expect(dated(dates, {}, [title]).days).toEqual(days),
  );

  test("each title in a sheet begins a season, and with none the season is asked for", () => {
    expect(plan(["2024年度", "日付|相手", "5/4|南FC", "2025年度", "5/4|南FC"]).days).toEqual([
      "2024-05-04",
      "2025-05-04",
    ]);
    expect(dated(["6 Sep"]).asks).toEqual(["season"]);
    expect(dated(["6 Sep", "10 Jan"], { season: "2025" }).days).toEqual(["2025-09-06", "2026-01-10"]);
  });

  test("a date can be spread over columns", () => {
    expect(plan(["年度|月|日|曜日|相手", "2025|4|6|日|南FC", "2025||13|日|北FC"]).days).toEqual([
      "2025-04-06",
      "2025-04-13",
    ]);
  });

  test("a row with an empty date does not take a day from beyond one that could not be read", () => {
    expect(dated(["2025-04-06", "2025-04-31", ""]).skipped.map(({ row }) => row)).toEqual([3, 4]);
  });

  test.each([
    ["10:30", "10:30"],
    ["1:30 PM", "13:30"],
    ["2pm", "14:00"],
    ["10.30am", "10:30"],
    ["9時30分", "09:30"],
    ["午後1時半", "13:30"],
    ["12:15 AM", "00:15"],
    ["10:00〜11:00", "10:00"],
    ["1:30", "13:30"],
    ["0.4375", "10:30"],
    ["TBD", null],
    ["25:00", null],
  ])("the time %p is %p", (cell, time) => {
    expect(plan(["Date|Time|Opponent", `2025-04-06|${cell}|Foxglove`]).matches[0].time).toBe(time);
  });
});

describe("scorers", () => {
  function goals(cell, facts = {}) {
    const { records } = plan(
      ["Date|Opponent|Score|Scorers", ["2025-05-04", "Foxglove", "4-0", cell]],
      {},
      facts,
    );
    const ofKind = (kind) => records.filter((record) => record.kind === kind);
    const names = new Map(
      [...(facts.players ?? []), ...ofKind("player").map(({ id, fields }) => ({ id, ...fields }))].map(
        ({ id, name }) => [id, name],
      ),
    );
    return (
      ofKind("match")[0].fields.memo ||
      ofKind("stat")
        .map(({ fields }) => `${names.get(fields.playerId)} ${fields.goals}`)
        .join()
    );
  }

  test.each([
    ["Aoi (2), Ben", "Aoi 2,Ben 1"],
    ["Aoi x2 & Max", "Aoi 2,Max 1"],
    ["Alex 2; Max2", "Alex 2,Max 2"],
    ["Aoi, aoi and Ben Ito (pen)", "Aoi 2,Ben Ito 1"],
    ["あおい②、れん", "あおい 2,れん 1"],
    ["あおい2 れん", "あおい 2,れん 1"],
    ["あおい・れん×2", "あおい 1,れん 2"],
    ["Aoi 12', 30', Ben 41'", "Aoi 2,Ben 1"],
    ["OG, Ben, own goal x2", "Ben 1"],
    ["Aoi 12", "Scorers: Aoi 12"],
    ["7, 10", "Scorers: 7, 10"],
  ])("%p is %p", (cell, read) => expect(goals(cell)).toBe(read));

  test("names match the roster, unless two players share one", () => {
    const player = (id, name) => ({ id, name, archived: false });
    expect(goals("ＡＯＩ ben", { players: [player("a", "Aoi"), player("b", "Ben")] })).toBe("Aoi 1,Ben 1");
    expect(goals("Aoi", { players: [player("a", "Aoi"), player("b", "Aoi")] })).toBe("Scorers: Aoi");
    expect(goals("Aoi x2", { plan: "free" })).toBe("Scorers: Aoi x2");
  });
});

describe("tables", () => {
  test("cells without headings are read where each can be only one thing", () => {
    expect(plan(["2025-05-04|10:00|Foxglove|2-1"]).matches).toMatchObject([
      { time: "10:00", opponent: "Foxglove", result: { goalsFor: 2 } },
    ]);
    const twoNames = ["2025-05-04|Foxglove|2-1|Mill Field"];
    expect(plan(twoNames).asks).toEqual(["columns"]);
    expect(plan(twoNames, { "column1.1.2": "opponent", "column1.1.4": "venue" })).toMatchObject({
      matches: [{ opponent: "Foxglove" }],
      venues: ["Mill Field"],
    });
  });

  test("with two teams, the first is at home and other teams' matches are passed over", () => {
    const rows = ["Date|Home|||Away", "2025-05-04|Foxglove|1|3|HERON PARK", "2025-05-04|Elmstead|0|0|Dunlin"];
    expect(plan(rows)).toMatchObject({
      otherTeams: 1,
      skipped: [],
      matches: [{ opponent: "Foxglove", result: { goalsFor: 3, goalsAgainst: 1 } }],
    });
    expect(plan(rows, {}, { name: "Blue" }).asks).toEqual(["ourTeam"]);
  });

  test.each([
    ["Heron Park v Foxglove", "home"],
    ["Cup: Foxglove 1-2 Heron Park", "away"],
    ["Heron Park @ Foxglove", "away"],
    ["vs. Foxglove", null],
    ["Game at Foxglove", "away"],
  ])("the event %p is against Foxglove", (title, homeOrAway) => {
    expect(plan(["Date|Event", `2025-05-04|${title}`]).records[0].fields).toMatchObject({
      opponent: "Foxglove",
      homeOrAway,
    });
  });

  test("what is not a match is listed with its row and the reason", () => {
    const { skipped } = plan([
      "Date|Opponent|Score",
      "2025-05-04|Training|",
      "||",
      "Date|Opponent|Score",
      "2025-05-05|Red|Blue|1-0",
      `2025-05-06|${"x".repeat(101)}|`,
      "合計||3-1",
    ]);
    expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      "2 training",
      "4 heading",
      "5 tooManyCells",
      "6 invalid",
      "7 total",
    ]);
  });

  test("a total is not taken for an opponent", () => {
    const { skipped } = plan(["GF|GA|Date|Opponent", "1|0|2025-05-04|Foxglove", "1|0||Total"]);
    expect(skipped).toMatchObject([{ row: 3, reason: "total" }]);
  });

  test("(A) is part of a name, unless the file also has (H)", () => {
    const opponents = (...names) =>
      plan(["Date|Opponent", ...names.map((name) => `2025-05-04|${name}`)]).records.map(
        ({ fields }) => `${fields.opponent} ${fields.homeOrAway}`,
      );
    expect(opponents("Minami (A)", "V Varen")).toEqual(["Minami (A) null", "V Varen null"]);
    expect(opponents("Minami (A)", "Kita (H)")).toEqual(["Minami away", "Kita home"]);
  });

  test.each([
    [
      "Date|Kick-off|Season starting|Type|Opponent|Venue|Result|Goals for|Goals against|Regulation for|Regulation against|Extra time for|Extra time against|PK for|PK against|Memo|Competition|Round|Placing|Home or away|Status|Periods|Minutes per period",
      "2026-05-17||2026|Official|'1860||Walkover win||||||||||||||Walkover win|1|15",
      "2026-05-10|01:30|2026|Sub-official|At Home FC||PK loss|2|2|1|1|1|1|3|4|'4-4-2|Cup|'1|Third|Away||3|12",
    ],
    [
      "日付|開始時刻|年度|種別|対戦相手|会場|結果|得点|失点|通常時間の得点|通常時間の失点|延長の得点|延長の失点|PK成功数|相手のPK成功数|メモ|大会|ラウンド|最終順位|ホーム／アウェイ|開催状況|本数|1本の時間（分）",
      "2026-05-17||2026|公式戦|'1860||不戦勝||||||||||||||不戦勝|1|15",
      "2026-05-10|01:30|2026|準公式戦|At Home FC||PK負け|2|2|1|1|1|1|3|4|'4-4-2|Cup|'1|Third|アウェイ||3|12",
    ],
  ])("the app's own export comes back whole: %#", (headings, newer, older) => {
    const rows = [headings, newer, older];
    expect(plan(rows).records.map(({ fields }) => fields)).toMatchObject([
      {
        startsAt: "2026-05-10T01:30:00.000Z",
        type: "subOfficial",
        opponent: "At Home FC",
        memo: "4-4-2",
        goalsFor: 1,
        goalsAgainst: 1,
        etFor: 1,
        etAgainst: 1,
        pkFor: 3,
        pkAgainst: 4,

        competition: "Cup",
        round: "1",
        placing: "Third",
        homeOrAway: "away",
        format: "thirds",
        periodMinutes: 12,
      },
      { hasTime: false, opponent: "1860", status: "walkoverWin", format: "single", periodMinutes: 15 },
    ]);
  });

  test("a roster's names may be in two columns", () => {
    expect(
      plan(["No.|First name|Last name|Position", "#7|Aoi|Ito|Striker", "|Ben|Reed|sweeper"]).players,
    ).toEqual([
      { name: "Aoi Ito", number: 7, position: "FW", fate: "added", notes: [] },
      { name: "Ben Reed", number: null, position: null, fate: "added", notes: ["positionUnknown"] },
    ]);
  });
});
