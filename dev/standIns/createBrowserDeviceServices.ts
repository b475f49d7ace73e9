import { randomUUID } from 'expo-crypto';
import type { Clock } from '../../src/services/device';
import { createChimePlayer } from '../../src/services/expo/chimePlayer';
import { haptics } from '../../src/services/expo/haptics';
import { lifecycle } from '../../src/services/expo/lifecycle';
import { getRegionSettings } from '../../src/services/expo/region';
import { createWakeLock } from '../../src/services/expo/wakeLock';
import type { DeviceServices } from '../../src/services/services';
import type { PreviewOptions } from '../preview/readPreviewOptions';
import { browserConnectivity } from './browserConnectivity';
import { browserFilePicker } from './browserFilePicker';
import { browserPickers } from './browserPickers';
import { browserPrinter } from './browserPrinter';
import { createBrowserSharing } from './browserSharing';
import { IframePreview } from './IframePreview';
import { createIndexedDbStorage } from './indexedDbStorage';
import { createMemoryMediaStore } from './memoryMediaStore';
import { createRecordingPushGateway } from './recordingPushGateway';
import type { RecordingPushGateway } from './recordingPushGateway';

declare global {
  interface Window {
    /** Lets the console and browser tests read the recorded calls and tap a reminder. */
    pushGateway: RecordingPushGateway;
  }
}

/** Combines the production implementations that run in a browser with stand-ins for the rest. */
export function createBrowserDeviceServices({
  clockOffsetMs,
  permission,
  hasExactAlarmSettings,
}: PreviewOptions): DeviceServices {
  const clock: Clock = { getTimestamp: () => Date.now() + clockOffsetMs };
  const mediaStore = createMemoryMediaStore();
  const push = createRecordingPushGateway({
    getTimestamp: clock.getTimestamp,
    permission,
    hasExactAlarmSettings,
  });
  window.pushGateway = push;

  return {
    storage: createIndexedDbStorage(),
    clock,
    connectivity: browserConnectivity,
    lifecycle,
    region: getRegionSettings(),
    createId: randomUUID,
    pickers: browserPickers,
    push,
    chimePlayer: createChimePlayer(),
    wakeLock: createWakeLock(),
    haptics,
    mediaStore,
    printer: browserPrinter,
    sharing: createBrowserSharing(mediaStore),
    filePicker: browserFilePicker,
    HtmlPreview: IframePreview,
  };
}
