import * as v from 'valibot';
import { defineEndpoint, emptySchema } from './endpoint';
import { userSchema } from './user';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
/** RFC 5321, section 4.5.3.1.3. */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.maxLength(MAX_EMAIL_LENGTH), v.rfcEmail());
export const passwordSchema = v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), v.maxLength(MAX_PASSWORD_LENGTH));
export const codeSchema = v.pipe(v.string(), v.trim(), v.digits(), v.length(CODE_LENGTH));

const credentialsSchema = v.object({ email: emailSchema, password: passwordSchema });
/** `language` is the ISO 639-1 code of the language in which to write the mail. */
const codeRequestSchema = v.object({ email: emailSchema, language: v.optional(v.string()) });
const passwordRequestSchema = v.object({ ...codeRequestSchema.entries, password: passwordSchema });
/** Identifies one mailed code. Only the client that requested the code knows it. */
const challengeSchema = v.object({ challengeId: v.pipe(v.string(), v.uuid()) });
const codeResponseSchema = v.object({ ...challengeSchema.entries, code: codeSchema });

export const sessionSchema = v.object({ token: v.string(), user: userSchema });

export type Session = v.InferOutput<typeof sessionSchema>;

export const authEndpoints = {
  signUp: defineEndpoint('post', '/auth/sign-up', passwordRequestSchema, challengeSchema),
  resetPassword: defineEndpoint('post', '/auth/password-reset', passwordRequestSchema, challengeSchema),
  requestCode: defineEndpoint('post', '/auth/code', codeRequestSchema, challengeSchema),
  verifyCode: defineEndpoint('post', '/auth/verify', codeResponseSchema, sessionSchema),
  signIn: defineEndpoint('post', '/auth/sign-in', credentialsSchema, sessionSchema),
  signInAnonymously: defineEndpoint('post', '/auth/anonymous', emptySchema, sessionSchema),
  signOut: defineEndpoint('post', '/auth/sign-out', emptySchema, emptySchema),
};
