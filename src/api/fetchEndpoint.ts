import { ApiError, errorBodySchema, type Endpoint } from '@color-grading/contract';
import * as v from 'valibot';
import { AbortError, runWithTimeout, TimeoutError } from '../domain/async';
import { getErrorMessage, UserError } from '../domain/userError';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Sends one request. Rejects with an `ApiError` if the server refuses it, and with the `UserError`
 * `serverUnavailable` or `serverTimeout` if no answer from the server arrives.
 */
export async function fetchEndpoint<Request, Response>(
  { serverUrl, token }: { serverUrl: string; token: string | undefined },
  endpoint: Endpoint<Request, Response>,
  request: Request,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
): Promise<Response> {
  async function fetchJson(requestSignal: AbortSignal) {
    const response = await fetch(serverUrl + endpoint.path, {
      method: endpoint.method.toUpperCase(),
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: endpoint.method === 'post' ? JSON.stringify(request) : undefined,
      signal: requestSignal,
    });
    return { isSuccess: response.ok, status: response.status, body: (await response.json()) as unknown };
  }

  const { isSuccess, status, body } = await runWithTimeout(fetchJson, timeoutMs, signal).catch((error: unknown) => {
    if (error instanceof AbortError) throw error;
    const code = error instanceof TimeoutError ? 'serverTimeout' : 'serverUnavailable';
    throw new UserError(code, { cause: getErrorMessage(error) });
  });
  if (isSuccess) return v.parse(endpoint.responseSchema, body);
  if (v.is(errorBodySchema, body)) throw new ApiError(body.error.code, body.error.message);
  throw new UserError('serverUnavailable', { cause: `Status ${status}` });
}
