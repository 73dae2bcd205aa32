import { DEV_ENVIRONMENT } from '../dev/devEnvironment';
import { parseConfig } from './config';

const ENVIRONMENT = { ...DEV_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/test', SMTP_URL: 'smtp://localhost' };

test.each(['DATABASE_URL', 'SESSION_SECRET', 'SMTP_URL', 'MAIL_FROM', 'PROXY_COUNT'])(
  'a missing %s is named',
  (name) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
  },
);

test('an invalid PORT is named', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PORT: '70000' })).toThrow('PORT');
});

test('a short SESSION_SECRET is refused without being printed', () => {
  const parseShortSecret = () => parseConfig({ ...ENVIRONMENT, SESSION_SECRET: 'hunter2' });
  expect(parseShortSecret).toThrow('SESSION_SECRET');
  expect(parseShortSecret).not.toThrow('hunter2');
});

test('a partly configured store is refused', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, APP_STORE_KEY_ID: 'key' })).toThrow('APP_STORE_PRIVATE_KEY');
});
