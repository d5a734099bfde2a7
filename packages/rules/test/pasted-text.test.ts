import { expect, test } from "bun:test";
import { hasSeveralAddresses, parseVideoLink, readCoordinates } from "../src";

test("words that look like an address are no second link", () => {
  const link = "youtu.be/abcdefghijk";
  for (const text of [`U10 vs.Minami/1st half https://${link}`, `${link} St.Marys/away`]) {
    expect([hasSeveralAddresses(text), parseVideoLink(text)?.videoId]).toEqual([false, "abcdefghijk"]);
  }
  expect(hasSeveralAddresses(`Vimeo.com/918273645 https://${link}`)).toBe(true);
});

test("a video chosen in a Vimeo showcase keeps its showcase and its start", () => {
  const link = parseVideoLink("vimeo.com/showcase/7654321?video=918273645&share=copy#t=90");
  expect(link).toMatchObject({
    url: "https://vimeo.com/showcase/7654321?video=918273645#t=90s",
    videoId: "918273645",
  });
  expect(parseVideoLink(link.url).url).toBe(link.url);
  expect(parseVideoLink("vimeo.com/showcase/7654321")).toBeNull();
  expect(parseVideoLink("vimeo.com/showcase/7654321?video=1%26x")).toBeNull();
});

test.each([
  ["35.65, 139.74", { lat: "35.65", lng: "139.74" }],
  ["（３５．６５、１３９．７４）", { lat: "35.65", lng: "139.74" }],
  ["-33.87 151.20", { lat: "-33.87", lng: "151.20" }],
  ["33.87° S, 70.65° W", { lat: "-33.87", lng: "-70.65" }],
  ["52,52; 13,40", { lat: "52,52", lng: "13,40" }],
  ["35,65", null],
  ["35.65", null],
])("the coordinates in %j", (text, pair) => {
  expect(readCoordinates(text)).toEqual(pair);
});
