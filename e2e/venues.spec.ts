import { expect, test } from "./support/fixtures";

const long = "Riverside Community Sports and Leisure Centre, pitch";

test("venues: long names show whole, a second of one name is noted, and a pair fills both coordinates", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.addVenue({ name: `${long} 1` });
  await open("/match/new");
  const isCut = (name: HTMLElement) =>
    name.scrollWidth > name.clientWidth || name.scrollHeight > name.clientHeight + 1;
  expect(await page.getByText(`${long} 1`).evaluate(isCut)).toBe(false);

  await page.getByRole("button", { name: "New venue" }).click();
  const field = (name: string) => page.getByRole("textbox", { name });
  const warning = page.getByText(`There is already a venue called ${long} 1.`);
  await field("Venue name").fill(`${long.toLowerCase()}1`);
  await expect(warning).toBeVisible();
  await field("Venue name").fill(`${long} 2`);
  await expect(warning).toBeHidden();

  await field("Longitude").fill("35.65, 139.74");
  await expect(field("Latitude")).toHaveValue("35.65");
  await field("Latitude").clear();
  await field("Latitude").pressSequentially("-33.87, 151.021");
  await page.getByRole("button", { name: "Save venue" }).click();
  await expect
    .poll(() => owner.get(`/teams/${team.id}/venues`))
    .toContainEqual(expect.objectContaining({ name: `${long} 2`, lat: -33.87, lng: 151.021 }));
});
