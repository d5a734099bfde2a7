import { afterEach, beforeEach, expect, jest, test } from "bun:test";
import { CanceledError } from "axios";
import { createApi } from "../src/http/api";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A call whose data the test moves by hand, through the callbacks that axios's adapters use. */
async function startCall() {
  const started = Promise.withResolvers();
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener("abort", () => reject(new CanceledError()));
      started.resolve({ config, finish: () => resolve({ status: 200, data: "[]", headers: {}, config }) });
    });
  const answer = createApi({ serverUrl: "", adapter })("GET", "/teams");
  return { answer, ...(await started.promise) };
}

test.each(["onDownloadProgress", "onUploadProgress"])(
  "a call goes on for minutes with %s",
  async (progress) => {
    const { answer, config, finish } = await startCall();
    for (let step = 0; step < 20; step++) {
      jest.advanceTimersByTime(14_000);
      config[progress]();
    }
    finish();
    expect(await answer).toEqual([]);
  },
);

test("15 seconds of silence end a call", async () => {
  const { answer, config } = await startCall();
  config.onDownloadProgress();
  jest.advanceTimersByTime(15_000);
  expect(await answer.catch((error) => error.code)).toBe("timeout");
});
