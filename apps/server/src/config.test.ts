import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const validEnvironment = {
  DATABASE_URL: 'postgres://localhost/music',
  PUBLIC_BASE_URL: 'https://music.test',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.test',
  MAIL_FROM: 'hello@music.test',
  MEDIA_DIRECTORY: 'media',
};

test('listens on loopback and trusts no proxy by default', () => {
  expect(readConfig(validEnvironment)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
});

test('names each missing variable', () => {
  expect(() => readConfig({ ...validEnvironment, SECRET_KEY: undefined, SMTP_URL: '' })).toThrow(
    'SECRET_KEY is required; SMTP_URL is required',
  );
});

test.each([
  ['SECRET_KEY', 'short'],
  ['PUBLIC_BASE_URL', 'music.test'],
  ['PUBLIC_BASE_URL', 'https://music.test/api'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'proxy'],
])('rejects %s=%s', (name, value) => {
  expect(() => readConfig({ ...validEnvironment, [name]: value })).toThrow(`${name} must`);
});

test('removes the trailing slash of PUBLIC_BASE_URL', () => {
  const config = readConfig({ ...validEnvironment, PUBLIC_BASE_URL: 'https://music.test/' });

  expect(config.PUBLIC_BASE_URL).toBe('https://music.test');
});
