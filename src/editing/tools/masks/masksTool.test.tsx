import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { importTestPhoto, openTestServices } from '../../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

function pressBackButton() {
  if (Platform.OS === 'ios') return pressControl('All masks');
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('going back from a mask shows the list of masks, and stays in the Editor', async () => {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  await pressControl(/^photo,/);
  await pressControl('Masks', 'tab');
  await pressControl('Brush');
  await pressBackButton();
  expect(screen.getByRole('button', { name: 'Edit Brush' })).toBeOnTheScreen();
});
