import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export interface SessionTokens {
  signToken(sessionId: string, expiresAt: Date): Promise<string>;
  /** Returns the token's session id, or undefined if the token is malformed, altered or expired. */
  verifyToken(token: string): Promise<string | undefined>;
}

export async function createSessionTokens(secret: string): Promise<SessionTokens> {
  const keyAlgorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), keyAlgorithm, false, ['sign', 'verify']);
  return {
    signToken: (sessionId, expiresAt) =>
      new SignJWT().setProtectedHeader({ alg: ALGORITHM }).setJti(sessionId).setExpirationTime(expiresAt).sign(key),
    async verifyToken(token) {
      try {
        return (await jwtVerify(token, key, { algorithms: [ALGORITHM] })).payload.jti;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
