import { expect, test } from "bun:test";
import { changeRole } from "../src";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, until } from "./support/device";

const club = clubForFile();

function switchTo(role, { coach, parent, team }) {
  return changeRole(
    { api: coach.account.api, teamId: team.id, key: crypto.randomUUID() },
    parent.userId,
    role,
  );
}

const postsOf = (device) => device.requests.filter((request) => request.startsWith("post"));

test("a demoted member's edits are held after one refusal, outlast a restart, and go once switched back", async () => {
  const scene = await club.team();
  const { parent, stored } = scene;
  parent.isOnline = false;
  const matchId = await parent.create("match", fixture);
  await addPhoto(parent, matchId);
  for (let count = 0; count < 20; count += 1) await parent.create("venue", { name: `Ground ${count}` });
  await switchTo("viewer", scene);

  parent.requests = [];
  await parent.reconnect();
  await parent.start();
  await parent.sync();
  expect(postsOf(parent)).toHaveLength(1);
  expect(parent.account.news.state.getState().backlogs).toMatchObject([
    { waiting: 22, refused: 0, isHeld: true, isStuck: false },
  ]);
  expect(await stored("venues")).toEqual([]);

  await switchTo("member", scene);
  // One sync sends first and reads the feed after, so the edits can go only because the feed brought the role.
  await parent.sync();
  await until(() => parent.writes.length === 0);
  expect([(await stored("venues")).length, (await stored("photos")).length]).toEqual([20, 1]);
});

test("a demoted member's device keeps neither the old members' invitation nor the new", async () => {
  const scene = await club.team();
  const { shareCode, shareSecret } = await switchTo("viewer", scene);
  await scene.parent.sync();
  await scene.parent.account.fetchTeams();
  const kept = JSON.stringify(await scene.parent.hardware.store.list(""));
  expect(kept).toContain(scene.team.viewerSecret);
  for (const hidden of [shareCode, shareSecret, scene.team.shareCode, scene.team.shareSecret])
    expect(kept).not.toContain(hidden);
});
