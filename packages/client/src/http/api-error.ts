import type { ErrorBody, PlanLimit, Problem } from "@ysr/rules";
import { type AxiosResponse, isAxiosError, isCancel } from "axios";

/** A refusal by the server, or (with no `status`) a call that never got its answer: "offline" or "timeout". */
export class ApiError extends Error {
  readonly code: string;
  readonly problems: Record<string, Problem>;
  readonly limit: PlanLimit | null;
  /** With `team_not_found`: the team is gone for everyone. */
  readonly wasDeleted: boolean;
  /** Of several writes, the one that was refused. */
  readonly key: string | null;
  readonly row: number | null;

  constructor(
    readonly status: number | null,
    error: ErrorBody["error"],
    readonly retryAfterSeconds = 0,
  ) {
    super(error.message);
    this.code = error.code;
    this.problems = error.problems ?? {};
    this.limit = error.limit ?? null;
    this.wasDeleted = error.deleted ?? false;
    this.key = error.key ?? null;
    this.row = error.row ?? null;
  }
}

export function unanswered(code: "offline" | "timeout"): ApiError {
  return new ApiError(null, { code, message: "The server did not answer" });
}

function fromResponse({ status, data, headers }: AxiosResponse<Partial<ErrorBody> | null>): ApiError {
  if (data?.error?.code) return new ApiError(status, data.error, Number(headers["retry-after"]) || 0);
  if (status === 413)
    return new ApiError(status, { code: "too_large", message: "This is too large to send" });
  // A proxy or a Wi-Fi login page wrote this, and its 401 or 404 says nothing about our records.
  return unanswered("offline");
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (error.response) return fromResponse(error.response);
  // Only silence cancels a call.
  return unanswered(isCancel(error) ? "timeout" : "offline");
}
