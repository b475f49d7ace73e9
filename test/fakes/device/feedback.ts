import type { Chime, ChimePlayer, Haptics, ScreenWakeLock } from '../../../src/services/device';

export interface FakeChimePlayer extends ChimePlayer {
  readonly playedChimes: Chime[];
}

export interface FakeWakeLock extends ScreenWakeLock {
  isHeld(): boolean;
}

export interface FakeHaptics extends Haptics {
  getTickCount(): number;
}

export function createFakeChimePlayer(): FakeChimePlayer {
  const playedChimes: Chime[] = [];
  return {
    playedChimes,
    async playChime(chime) {
      playedChimes.push(chime);
    },
  };
}

export function createFakeWakeLock(): FakeWakeLock {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      return () => {
        holders.delete(holder);
      };
    },
    isHeld: () => holders.size > 0,
  };
}

export function createFakeHaptics(): FakeHaptics {
  let tickCount = 0;
  return {
    playTick() {
      tickCount += 1;
    },
    getTickCount: () => tickCount,
  };
}
