import { randomUUID } from 'node:crypto';
import { createMemoryMediaStore } from '../../dev/standIns/memoryMediaStore';
import type { MemoryMediaStore } from '../../dev/standIns/memoryMediaStore';
import { createRecordingPushGateway } from '../../dev/standIns/recordingPushGateway';
import type { RecordingPushGateway } from '../../dev/standIns/recordingPushGateway';
import type { NotificationPermission, RegionSettings } from '../../src/services/device';
import type { DeviceServices } from '../../src/services/services';
import { createFakeClock } from './device/clock';
import type { FakeClock } from './device/clock';
import {
  createFakeFilePicker,
  createFakePrinter,
  createFakeSharing,
  FakeHtmlPreview,
} from './device/documents';
import type { FakeFilePicker, FakePrinter, FakeSharing } from './device/documents';
import { createFakeConnectivity, createFakeLifecycle } from './device/environment';
import type { FakeConnectivity, FakeLifecycle } from './device/environment';
import { createFakeChimePlayer, createFakeHaptics, createFakeWakeLock } from './device/feedback';
import type { FakeChimePlayer, FakeHaptics, FakeWakeLock } from './device/feedback';
import { createFakePickers } from './device/pickers';
import type { FakePickers } from './device/pickers';
import { createMemoryStorage } from './memoryStorage';
import type { MemoryStorage } from './memoryStorage';

/** Each service carries its own controls and recordings. None imports React Native. */
export interface FakeDeviceServices extends DeviceServices {
  storage: MemoryStorage;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  pickers: FakePickers;
  push: RecordingPushGateway;
  chimePlayer: FakeChimePlayer;
  wakeLock: FakeWakeLock;
  haptics: FakeHaptics;
  mediaStore: MemoryMediaStore;
  printer: FakePrinter;
  sharing: FakeSharing;
  filePicker: FakeFilePicker;
}

export interface FakeDeviceOptions {
  /** The clock's initial epoch milliseconds. The default is `Date.now()`. */
  timestamp?: number;
  isOnline?: boolean;
  /** The default is `undetermined`, as on a new installation. */
  permission?: NotificationPermission;
  hasExactAlarmSettings?: boolean;
  canLoseAlarms?: boolean;
  region?: Partial<RegionSettings>;
  /** Pass an earlier device's storage to simulate a restart. */
  storage?: MemoryStorage;
}

const DEFAULT_REGION: RegionSettings = {
  locale: 'en-US',
  currency: 'USD',
  timeZone: 'America/Chicago',
  firstWeekday: 7,
  uses24HourClock: false,
};

export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  const clock = createFakeClock(options.timestamp);
  const mediaStore = createMemoryMediaStore();

  return {
    storage: options.storage ?? createMemoryStorage(),
    clock,
    connectivity: createFakeConnectivity(options.isOnline),
    lifecycle: createFakeLifecycle(),
    region: { ...DEFAULT_REGION, ...options.region },
    createId: () => randomUUID(),
    pickers: createFakePickers(),
    push: createRecordingPushGateway({
      getTimestamp: clock.getTimestamp,
      permission: options.permission ?? 'undetermined',
      hasExactAlarmSettings: options.hasExactAlarmSettings,
      canLoseAlarms: options.canLoseAlarms,
    }),
    chimePlayer: createFakeChimePlayer(),
    wakeLock: createFakeWakeLock(),
    haptics: createFakeHaptics(),
    mediaStore,
    printer: createFakePrinter(),
    sharing: createFakeSharing(mediaStore),
    filePicker: createFakeFilePicker(),
    HtmlPreview: FakeHtmlPreview,
  };
}
