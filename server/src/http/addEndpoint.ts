import { ApiError, type Endpoint } from '@color-grading/contract';
import type Router from '@koa/router';
import type { Context, Middleware, ParameterizedContext } from 'koa';
import getRawBody from 'raw-body';
import * as v from 'valibot';

const DEFAULT_MAX_BODY_BYTE_COUNT = 4096;

interface EndpointOptions<Request, Response, State> {
  /** Runs before the body is read, and provides `context.state`. */
  middleware?: Middleware<State>;
  maxBodyByteCount?: number;
  handleRequest: (request: Request, context: ParameterizedContext<State>) => Promise<Response>;
}

/** Validates `input`. The error names the invalid fields but not their values, which may be secrets. */
export function parseRequest<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;
  const fieldNames = result.issues.map((issue) => v.getDotPath(issue) ?? 'body');
  throw new ApiError('invalidRequest', `Missing or invalid: ${fieldNames.join(', ')}`);
}

/** Collects bytes instead of text, because the garbage collector would copy each chunk of text in a large body. */
async function readJsonBody(
  { req, request }: Pick<Context, 'req' | 'request'>,
  maxByteCount: number,
): Promise<unknown> {
  if (!request.is('json')) return {};
  try {
    const bytes = await getRawBody(req, { length: request.length, limit: maxByteCount });
    return bytes.length === 0 ? {} : JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw (error as getRawBody.RawBodyError).status === 413
      ? new ApiError('bodyTooLarge', `The body exceeds ${maxByteCount} bytes`)
      : new ApiError('invalidRequest', 'The body is not a JSON object');
  }
}

export function addEndpoint<Request, Response, State>(
  router: Router,
  endpoint: Endpoint<Request, Response>,
  options: EndpointOptions<Request, NoInfer<Response>, State>,
): void {
  const { middleware, maxBodyByteCount = DEFAULT_MAX_BODY_BYTE_COUNT, handleRequest } = options;
  const sendResponse: Middleware<State> = async (context) => {
    const request = parseRequest(endpoint.requestSchema, await readJsonBody(context, maxBodyByteCount));
    context.body = await handleRequest(request, context);
    context.set('Cache-Control', 'no-store');
  };
  const steps = [middleware, sendResponse].filter((step) => step !== undefined);
  router[endpoint.method](endpoint.path, ...(steps as Middleware[]));
}
