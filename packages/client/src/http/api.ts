import { appVersion } from "@ysr/rules";
import axios, { type AxiosRequestConfig } from "axios";
import type { Platform } from "../platform";
import { ApiError, toApiError, unanswered } from "./api-error";

const longestSilenceMs = 15_000;

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/**
 * Calls a path under `/api`. Rejects with an `ApiError`. `timeout` is the longest silence: a call may take any
 * time as long as data keeps moving, so a first sync on a weak signal gets to its end.
 */
export type Api = <Answer>(
  method: Method,
  path: string,
  body?: unknown,
  options?: Pick<AxiosRequestConfig, "headers" | "timeout">,
) => Promise<Answer>;

export function withKey(key: string): Parameters<Api>[3] {
  return { headers: { "Idempotency-Key": key } };
}

export interface Credentials {
  token: string;
  onRejected(): void;
}

/** An `Api` is bound to one token for life, so no account's write can leave under another's name. */
export function createApi(platform: Platform, credentials?: Credentials): Api {
  const http = axios.create({
    baseURL: `${platform.serverUrl}/api`,
    headers: {
      "App-Version": appVersion,
      ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
    },
    ...(platform.adapter && { adapter: platform.adapter }),
  });

  return async <Answer>(...[method, url, data, options]: Parameters<Api>): Promise<Answer> => {
    const silence = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => silence.abort(), options?.timeout ?? longestSilenceMs);
    };
    restartTimer();
    try {
      const response = await http.request<Answer>({
        method,
        url,
        data,
        headers: options?.headers,
        signal: silence.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
      // A Wi-Fi login page answers 200 to anything, which must not pass for "saved".
      if (response.status !== 204 && typeof response.data !== "object") throw unanswered("offline");
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError && error.code === "signed_out") credentials?.onRejected();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
