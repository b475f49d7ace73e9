import { configure, render, screen, waitFor } from '@testing-library/react-native';
import type { CalendarDate } from '../../domain/dates/calendar';
import type { TimeOfDay } from '../../domain/dates/time';
import { App } from '../../src/App';
import type { BackendServices, Services } from '../../src/services/services';
import type { FakeDeviceServices } from '../fakes/deviceServices';
import { assertAccessibleNames } from './accessibleNames';
import { registerConsoleGuard } from './consoleGuard';
import { actAsync, pressControl } from './drivers';

/** Covers a first sync from the emulators on a busy machine. */
const LAUNCH_TIMEOUT_MS = 40_000;

configure({ asyncUtilTimeout: 10_000 });
registerConsoleGuard();

interface Client {
  services: BackendServices;
  goOffline(): void;
  goOnline(): void;
}

/** Renders `App` and waits until it shows its home screen. */
export async function mountApp<BackendClient extends Client>(
  device: FakeDeviceServices,
  client: BackendClient,
  overrides: Partial<Services> = {},
) {
  async function launchApp() {
    render(<App services={{ ...device, ...client.services, ...overrides }} />);
    await actAsync(() => undefined);
    await waitFor(
      () => {
        expect(screen.UNSAFE_root.findAll(({ props }) => props.route).length).toBeGreaterThan(0);
        expect(screen.queryByText('Loading your studio…')).not.toBeOnTheScreen();
      },
      { timeout: LAUNCH_TIMEOUT_MS },
    );
    assertAccessibleNames();
  }

  await launchApp();

  return {
    device,
    client,
    /** Kills and relaunches the app on the same device. `whileClosed` runs in between. */
    async restart(whileClosed?: () => unknown) {
      await actAsync(() => screen.unmount());
      await whileClosed?.();
      await launchApp();
    },
    goOffline: () =>
      actAsync(() => {
        client.goOffline();
        device.connectivity.setIsOnline(false);
      }),
    goOnline: () =>
      actAsync(() => {
        client.goOnline();
        device.connectivity.setIsOnline(true);
      }),
    /** Presses the control labelled `label` and answers the date picker that it opens. */
    async pickDate(label: string | RegExp, date: CalendarDate) {
      await pressControl(label);
      await device.pickers.confirmDate(date);
    },
    async pickTime(label: string | RegExp, time: TimeOfDay) {
      await pressControl(label);
      await device.pickers.confirmTime(time);
    },
  };
}
