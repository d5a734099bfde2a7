import { expect, test } from "bun:test";
import sharp from "sharp";
import { newTeam } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

test("what is transparent in a PNG is stored white", async () => {
  const team = await newTeam(server);
  const clear = { width: 8, height: 8, channels: 4, background: "#00000000" } as const;
  const png = await sharp({ create: clear }).png().toBuffer();
  const { body } = await team.upload("matches", await team.add("matches"), png);
  const stored = await (await fetch(server.url + body.url)).bytes();
  expect((await sharp(stored).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
