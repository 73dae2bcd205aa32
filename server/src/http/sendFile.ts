import { ApiError, type ErrorCode } from '@color-grading/contract';
import type { Context } from 'koa';
import send from 'send';

/** By the status that `send` reports. It uses 403 for a path outside the root. */
const ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  400: 'invalidRequest',
  403: 'notFound',
  404: 'notFound',
  412: 'preconditionFailed',
  416: 'rangeNotSatisfiable',
};

type SendError = Error & { status: number; headers?: Record<string, string> };

/** Responds with the file at the URL-encoded `path` under `options.root`, honoring range and conditional requests. */
export async function sendFile(
  context: Context,
  path: string,
  options: send.SendOptions & { root: string },
): Promise<void> {
  context.status = 200;
  await new Promise((resolve, reject) => {
    const rejectWithCode = (code: ErrorCode) => reject(new ApiError(code, `Cannot serve ${context.path}`));
    context.res.once('close', resolve);
    send(context.req, path, { ...options, index: false, dotfiles: 'ignore' })
      .on('directory', () => rejectWithCode('notFound'))
      .on('error', (error: SendError) => {
        // After a read error in the middle of a file, only closing the connection tells the client.
        if (context.headerSent) context.res.destroy();
        context.set(error.headers ?? {});
        const code = ERROR_CODES[error.status];
        if (code) rejectWithCode(code);
        else reject(error);
      })
      .pipe(context.res);
  });
  context.respond = false;
}
