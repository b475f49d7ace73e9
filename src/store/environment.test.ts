import { MILLISECONDS_PER_DAY } from '../../domain/dates/time';
import { updateSettings } from '../../domain/edits/settingsCommands';
import {
  installFakeTimers,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';
import { TestStudio } from '../../test/builders/testStudio';

installFakeTimers();

test('now is the wall clock of the studio, not of the phone', async () => {
  const { stores } = await launchTeacherPhone(new TestStudio({ timeZone: 'Asia/Tokyo' }));
  expect(stores.environment.getState().now).toEqual({ date: '2027-04-01', time: '02:00' });
});

test('now advances each minute', async () => {
  const { stores } = await launchTeacherPhone();
  await runPendingWork(60_000);
  expect(stores.environment.getState().now.time).toBe('12:01');
});

test('now catches up on returning to the foreground', async () => {
  const { device, stores } = await launchTeacherPhone();
  device.lifecycle.setIsForeground(false);
  device.clock.advanceBy(MILLISECONDS_PER_DAY);
  device.lifecycle.setIsForeground(true);
  expect(stores.environment.getState().now.date).toBe('2027-04-01');
});

test('the formatters follow the studio’s currency', async () => {
  const phone = await launchTeacherPhone();
  await phone.saveEdits(updateSettings(phone.getStudio().teacher, { currency: 'EUR' }));
  expect(phone.stores.environment.getState().formatters.formatAmount(4000)).toBe('€40');
});

test('the database reconnects on returning to the foreground', async () => {
  const { device, client } = await launchTeacherPhone();
  const reconnect = jest.spyOn(client.services.database, 'reconnect');
  device.lifecycle.setIsForeground(false);
  device.lifecycle.setIsForeground(true);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('the database reconnects when the network returns', async () => {
  const phone = await launchTeacherPhone();
  const reconnect = jest.spyOn(phone.client.services.database, 'reconnect');
  await phone.setIsOnline(false);
  await phone.setIsOnline(true);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('dispose leaves no timer running', async () => {
  const phone = await launchTeacherPhone();
  phone.client.failListeners();
  await runPendingWork();
  await phone.stores.dispose();
  expect(jest.getTimerCount()).toBe(0);
});
