import { createHmac, hkdfSync, subtle, timingSafeEqual, type webcrypto } from 'node:crypto';

/** One key per purpose, so that a signature made for one is never valid for another. */
export interface SigningKeys {
  accessToken: webcrypto.CryptoKey;
  emailCode: Buffer;
  url: Buffer;
  rateLimit: Buffer;
}

function deriveKey(secretKey: string, purpose: string): Buffer<ArrayBuffer> {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}

export async function deriveSigningKeys(secretKey: string): Promise<SigningKeys> {
  return {
    accessToken: await subtle.importKey(
      'raw',
      deriveKey(secretKey, 'access-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    emailCode: deriveKey(secretKey, 'email-code'),
    url: deriveKey(secretKey, 'url'),
    rateLimit: deriveKey(secretKey, 'rate-limit'),
  };
}

export function signText(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

export function isSignatureValid(key: Buffer, text: string, signature: string): boolean {
  const expectedBytes = Buffer.from(signText(key, text));
  const actualBytes = Buffer.from(signature);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}
