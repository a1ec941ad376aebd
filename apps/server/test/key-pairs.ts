import { generateKeyPairSync } from 'node:crypto';

export const ecKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const rsaKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
