import { expect, test } from 'vitest';
import { ecKeyPair } from '../test/key-pairs.ts';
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

const appleEnvironment = {
  APPLE_CLIENT_ID: 'test.music.sign-in',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: ecKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

test('enables only the optional groups that are set', () => {
  expect(readConfig({ ...validEnvironment, ...appleEnvironment })).toMatchObject({
    apple: { APPLE_TEAM_ID: 'TEAM' },
    apns: undefined,
    fcm: undefined,
    google: undefined,
  });
});

test('names what is missing from a partly set group', () => {
  expect(() => readConfig({ ...validEnvironment, FCM_PROJECT_ID: 'music' })).toThrow(
    'FCM_CLIENT_EMAIL is required; FCM_PRIVATE_KEY is required',
  );
});

test('names the missing variables of every group in one error', () => {
  const environment = { ...validEnvironment, MAIL_FROM: undefined, GOOGLE_CLIENT_ID: 'client' };

  expect(() => readConfig(environment)).toThrow('MAIL_FROM is required; GOOGLE_CLIENT_SECRET is required');
});

test('reads a private key whose line breaks are escaped', () => {
  const APPLE_PRIVATE_KEY = appleEnvironment.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

  const { apple } = readConfig({ ...validEnvironment, ...appleEnvironment, APPLE_PRIVATE_KEY });

  expect(apple.APPLE_PRIVATE_KEY.equals(ecKeyPair.privateKey)).toBe(true);
});

test('rejects a file name in place of a private key', () => {
  expect(() =>
    readConfig({ ...validEnvironment, ...appleEnvironment, APPLE_PRIVATE_KEY: 'AuthKey.p8' }),
  ).toThrow('APPLE_PRIVATE_KEY must be the PEM text of an EC private key');
});

test('requires MEDIA_DIRECTORY without an S3 bucket', () => {
  expect(() => readConfig({ ...validEnvironment, MEDIA_DIRECTORY: undefined })).toThrow(
    'MEDIA_DIRECTORY is required',
  );
});

test('does not require MEDIA_DIRECTORY with an S3 bucket', () => {
  const s3Environment = { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

  const config = readConfig({ ...validEnvironment, ...s3Environment, MEDIA_DIRECTORY: undefined });

  expect(config).toMatchObject(s3Environment);
});

test('has no metrics port by default', () => {
  expect(readConfig(validEnvironment).METRICS_PORT).toBeUndefined();
});
