import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aRecord, aTeam, openApp, press, refusal } from "./support/app";

test("Fix, then Save, sends a refused player again though nothing more was changed", async () => {
  const player = aRecord("player");
  const patch = jest.fn(() => refusal(400, "invalid"));
  const answers = { [`POST /teams/${aTeam().id}/writes`]: patch };
  await openApp(`/player/${player.id}/edit`, { records: [player], answers });
  await fireEvent.changeText(await screen.findByLabelText("Name"), "Aoi K");
  await press("Save");
  await press("1 not saved. Tap to fix.");
  await press("Fix");
  await press("Save");
  await waitFor(() => expect(patch).toHaveBeenCalledTimes(2));
  expect(JSON.parse(patch.mock.calls[1][0].data).writes[0].fields).toMatchObject({ name: "Aoi K" });
});
