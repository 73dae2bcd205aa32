import { ApiError, type Endpoint } from '@color-grading/contract';
import { bodyParser } from '@koa/bodyparser';
import type Router from '@koa/router';
import type { Middleware, ParameterizedContext } from 'koa';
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

function createBodyParser(maxByteCount: number): Middleware {
  return bodyParser({
    enableTypes: ['json'],
    jsonLimit: maxByteCount,
    onError(error) {
      throw 'status' in error && error.status === 413
        ? new ApiError('bodyTooLarge', `The body exceeds ${maxByteCount} bytes`)
        : new ApiError('invalidRequest', 'The body is not a JSON object');
    },
  });
}

export function addEndpoint<Request, Response, State>(
  router: Router,
  endpoint: Endpoint<Request, Response>,
  options: EndpointOptions<Request, NoInfer<Response>, State>,
): void {
  const { middleware, maxBodyByteCount = DEFAULT_MAX_BODY_BYTE_COUNT, handleRequest } = options;
  const sendResponse: Middleware<State> = async (context) => {
    context.body = await handleRequest(parseRequest(endpoint.requestSchema, context.request.body ?? {}), context);
    context.set('Cache-Control', 'no-store');
  };
  const steps = [middleware, createBodyParser(maxBodyByteCount), sendResponse].filter((step) => step !== undefined);
  router[endpoint.method](endpoint.path, ...(steps as Middleware[]));
}
