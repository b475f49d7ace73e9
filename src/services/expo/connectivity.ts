import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

export function createConnectivity(): Connectivity {
  // The default reachability test polls a third-party URL. Without it `isInternetReachable` is
  // always false on iOS, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block requests.
    watchIsOnline: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
