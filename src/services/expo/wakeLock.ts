import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from '../device';

export function createWakeLock(): ScreenWakeLock {
  let lockCount = 0;

  return {
    acquire() {
      // The screen stays awake while any tag is active, so each holder has its own tag.
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      // Both calls reject on Android once the activity is destroyed, which also ends the lock.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        deactivateKeepAwake(tag).catch(() => undefined);
      };
    },
  };
}
