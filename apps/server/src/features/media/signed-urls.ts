import { ApiError } from '@music-discovery/contract';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { isSignatureValid, signText } from '../../signing-keys.ts';

export type UrlDependencies = Pick<Dependencies, 'clock' | 'config' | 'signingKeys'>;

const signatureQuerySchema = z.object({ expires: z.string(), signature: z.string() });

export function createSignedUrl(
  { config, signingKeys }: UrlDependencies,
  path: string,
  expiresAt: Date,
): string {
  const signedPath = `${path}?expires=${getUnixTime(expiresAt)}`;
  return `${config.PUBLIC_BASE_URL}${signedPath}&signature=${signText(signingKeys.url, signedPath)}`;
}

/** Throws `invalid_signature` unless `query` is that of an unexpired `createSignedUrl` for `path`. */
export function requireSignedUrl(
  { clock, signingKeys }: UrlDependencies,
  path: string,
  query: unknown,
): void {
  const { data } = signatureQuerySchema.safeParse(query);
  if (!data || !isSignatureValid(signingKeys.url, `${path}?expires=${data.expires}`, data.signature)) {
    throw new ApiError('invalid_signature', `signature is not valid for ${path}`);
  }
  if (Number(data.expires) <= getUnixTime(clock.getNow())) {
    throw new ApiError('invalid_signature', `The URL expired at Unix time ${data.expires}`);
  }
}
