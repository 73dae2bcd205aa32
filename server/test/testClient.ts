export const EMAIL = 'ada@example.com';
export const PASSWORD = 'correct horse';

/** Returns request helpers for the server at `url`, whose messages arrive in `mails`. */
export function createTestClient(url, mails) {
  async function sendRequest(method, path, { body, token, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  const postJson = (path, body = {}, token?) => sendRequest('POST', path, { body, token });
  const getJson = (path, token?) => sendRequest('GET', path, { token });

  /** Resolves with the body that `/auth/verify` accepts. */
  async function requestChallenge(path = '/auth/code', fields = {}) {
    const { body } = await postJson(path, { email: EMAIL, ...fields });
    return { challengeId: body.challengeId, code: mails.at(-1).code };
  }

  const verifyChallenge = async (challenge, token?) => (await postJson('/auth/verify', challenge, token)).body;

  return {
    sendRequest,
    postJson,
    getJson,
    requestChallenge,
    signInByCode: async ({ email = EMAIL, token } = {}) =>
      verifyChallenge(await requestChallenge('/auth/code', { email }), token),
    setPassword: async (path, password = PASSWORD) => verifyChallenge(await requestChallenge(path, { password })),
    signInByPassword: (password = PASSWORD, email = EMAIL) => postJson('/auth/sign-in', { email, password }),
    signInAnonymously: async () => (await postJson('/auth/anonymous')).body,
  };
}

export function runConcurrently(count, task) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
