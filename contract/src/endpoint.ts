import * as v from 'valibot';

/** A JSON route. The server validates requests with its schemas, and the client validates responses. */
export interface Endpoint<Request, Response> {
  method: 'get' | 'post' | 'delete';
  path: string;
  requestSchema: v.GenericSchema<unknown, Request>;
  responseSchema: v.GenericSchema<unknown, Response>;
}

export const emptySchema = v.object({});

export function defineEndpoint<Request, Response>(
  method: Endpoint<Request, Response>['method'],
  path: string,
  requestSchema: v.GenericSchema<unknown, Request>,
  responseSchema: v.GenericSchema<unknown, Response>,
): Endpoint<Request, Response> {
  return { method, path, requestSchema, responseSchema };
}
