import { carry } from "../support/device";

const answer = (status, data) => (_serverUrl, config) => ({ status, data, headers: {}, config });

/** What a proxy or a Wi-Fi login page may answer without passing the request on. */
export const forgeries = [
  answer(204, ""),
  answer(200, '{"ok":true}'),
  answer(200, "[]"),
  answer(200, "<html>Welcome to the club's Wi-Fi</html>"),
  // A redirect to the same address, which the device follows with a GET.
  async (serverUrl, config) => ({
    ...(await carry(serverUrl, { ...config, method: "get", data: undefined })),
    config,
  }),
];

/** Takes idempotency out: wherever a request names a write's key, the server is given one that it has never seen. */
export function carryUnderNewKeys(listKeys) {
  return async (serverUrl, config) => {
    const suffix = `-${crypto.randomUUID()}`;
    const rename = (text) => listKeys().reduce((result, key) => result.replaceAll(key, key + suffix), text);
    const data = typeof config.data === "string" ? rename(config.data) : config.data;
    const headers = config.headers.concat({ "Idempotency-Key": null });
    const response = await carry(serverUrl, { ...config, headers, data });
    return { ...response, data: response.data.replaceAll(suffix, "") };
  };
}
