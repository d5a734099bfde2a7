import { expect, spyOn, test } from "bun:test";
import { readdirSync } from "node:fs";
import sharp from "sharp";
import { inDecodingTurn } from "../src/services/photos/turns";
import { countOf, newTeam, photoForm, plainPicture, times } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

async function teamWithMatch(paid) {
  const team = await newTeam(server, { paid });
  const match = await team.add("matches");
  return { ...team, match, send: (bytes?) => team.upload("matches", match, bytes) };
}

/** A small picture whose header claims another size, so that only a decoder would find it cut short. */
async function claiming(width, height, picture) {
  const bytes = await picture.toBuffer();
  if ((await sharp(bytes).metadata()).format === "png") {
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(Bun.hash.crc32(bytes.subarray(12, 29)), 29);
  } else {
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
    bytes.writeUInt16BE(height, frame + 5);
    bytes.writeUInt16BE(width, frame + 7);
  }
  return bytes;
}

test("a picture that would take too much memory is refused by its header", async () => {
  const team = await teamWithMatch(true);
  const deep = plainPicture().ensureAlpha().toColourspace("rgb16").png({ progressive: true });
  const unsampled = plainPicture().jpeg({ progressive: true, chromaSubsampling: "4:4:4" });
  for (const [bytes, limit] of [
    [await claiming(7000, 7000, deep), "25 megapixels"],
    [await claiming(7000, 7000, unsampled), "33 megapixels"],
    [await claiming(1_000_000, 50, plainPicture().png()), "20000 pixels a side"],
  ]) {
    expect(await team.send(bytes)).toMatchObject({
      status: 413,
      error: { message: expect.stringContaining(limit) },
    });
  }
  expect((await team.send(await deep.toBuffer())).status).toBe(201);
});

test("the plan is checked before the picture is opened", async () => {
  const team = await teamWithMatch(false);
  await team.send();
  const decoder = spyOn(sharp.prototype, "metadata");
  expect((await team.send()).status).toBe(402);
  expect(decoder).not.toHaveBeenCalled();
  await team.billing("purchase");
  expect((await team.send()).status).toBe(201);
  expect(decoder).toHaveBeenCalled();
  decoder.mockRestore();
});

test("one account's burst is bounded, and holds another's photo up by one picture", async () => {
  const [greedy, other] = [await teamWithMatch(true), await teamWithMatch(true)];
  const held = Promise.withResolvers();
  void inDecodingTurn(() => held.promise);
  const answered = [];
  const burst = times(33, async () => answered.push(await greedy.send()));
  while (answered.length < 1 || inDecodingTurn.pendingCount < 1) await Bun.sleep(5);
  expect([answered[0].status, inDecodingTurn.pendingCount]).toEqual([429, 1]);

  const waiting = other.send();
  while (inDecodingTurn.pendingCount < 2) await Bun.sleep(5);
  const heldAgain = Promise.withResolvers();
  void inDecodingTurn(() => heldAgain.promise);
  held.resolve();
  expect((await waiting).status).toBe(201);
  expect(countOf(answered, 201)).toBeLessThanOrEqual(1);
  heldAgain.resolve();
  await burst;
  expect(countOf(answered, 201)).toBe(20);
  expect(readdirSync(server.parts.settings.dataDir).filter((name) => name.startsWith("upload"))).toEqual([]);
});

test("an upload that states no length is stopped at the limit", async () => {
  const { api, match } = await teamWithMatch(true);
  const form = new Response(await photoForm(new Uint8Array(16 * 1024 * 1024)));
  const answer = await fetch(`${server.url}/api/matches/${match.id}/photos`, {
    method: "POST",
    headers: { authorization: `Bearer ${api.token}`, "content-type": form.headers.get("content-type") },
    body: form.body.pipeThrough(new TransformStream()),
  });
  expect(answer.status).toBe(413);
});
