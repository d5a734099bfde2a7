import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Under fake timers such a wait can end inside an open `act`. The app then unmounts after Jest's teardown,
// which hangs whichever file that worker runs next.
test("no test gives waitFor an async callback", () => {
  const tests = readdirSync(__dirname).filter((name) => name.includes(".test."));
  const offenders = tests.filter((name) =>
    /waitFor\(\s*async/.test(readFileSync(join(__dirname, name), "utf8")),
  );
  expect(offenders).toEqual([]);
});
