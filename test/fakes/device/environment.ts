import { createEmitter } from '../../../dev/standIns/emitter';
import type { AppLifecycle, Connectivity } from '../../../src/services/device';

export interface FakeConnectivity extends Connectivity {
  setIsOnline(isOnline: boolean): void;
}

export interface FakeLifecycle extends AppLifecycle {
  setIsForeground(isForeground: boolean): void;
}

export function createFakeConnectivity(initialIsOnline: boolean = true): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = initialIsOnline;
  return {
    watchIsOnline(onChange) {
      onChange(isOnline);
      return changes.subscribe(onChange);
    },
    setIsOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    watchIsForeground: changes.subscribe,
    setIsForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}
