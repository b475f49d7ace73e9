import type { Connectivity } from '../../src/services/device';

export const browserConnectivity: Connectivity = {
  watchIsOnline(onChange) {
    const reportState = (): void => onChange(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
