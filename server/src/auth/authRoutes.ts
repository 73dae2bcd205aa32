import { ApiError, authEndpoints, type Session } from '@color-grading/contract';
import type Router from '@koa/router';
import type { Context } from 'koa';
import { addEndpoint } from '../http/addEndpoint';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerServices } from '../ServerServices';
import { mergeAnonymousUser } from '../users/mergeAnonymousUser';
import { createAnonymousUser, findCredentials } from '../users/userRepository';
import { createChallenge, redeemChallenge } from './challenges';
import { sendCodeMail } from './codeMail';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, findSession, getBearerToken, requireSession } from './sessions';

// The limits for an IP address are the looser ones, because a mobile carrier puts many users behind one.
const MAILS_PER_EMAIL: RateLimit = { name: 'mailsPerEmail', maxRequestCount: 5, windowMinutes: 60 };
const MAILS_PER_IP: RateLimit = { name: 'mailsPerIp', maxRequestCount: 60, windowMinutes: 60 };
const SIGN_INS_PER_EMAIL: RateLimit = { name: 'signInsPerEmail', maxRequestCount: 10, windowMinutes: 15 };
const SIGN_INS_PER_IP: RateLimit = { name: 'signInsPerIp', maxRequestCount: 100, windowMinutes: 15 };
const ANONYMOUS_USERS_PER_IP: RateLimit = { name: 'anonymousUsersPerIp', maxRequestCount: 30, windowMinutes: 60 };

type RequestContext = Pick<Context, 'get' | 'ip'>;

async function startChallenge(
  services: ServerServices,
  { email, password, language }: { email: string; password?: string; language?: string },
  { ip }: RequestContext,
): Promise<{ challengeId: string }> {
  await services.rateLimiter.countRequest(MAILS_PER_IP, ip);
  await services.rateLimiter.countRequest(MAILS_PER_EMAIL, email);
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const { challengeId, code } = await createChallenge(services, email, passwordHash);
  await sendCodeMail(services, { email, code, language, purpose: passwordHash === null ? 'signIn' : 'setPassword' });
  return { challengeId };
}

/** Opens a session for `userId`, who takes over the anonymous user whose token the request carries. */
async function completeSignIn(services: ServerServices, userId: string, context: RequestContext): Promise<Session> {
  const previousSession = await findSession(services, getBearerToken(context));
  if (previousSession) await mergeAnonymousUser(services.database, previousSession.userId, userId);
  return createSession(services, userId);
}

export function addAuthRoutes(router: Router, services: ServerServices): void {
  const { database, rateLimiter } = services;

  // These routes never read the users table, so they cannot reveal whether an address has an account.
  for (const endpoint of [authEndpoints.requestCode, authEndpoints.signUp, authEndpoints.resetPassword]) {
    addEndpoint(router, endpoint, { handleRequest: (request, context) => startChallenge(services, request, context) });
  }

  addEndpoint(router, authEndpoints.verifyCode, {
    async handleRequest(challenge, context) {
      await rateLimiter.countRequest(SIGN_INS_PER_IP, context.ip);
      return completeSignIn(services, await redeemChallenge(services, challenge), context);
    },
  });

  addEndpoint(router, authEndpoints.signIn, {
    async handleRequest({ email, password }, context) {
      await rateLimiter.countRequest(SIGN_INS_PER_IP, context.ip);
      await rateLimiter.countRequest(SIGN_INS_PER_EMAIL, email);
      const credentials = await findCredentials(database, email);
      const isCorrect = await verifyPassword(password, credentials?.passwordHash ?? null);
      if (!credentials || !isCorrect) throw new ApiError('invalidCredentials', 'The email or password is wrong');
      return completeSignIn(services, credentials.userId, context);
    },
  });

  addEndpoint(router, authEndpoints.signInAnonymously, {
    async handleRequest(_request, { ip }) {
      await rateLimiter.countRequest(ANONYMOUS_USERS_PER_IP, ip);
      return createSession(services, await createAnonymousUser(database));
    },
  });

  addEndpoint(router, authEndpoints.signOut, {
    middleware: requireSession(services),
    async handleRequest(_request, { state }) {
      await database.deleteFrom('sessions').where('id', '=', state.sessionId).execute();
      return {};
    },
  });
}
