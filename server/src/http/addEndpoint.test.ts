import { authEndpoints, billingEndpoints, emptySchema, userEndpoints } from '@color-grading/contract';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

const POST_ENDPOINTS = Object.values({ ...authEndpoints, ...billingEndpoints, ...userEndpoints }).filter(
  ({ method }) => method === 'post',
);
const POST_PATHS = [
  ...POST_ENDPOINTS.map(({ path }) => path),
  '/billing/notifications/apple',
  '/billing/notifications/google',
];

async function getErrorCode(path, body) {
  const { token } = await server.signInAnonymously();
  return (await server.postJson(path, body, token)).body.error.code;
}

test.each(POST_PATHS)('%s refuses malformed JSON', async (path) => {
  expect(await getErrorCode(path, '{"email":')).toBe('invalidRequest');
});

test.each(POST_PATHS)('%s refuses an oversized body', async (path) => {
  expect(await getErrorCode(path, { padding: 'x'.repeat(70_000) })).toBe('bodyTooLarge');
});

test.each(POST_ENDPOINTS.filter(({ requestSchema }) => requestSchema !== emptySchema))(
  '$path refuses fields of the wrong type',
  async ({ path, requestSchema }) => {
    const body = Object.fromEntries(Object.keys(requestSchema.entries).map((name) => [name, {}]));
    expect(await getErrorCode(path, body)).toBe('invalidRequest');
  },
);

test('a validation error names the fields without their values', async () => {
  const { body } = await server.postJson('/auth/sign-up', { email: 'a@example.com,b@example.com', password: 'short' });
  expect(body.error.message).toBe('Missing or invalid: email, password');
});
