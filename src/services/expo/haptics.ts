import { selectionAsync } from 'expo-haptics';
import type { Haptics } from '../device';

export const haptics: Haptics = {
  playTick() {
    // Haptic feedback is optional: a rejection must not fail the gesture that requested it.
    selectionAsync().catch(() => undefined);
  },
};
