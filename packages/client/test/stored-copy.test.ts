import { expect, test } from "bun:test";
import { blankStat } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();

test("a match's stats rows share one entry, which follows each row and goes with the match", async () => {
  const { coach, parent, team, syncAll } = await club.team();
  const id = await coach.create("match", { ...fixture, memo: "Two\nlines" });
  const addRow = async (goals) => {
    const playerId = await coach.create("player", { name: "Aoi", position: "MF" });
    return coach.create("stat", { ...blankStat({ ...fixture, id }, playerId), goals });
  };
  const first = await addRow(1);
  await addRow(2);
  await syncAll();
  await coach.edit("stat", first, { goals: 4 });
  await addRow(3);
  await syncAll();

  const entries = () => parent.hardware.store.list(`${parent.userId}/copy/${team.id}/stat/`);
  expect(await entries()).toHaveLength(1);
  parent.isOnline = false;
  await parent.start();
  await parent.sync().catch(() => {});
  expect(parent.view("stat").under(id)).toMatchObject([{ goals: 4 }, { goals: 2 }, { goals: 3 }]);
  expect(parent.view("match").get(id).memo).toBe("Two\nlines");

  await parent.remove("match", id);
  await parent.reconnect();
  expect(await entries()).toEqual([]);
});
