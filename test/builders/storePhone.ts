import type { CalendarDate } from '../../domain/dates/calendar';
import type { Edit } from '../../domain/edits/edit';
import { listDayLessons } from '../../domain/schedule/lessons';
import type { AuthUser } from '../../src/services/backend';
import { createStores } from '../../src/store/createStores';
import type { Stores } from '../../src/store/createStores';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import { MemoryBackend } from '../fakes/memoryBackend';
import type { MemoryClient } from '../fakes/memoryBackend';
import { TestStudio } from './testStudio';

/** Gives each test fake timers that start on 31 March 2027. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'], now: Date.UTC(2027, 2, 31, 17) });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** The fakes use no timer, so one turn of the event loop completes all their work. */
export async function runPendingWork(elapsedMs = 0) {
  jest.advanceTimersByTime(elapsedMs);
  await new Promise((resolve) => setImmediate(resolve));
}

/** The real stores on fake services, without React. Requires `installFakeTimers`. */
export class StorePhone {
  readonly device = createFakeDeviceServices();
  client: MemoryClient;
  stores!: Stores;
  private isOnline = true;

  constructor(
    readonly backend: MemoryBackend,
    /** The user whom Auth restores at the next launch. */
    public user: AuthUser | null = null,
  ) {
    this.client = backend.createClient(user);
  }

  async launch() {
    this.stores = createStores({ ...this.device, ...this.client.services });
    await runPendingWork();
    return this;
  }

  /** Ends the app without waiting for it. Pushes that had not reached the server are lost. */
  async kill() {
    void this.stores.dispose();
    this.client.goOffline();
    await runPendingWork();
    this.device.storage.beforeWrite = null;
    this.client = this.backend.createClient(this.user);
    if (!this.isOnline) this.client.goOffline();
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  async setIsOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (isOnline) this.client.goOnline();
    else this.client.goOffline();
    this.device.connectivity.setIsOnline(isOnline);
    await runPendingWork();
  }

  async saveEdits(...edits: Edit[]) {
    const result = await this.stores.studioActions.saveEdits(edits);
    await runPendingWork();
    return result;
  }

  getSession() {
    return this.stores.session.getState();
  }

  getState() {
    return this.stores.studio.getState();
  }

  getStudio() {
    return this.stores.studioActions.getStudio();
  }

  getLesson(date: CalendarDate = '2027-03-16', studentId = 'mia') {
    return listDayLessons(this.getStudio(), date).find((lesson) => lesson.studentId === studentId)!;
  }

  listKeys(keyPart: string) {
    return [...this.device.storage.rows.keys()].filter((key) => key.includes(keyPart));
  }
}

/** Returns a phone, not yet launched, of a teacher whose server holds `studio`. */
export function createTeacherPhone(studio = new TestStudio().addStudent()) {
  const backend = new MemoryBackend();
  const { uid, email } = backend.seedTeacher(studio.listRecords());
  return new StorePhone(backend, { uid, email });
}

export function launchTeacherPhone(studio?: TestStudio) {
  return createTeacherPhone(studio).launch();
}

export function launchSecondPhone({ backend, user }: StorePhone) {
  return new StorePhone(backend, user).launch();
}
