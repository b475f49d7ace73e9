import {
  installFakeTimers,
  launchTeacherPhone,
  runPendingWork,
} from '../../test/builders/storePhone';

installFakeTimers();

test('a value survives a restart', async () => {
  const phone = await launchTeacherPhone();
  phone.stores.setDeviceValue('draft', { text: 'Scales' });
  await phone.restart();
  expect(phone.stores.deviceValues.getState().values.get('draft')).toEqual({ text: 'Scales' });
});

test('setting null removes the row', async () => {
  const phone = await launchTeacherPhone();
  phone.stores.setDeviceValue('draft', 'Scales');
  await runPendingWork();
  phone.stores.setDeviceValue('draft', null);
  await runPendingWork();
  expect(phone.listKeys('/values/')).toEqual([]);
});

test('a failed write is retried', async () => {
  const phone = await launchTeacherPhone();
  phone.device.storage.failWrites();
  phone.stores.setDeviceValue('draft', 'Scales');
  await runPendingWork();
  phone.device.storage.beforeWrite = null;
  await runPendingWork(1000);
  expect(phone.listKeys('/values/')).toHaveLength(1);
});
