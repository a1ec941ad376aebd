import { appSignInUrl } from '@music-discovery/contract';
import { hash, randomBytes } from 'node:crypto';
import { Linking, Platform } from 'react-native';

/** Follows the server's redirects, as the system browser does. */
export class FakeAuthBrowser {
  getRedirectUrl() {
    return appSignInUrl;
  }

  async createPkcePair() {
    const codeVerifier = randomBytes(32).toString('base64url');
    return { codeVerifier, codeChallenge: hash('sha256', codeVerifier, 'base64url') };
  }

  async openAuthSession(url, redirectUrl) {
    if (url.startsWith(redirectUrl)) {
      // Android delivers the redirect as a deep link, which the router also receives.
      if (Platform.OS === 'android') await Linking.addEventListener.mock.lastCall[1]({ url });
      return url;
    }
    const response = await nodeFetch(url, { redirect: 'manual' });
    return this.openAuthSession(response.headers.get('location'), redirectUrl);
  }
}
