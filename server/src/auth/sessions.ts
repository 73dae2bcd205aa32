import { ApiError, type Session } from '@color-grading/contract';
import type { Context, Middleware } from 'koa';
import type { ServerServices } from '../ServerServices';
import { getUser } from '../users/userRepository';

const SESSION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

export interface SessionState {
  sessionId: string;
  userId: string;
}

export function getBearerToken(context: Pick<Context, 'get'>): string | undefined {
  return /^Bearer (\S+)$/i.exec(context.get('Authorization'))?.[1];
}

export async function createSession({ database, sessionTokens }: ServerServices, userId: string): Promise<Session> {
  await database.deleteFrom('sessions').where('expires_at', '<', new Date()).execute();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  const { id } = await database
    .insertInto('sessions')
    .values({ user_id: userId, expires_at: expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token: await sessionTokens.signToken(id, expiresAt), user: await getUser(database, userId) };
}

/** Returns the session of `token`, unless the token is invalid or its row has been deleted. */
export async function findSession(
  { database, sessionTokens }: ServerServices,
  token: string | undefined,
): Promise<SessionState | undefined> {
  const sessionId = token && (await sessionTokens.verifyToken(token));
  if (!sessionId) return undefined;
  return database
    .selectFrom('sessions')
    .select(['id as sessionId', 'user_id as userId'])
    .where('id', '=', sessionId)
    .where('expires_at', '>', new Date())
    .executeTakeFirst();
}

/** Refuses a request that has no valid session. An anonymous user's session is valid. */
export function requireSession(services: ServerServices): Middleware<SessionState> {
  return async (context, next) => {
    const session = await findSession(services, getBearerToken(context));
    if (!session) throw new ApiError('unauthorized', 'The bearer token is missing, invalid, expired or revoked');
    Object.assign(context.state, session);
    await next();
  };
}
