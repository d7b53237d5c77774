import type { ErrorReply } from '@kp/contract/api/values';
import type { ProblemCode } from '@kp/contract/problems/index';

export type ApiErrorCode = ProblemCode | 'unreachable';

/** Every failed request. `message` and `fields` are in the user's language. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** 0 when the server did not answer. */
  readonly status: number;
  readonly fields: ErrorReply['fields'];
  readonly details: ErrorReply['details'];

  constructor(status: number, reply: ErrorReply) {
    super(reply.message);
    this.status = status;
    this.code = reply.code as ApiErrorCode;
    this.fields = reply.fields;
    this.details = reply.details;
  }
}

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** Whether the same request may succeed later. Any other refusal is final. */
export const isTemporary = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status === 429 || error.status >= 500);
