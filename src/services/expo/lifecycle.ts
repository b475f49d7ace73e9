import { AppState } from 'react-native';
import type { AppLifecycle } from '../device';

export const lifecycle: AppLifecycle = {
  watchIsForeground(onChange) {
    // iOS's `inactive` state (Control Center, a system prompt) counts as foreground: timers keep
    // running and the foreground notification handler still applies.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      onChange(isForeground);
    });
    return () => subscription.remove();
  },
};
