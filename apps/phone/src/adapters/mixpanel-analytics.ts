import { Mixpanel } from 'mixpanel-react-native';
import type { Analytics } from '../features/analytics/analytics.ts';

/** The SDK buffers events while the phone is offline. `serverUrl` selects a data region or a proxy. */
export function createMixpanelAnalytics(token: string, serverUrl: string | undefined): Analytics {
  const tracksAutomaticEvents = false;
  const isOptedOutByDefault = false;
  const mixpanel = new Mixpanel(token, tracksAutomaticEvents);
  const initialization = mixpanel
    .init(isOptedOutByDefault, {}, serverUrl)
    .then(() => mixpanel.setUseIpAddressForGeolocation(false));

  return {
    recordEvent(eventName, properties) {
      void initialization.then(() => mixpanel.track(eventName, properties));
    },
  };
}
