import type { ComponentType } from 'react';
import type {
  AuthService,
  Billing,
  ChatService,
  DatabaseService,
  FunctionsService,
} from './backend';
import type {
  AppLifecycle,
  ChimePlayer,
  Clock,
  Connectivity,
  FilePicker,
  Haptics,
  HtmlPreviewProps,
  KeyValueStorage,
  MediaStore,
  Pickers,
  Printer,
  PushGateway,
  RegionSettings,
  ScreenWakeLock,
  Sharing,
} from './device';

export interface BackendServices {
  auth: AuthService;
  database: DatabaseService;
  functions: FunctionsService;
  chat: ChatService;
  billing: Billing;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  region: RegionSettings;
  /** Returns a random UUID. */
  createId(): string;
  pickers: Pickers;
  push: PushGateway;
  chimePlayer: ChimePlayer;
  wakeLock: ScreenWakeLock;
  haptics: Haptics;
  mediaStore: MediaStore;
  printer: Printer;
  sharing: Sharing;
  filePicker: FilePicker;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}

/** Every external dependency of the app. An entry point builds this object and passes it to `App`. */
export interface Services extends BackendServices, DeviceServices {}
