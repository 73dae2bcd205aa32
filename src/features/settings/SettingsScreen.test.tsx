import { screen } from '@testing-library/react-native';
import { createTestServices, reopenStorage } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getPreference } from '../../storage/preferences';

async function openSetting(name, services = createTestServices()) {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(name);
  return services;
}

test('a chosen language applies at once and is stored', async () => {
  const services = await openSetting(/Language/);
  await pressControl('Deutsch');
  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  expect(await getPreference(await reopenStorage(services), 'language')).toBe('de');
});

test('a license shows its text', async () => {
  await openSetting(/Licenses/);
  await pressControl(/Sample photo/);
  expect(await screen.findByText(/Aitzol Berasategi/)).toBeOnTheScreen();
});

test('an invalid address is explained beside its field', async () => {
  await openSetting(/Account/);
  await pressControl('Email me a code');
  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('a cancelled purchase returns to the Paywall without an error', async () => {
  const services = createTestServices();
  const createBilling = (server) => ({ ...services.createBilling(server), purchasePackage: async () => null });
  await openSetting(/Subscription/, { ...services, createBilling });
  await pressControl('Subscribe');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});
