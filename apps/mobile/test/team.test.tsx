import { screen } from "@testing-library/react-native";
import { joinSchema, teamSchema } from "@ysr/rules";
import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";
import { shiftMonth, weeksOf } from "@/features/calendar/month";
import { timeZoneOptions } from "@/features/team-admin/time-zones";
import { aRecord, openApp, press } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

test.each([
  [
    "coordinates",
    { name: "Park (B)", lat: 0, lng: -0.25 },
    {
      ios: "https://maps.apple.com/?ll=0,-0.25&q=Park%20%28B%29",
      android: "geo:0,0?q=0,-0.25(Park%20%28B%29)",
    },
  ],
  [
    "an address",
    { name: "Park", address: "1 Mill & Co #2" },
    {
      ios: "https://maps.apple.com/?q=1%20Mill%20%26%20Co%20%232",
      android: "geo:0,0?q=1%20Mill%20%26%20Co%20%232",
    },
  ],
  [
    "only a name",
    { name: "Park", address: "" },
    { ios: "https://maps.apple.com/?q=Park", android: "geo:0,0?q=Park" },
  ],
])("a venue with %s opens in the phone's map", async (_, venue, links) => {
  await openApp("/team", { records: [aRecord("venue", venue)] });
  await press(`Open in map: ${venue.name}`);
  expect(openURL).toHaveBeenLastCalledWith(links[Platform.OS]);
});

test("a phone with no map app says so", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity found"));
  await openApp("/team", { records: [aRecord("venue")] });
  await press("Open in map: Riverside");
  expect(await screen.findByText(/No map app/)).toBeOnTheScreen();
});

test("the shared invitation can be pasted whole as the code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp("/team");
  await press("Share link");
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/Blue U10.*ABC234$/s);
  expect(joinSchema.parse({ code: message }).code).toBe("a".repeat(32));
});

test("the calendar marks today's match and lists it", async () => {
  await openApp("/calendar", { records: [aRecord("match", { startsAt: new Date().toISOString() })] });
  await press(/Today, 1 match/);
  expect(screen.getByRole("button", { name: /Today, 1 match/ })).toBeSelected();
  expect(await screen.findByText("Red FC")).toBeOnTheScreen();
});

test("a month is covered by whole weeks, across a leap day and a year's end", () => {
  expect(weeksOf("2026-02", 0)).toHaveLength(4);
  expect(weeksOf("2026-02", 1)[0]?.[0]).toBe("2026-01-26");
  expect(weeksOf("2028-02", 1).flat()).toContain("2028-02-29");
  expect([shiftMonth("2026-12", 1), shiftMonth("2026-01", -1)]).toEqual(["2027-01", "2025-12"]);
});

test("every time zone on offer is one that a team can have", () => {
  const zones = timeZoneOptions("Asia/Tokyo").map(({ value }) => value);
  expect(zones[0]).toBe("Asia/Tokyo");
  expect(zones.length).toBeGreaterThan(300);
  expect(zones.filter((timeZone) => !teamSchema.safeParse({ name: "A", timeZone }).success)).toEqual([]);
});
