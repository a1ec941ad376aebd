import { expect, test } from 'vitest';
import { getPublicAddress } from './network.ts';

const lo = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const docker0 = [{ address: '172.17.0.1', family: 'IPv4', internal: false }];
const wlan0 = [
  { address: 'fe80::1', family: 'IPv6', internal: false },
  { address: '192.168.1.20', family: 'IPv4', internal: false },
];

test('returns the LAN address for a server on every interface', () => {
  expect(getPublicAddress('0.0.0.0', { lo, docker0, wlan0 })).toBe('192.168.1.20');
});

test('returns the loopback address when there is no LAN', () => {
  expect(getPublicAddress('0.0.0.0', { lo })).toBe('127.0.0.1');
});

test('returns the host of a server on one interface', () => {
  expect(getPublicAddress('127.0.0.1', { lo, wlan0 })).toBe('127.0.0.1');
});
