import type { ComponentType } from 'react';
import type { CalendarDate, Weekday } from '../../domain/dates/calendar';
import type { TimeOfDay } from '../../domain/dates/time';
import type { LocalReminder, ReminderTarget } from '../../domain/reminders/reminder';
import type { Chime } from '../../domain/timer/timerRun';
import type { Unsubscribe } from './serviceError';

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getTimestamp(): number;
}

export interface Connectivity {
  /** Reports the current state and every later change. */
  watchIsOnline(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports each change between foreground and background. */
  watchIsForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export interface RegionSettings {
  locale: string;
  currency: string;
  timeZone: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean | undefined;
}

export interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm(value: Value): void;
  onDismiss(): void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

/** Each picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps<TimeOfDay>>;
}

export type { Chime, LocalReminder, ReminderTarget };

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  /** Asks for permission if it is undetermined. Requests no push token. */
  register(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  schedule(reminder: LocalReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<LocalReminder[]>;
  /** Whether a listed reminder may have no alarm or an inexact one until it is scheduled again. */
  canLoseAlarms: boolean;
  /** Removes the reminders that have fired from the lock screen and the notification list. */
  dismissDelivered(): Promise<void>;
  /** Reports each tapped reminder once, including the one that launched the app. */
  watchOpenedReminders(onOpen: (target: ReminderTarget) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. Null on platforms that have none. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface ChimePlayer {
  playChime(chime: Chime): Promise<void>;
}

export interface ScreenWakeLock {
  /** Keeps the screen awake until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface Haptics {
  playTick(): void;
}

/** Holds PDFs and exports for sharing. */
export interface MediaStore {
  /** Stores `content` as `fileName` and returns its URI. */
  put(fileName: string, content: string | Uint8Array): Promise<string>;
  get(fileName: string): Promise<Uint8Array | null>;
  remove(fileName: string): Promise<void>;
  /** Removes every file, at sign-out. */
  clear(): Promise<void>;
}

export interface HtmlDocument {
  html: string;
  paperSize: 'A4' | 'Letter';
}

/** Dismissing the system dialog resolves normally. */
export interface Printer {
  printDocument(document: HtmlDocument): Promise<void>;
  renderPdf(document: HtmlDocument): Promise<Uint8Array>;
}

/** Dismissing the system sheet resolves normally. */
export interface Sharing {
  /** Shares a file whose `uri` came from `MediaStore.put`. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens a `tel:`, `mailto:` or `https:` URL. */
  openUrl(url: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}
