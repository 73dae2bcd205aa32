import { authEndpoints } from '@color-grading/contract';
import type { ApiClient } from '../../api/ApiClient';

export type SignInMode = 'requestCode' | 'signIn' | 'signUp' | 'resetPassword';

export interface Credentials {
  email: string;
  password: string;
  /** The language of the mail. */
  language: string;
}

/** Has the server mail a code, and resolves with the id of its challenge. */
export async function requestCode(
  api: ApiClient,
  mode: Exclude<SignInMode, 'signIn'>,
  { password, ...recipient }: Credentials,
): Promise<string> {
  const { challengeId } =
    mode === 'requestCode'
      ? await api.sendRequest(authEndpoints.requestCode, recipient)
      : await api.sendRequest(authEndpoints[mode], { ...recipient, password });
  return challengeId;
}

export async function signInWithCode(api: ApiClient, challengeId: string, code: string): Promise<void> {
  await api.saveSession(await api.sendRequest(authEndpoints.verifyCode, { challengeId, code }));
}

export async function signInWithPassword(api: ApiClient, { email, password }: Credentials): Promise<void> {
  await api.saveSession(await api.sendRequest(authEndpoints.signIn, { email, password }));
}
