import type { AuthUser } from '../../src/services/backend';
import { TestStudio } from '../builders/testStudio';
import { MemoryBackend } from '../fakes/memoryBackend';
import { createDevice } from './createDevice';
import type { AppOptions } from './createDevice';
import { mountApp } from './mountApp';

interface MemoryAppOptions extends AppOptions {
  isSignedOut?: boolean;
  /**
   * Runs before the launch, to register function handlers or seed accounts. If it returns an
   * account, that account is signed in instead of the teacher.
   */
  prepareBackend?(backend: MemoryBackend): AuthUser | void;
}

/** Renders the whole app on fake device services and the in-memory back end. */
export async function renderApp(options: MemoryAppOptions = {}) {
  const { studio = new TestStudio(), isSignedOut = false, prepareBackend, services } = options;
  const device = createDevice(studio, options);
  const backend = new MemoryBackend(device.clock.getTimestamp);
  const teacher = backend.seedTeacher(studio.listRecords());
  const user = prepareBackend?.(backend) ?? teacher;
  const client = backend.createClient(isSignedOut ? null : user);
  return { ...(await mountApp(device, client, services)), backend, teacher };
}
