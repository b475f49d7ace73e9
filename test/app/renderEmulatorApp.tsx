import { TestStudio } from '../builders/testStudio';
import { closeClients, createTeacherClient } from '../emulator/clients';
import type { TestClient } from '../emulator/clients';
import { createDevice } from './createDevice';
import type { AppOptions } from './createDevice';
import { mountApp } from './mountApp';

afterAll(closeClients);

/** Renders the whole app on fake device services, signed in to a new studio in the emulators. */
export async function renderEmulatorApp(options: AppOptions = {}) {
  const { studio = new TestStudio() } = options;
  return renderClientApp(await createTeacherClient(studio.listRecords()), options);
}

/** Renders the whole app for any emulator client, such as a signed-out one or a parent's. */
export function renderClientApp<Client extends TestClient>(
  client: Client,
  options: AppOptions = {},
) {
  const { studio = new TestStudio(), services } = options;
  return mountApp(createDevice(studio, options), client, services);
}
