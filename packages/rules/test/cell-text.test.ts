import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { fromCellText, toCellText } from "../src";
import { seeded } from "./support";

test("what a spreadsheet would change gets an apostrophe", () => {
  const formulas = ["=1+1", " @home", "- good pressing", "＋1", "\tA"];
  const dates = ["4-4-2", "２－１", "3/4", "May 5", "1-Sept", "4月6日", "R7.4.6", "10:30", "2 PM", "9時30分"];
  const others = ["007", "1860", "1e5", "50%", "(3)", "$5", "1,000", "TRUE"];
  for (const text of [...formulas, ...dates, ...others]) expect(toCellText(text)).toBe(`'${text}`);
});

test("other text is left alone", () => {
  const texts = ["", "U10", "1860 Munich", "May", "Won 2-1", "南FC", "'s-Hertogenbosch", "True grit"];
  expect(texts.map(toCellText)).toEqual(texts);
  expect(texts.map(fromCellText)).toEqual(texts);
});

test("a cell reads back as the text that was written, also from the first release's export", () => {
  const anyText = fc.string({
    unit: fc.constantFrom("'", "'", "=", "-", "4", " ", "\n", "May", "x"),
    maxLength: 5,
  });
  fc.assert(
    fc.property(anyText, (text) => fromCellText(toCellText(text)) === text),
    seeded,
  );
  expect(["'- good pressing", "'2-1"].map(fromCellText)).toEqual(["- good pressing", "2-1"]);
});
