import * as v from 'valibot';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthorized: 401,
  invalidCredentials: 401,
  invalidCode: 401,
  notFound: 404,
  preconditionFailed: 412,
  bodyTooLarge: 413,
  rangeNotSatisfiable: 416,
  eraseRefused: 422,
  purchaseRefused: 422,
  rateLimited: 429,
  internal: 500,
  eraserUnavailable: 503,
  mailUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every failed request. */
export const errorBodySchema = v.object({
  error: v.object({ code: v.picklist(Object.keys(ERROR_STATUSES) as ErrorCode[]), message: v.string() }),
});

export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

/** A refused request. The server throws it to respond with an `ErrorBody`, and the client throws it on receiving one. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
