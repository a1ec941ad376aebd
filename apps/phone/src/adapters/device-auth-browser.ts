import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomValues } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../features/sign-in/auth-browser.ts';

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export const deviceAuthBrowser: AuthBrowser = {
  // Android also passes the redirect to the router, so its path must be the screen that is already open.
  getRedirectUrl: () => createURL('sign-in'),

  async createPkcePair() {
    const randomBytes = getRandomValues(new Uint8Array(32));
    const codeVerifier = convertToBase64Url(btoa(String.fromCharCode(...randomBytes)));
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return { codeVerifier, codeChallenge: convertToBase64Url(digest) };
  },

  async openAuthSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
