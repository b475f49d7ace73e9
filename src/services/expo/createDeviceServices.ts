import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../services';
import { createChimePlayer } from './chimePlayer';
import { createConnectivity } from './connectivity';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { HtmlPreview } from './HtmlPreview';
import { lifecycle } from './lifecycle';
import { mediaStore } from './mediaStore';
import { pickers } from './pickers';
import { printer } from './printer';
import { createPushGateway } from './pushGateway';
import { getRegionSettings } from './region';
import { sharing } from './sharing';
import { storage } from './storage';
import { createWakeLock } from './wakeLock';

export function createDeviceServices(): DeviceServices {
  return {
    storage,
    clock: { getTimestamp: () => Date.now() },
    connectivity: createConnectivity(),
    lifecycle,
    region: getRegionSettings(),
    createId: randomUUID,
    pickers,
    push: createPushGateway(),
    chimePlayer: createChimePlayer(),
    wakeLock: createWakeLock(),
    haptics,
    mediaStore,
    printer,
    sharing,
    filePicker,
    HtmlPreview,
  };
}
