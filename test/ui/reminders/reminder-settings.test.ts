import { fireEvent, screen } from '@testing-library/react-native';

import { buildMedication } from '@test/builders/records';
import { createFakeLayoutDirection } from '@test/fakes/services';
import { PatientPhone } from '@test/providers/patient-phone';

const SETTINGS = { initialUrl: '/reminder-settings' };
const medication = buildMedication({ freeName: 'Amoxil' });

function pressButton(phone: PatientPhone, name: string | RegExp): Promise<void> {
  return phone.runAction(() => fireEvent.press(screen.getByRole('button', { name })));
}

test('the permission is requested when the first scheduled medication is saved', async () => {
  const phone = new PatientPhone([buildMedication({ frequency: 'asNeeded', times: [] })]);
  phone.center.permissionStatus = 'requestable';
  await phone.launchApp();
  expect(phone.center.requestPermission).not.toHaveBeenCalled();

  await phone.runAction(() => phone.session.records.saveRecord('medications', medication));

  expect(phone.center.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('a new device asks once, and after a refusal leaves it to the banner', async () => {
  const phone = new PatientPhone([medication]);
  phone.center.permissionStatus = 'requestable';
  phone.center.dialogResult = 'requestable';
  await phone.launchApp();

  phone.killApp();
  await phone.launchApp();

  expect(phone.center.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('the banner on Today links to the settings, and clears on return', async () => {
  const phone = new PatientPhone([medication]);
  phone.center.permissionStatus = 'denied';
  await phone.launchApp();

  await pressButton(phone, 'Open settings');
  phone.center.permissionStatus = 'granted';
  await phone.reopenApp();

  expect(phone.center.openNotificationSettings).toHaveBeenCalled();
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('Today has no banner without a scheduled medication', async () => {
  const phone = new PatientPhone([buildMedication({ endDate: '2027-01-05' })]);
  phone.center.permissionStatus = 'denied';

  await phone.launchApp();

  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('Today offers the exact-alarm setting until it has been opened', async () => {
  const phone = new PatientPhone([medication]);
  phone.reminders.hasExactAlarmSetting = true;
  await phone.launchApp();

  await pressButton(phone, 'Open settings');

  expect(phone.center.openExactAlarmSettings).toHaveBeenCalled();
  expect(screen.queryByText('Get reminders on time')).toBeNull();
});

test('Today offers a restart on return from another time zone', async () => {
  const phone = new PatientPhone([medication]);
  const timeZone = { hasChanged: jest.fn(() => false) };
  const layoutDirection = createFakeLayoutDirection();
  await phone.launchApp({ services: { layoutDirection, timeZone } });

  timeZone.hasChanged.mockReturnValue(true);
  await phone.reopenApp();
  await pressButton(phone, 'Restart now');

  expect(layoutDirection.restartApp).toHaveBeenCalled();
});

test('the settings screen reports an exact-alarm setting that does not open', async () => {
  const phone = new PatientPhone([medication]);
  phone.reminders.hasExactAlarmSetting = true;
  phone.center.openExactAlarmSettings.mockRejectedValue(new Error('No activity'));
  await phone.launchApp(SETTINGS);

  await pressButton(phone, /Alarms & reminders/);

  expect(screen.getByText(/Couldn’t open the setting/)).toBeOnTheScreen();
});

test('turning names on shows them in the preview and in the notifications', async () => {
  const phone = new PatientPhone([medication]);
  await phone.launchApp(SETTINGS);

  await phone.runAction(() =>
    fireEvent(screen.getByLabelText('Show medicine names'), 'valueChange', true),
  );

  expect(screen.getByText(/Amoxil.*5 mg/)).toBeOnTheScreen();
  expect(phone.center.listPending()[0]?.body).toMatch(/Amoxil.*5 mg/);
});
