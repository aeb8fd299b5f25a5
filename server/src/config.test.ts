import { userInfo } from 'node:os';
import { expect, test } from 'vitest';
import { readConfig, readDatabaseUrl } from './config';

test('FluNet is off by default', () => {
  expect(readConfig({}).sourceOptions.includeFluNet).toBe(false);
});

test('the default URL names the OS user when USER is unset', () => {
  expect(new URL(readDatabaseUrl({})).searchParams.get('user')).toBe(
    userInfo().username,
  );
});

test('a URL with a user and password is kept as it is', () => {
  const DATABASE_URL = 'postgres://app:p%40ss@127.0.0.1:5433/feed';
  expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});

test('TRUSTED_PROXIES is a list', () => {
  const config = readConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/feed'],
  ['DATABASE_SCHEMA', 'feed; drop table observations'],
  ['ROLE', 'both'],
  ['PORT', '70000'],
  ['INCLUDE_FLUNET', 'maybe'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['OPERATOR_CONTACT', 'me\r\nCookie: x'],
])('a wrong %s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(
    `Invalid setting ${name}`,
  );
});
