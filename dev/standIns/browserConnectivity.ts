import type { Connectivity } from '../../src/services/device';

const POLL_INTERVAL_MS = 500;

export const browserConnectivity: Connectivity = {
  watchIsOnline(onChange) {
    const subscription = new AbortController();
    const { signal } = subscription;
    let wasOnline: boolean | undefined;

    async function reportState(): Promise<void> {
      const isOnline = navigator.onLine || (await isMetroReachable());
      if (signal.aborted || isOnline === wasOnline) return;
      wasOnline = isOnline;
      onChange(isOnline);
    }

    window.addEventListener('online', reportState, { signal });
    window.addEventListener('offline', reportState, { signal });
    // With only a loopback interface, `navigator.onLine` stays false and neither event fires,
    // although the emulators are reachable.
    const pollTimer = setInterval(reportState, POLL_INTERVAL_MS);
    void reportState();

    return () => {
      subscription.abort();
      clearInterval(pollTimer);
    };
  },
};

function isMetroReachable(): Promise<boolean> {
  return fetch('/status', { method: 'HEAD', cache: 'no-store' }).then(
    () => true,
    () => false,
  );
}
