import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createFakeCamera, FAKE_CAPABILITIES } from '../../../test/fakes/fakeCamera';
import { createTestServices, importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl } from '../../../test/support/renderApp';
import { createCameraFrame } from '../../../test/support/viewfinder';
import { createApp } from '../../app/createApp';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { createGradePreset } from '../../storage/gradePresetRepository';

const appLinks = { getLaunchUrl: async () => 'colorgrading://camera' };

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  Linking.openURL.mockClear();
});

function renderCamera(services, props = {}) {
  const App = createApp({ ...services, appLinks });
  render(<App {...props} />);
  return services;
}

async function pressShutter(name = 'Take photo') {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

async function getSessionOptions({ camera }) {
  await screen.findByRole('button', { name: /Take photo|recording/, disabled: false });
  return camera.openSession.mock.lastCall[0];
}

async function scanCode(services, text) {
  const { onCodeScanned } = await getSessionOptions(services);
  act(() => onCodeScanned(text));
}

async function deliverFrame(camera) {
  const session = await camera.openSession.mock.results.at(-1).value;
  const [handleFrame] = session.setFrameCallback.mock.lastCall;
  await act(async () => handleFrame(createCameraFrame([[90, 120, 150]])));
}

function enterBackground() {
  AppState.currentState = 'background';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
}

test('a denied permission shows the explainer with a Settings button', async () => {
  renderCamera(createTestServices({ camera: { ...createFakeCamera(), hasPermission: () => false } }));
  await pressControl('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('a camera whose supportsRaw is %s offers RAW+JPEG %i times', async (supportsRaw, expectedCount) => {
  const camera = createFakeCamera({ capabilities: { ...FAKE_CAPABILITIES, supportsRaw } });
  await getSessionOptions(renderCamera(createTestServices({ camera })));
  expect(screen.queryAllByRole('tab', { name: 'RAW+JPEG' })).toHaveLength(expectedCount);
});

test('the shutter is ready while earlier captures are being saved', async () => {
  renderCamera(createTestServices({ gallery: { saveFile: () => new Promise(() => {}) } }));
  await pressShutter();
  await pressShutter();
  expect(await screen.findByRole('button', { name: '18 left this month' })).toBeVisible();
});

test.each([
  ['backgrounding', enterBackground],
  ['an interruption', (options) => options.onInterruptionChange(true)],
  ['unmounting', () => screen.unmount()],
])('%s finishes and saves a recording', async (_name, interruptRecording) => {
  const services = renderCamera(createTestServices());
  await pressControl('Video', 'tab');
  await pressShutter('Start recording');
  const options = await getSessionOptions(services);
  await act(async () => interruptRecording(options));
  await waitFor(() => expect(services.gallery.saveFile).toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/)));
});

test('settings survive a restart', async () => {
  const services = renderCamera(createTestServices());
  await pressControl('Assist');
  await pressControl('Zebras', 'switch');
  screen.unmount();
  renderCamera(services);
  await pressControl('Assist');
  expect(screen.getByRole('switch', { name: 'Zebras' })).toBeChecked();
});

test('a QR code without a web address shows its text and no link', async () => {
  await scanCode(renderCamera(createTestServices()), 'tel:5550100');
  expect(screen.getByText('tel:5550100')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('halation is marked as a Pro effect for a free user', async () => {
  renderCamera(createTestServices());
  expect(await screen.findByHintText('Needs Pro to export')).toHaveTextContent('Halation');
});

describe('the locked root', () => {
  async function openPresets() {
    const services = await openTestServices();
    await createGradePreset(services, 'Coast', { ...NEUTRAL_EDIT_STACK, lookId: 'film/meadow', lookStrength: 60 });
    const { camera } = renderCamera(services, { isLocked: true });
    await getSessionOptions(services);
    await deliverFrame(camera);
    await pressControl('Presets', 'tab');
  }

  test('applies a saved preset', async () => {
    await openPresets();
    await pressControl('Coast', 'radio');
    expect(screen.getByRole('radio', { name: 'Coast' })).toBeChecked();
  });

  test('cannot rename or delete a preset', async () => {
    await openPresets();
    fireEvent(await screen.findByRole('radio', { name: 'Coast' }), 'longPress');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('has no way to the Library or an earlier capture', async () => {
    const services = await openTestServices();
    await importTestPhoto(services);
    await getSessionOptions(renderCamera(services, { isLocked: true }));
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      '20 left this month',
      'Flash: Off',
      'Timer: 0 seconds',
      'Looks',
      'Take photo',
      'Manual',
      'Assist',
    ]);
    expect(screen.queryByText('Library')).toBeNull();
  });

  test('asks to unlock instead of showing the Paywall', async () => {
    const services = await openTestServices();
    for (let count = 0; count < 20; count++) await services.captureTrial.countCapture();
    renderCamera(services, { isLocked: true });
    await pressShutter();
    expect(services.keyguard.requestUnlock).toHaveBeenCalled();
    expect(screen.queryByText('Color Grading Pro')).toBeNull();
  });

  test('does not open a new capture while the phone stays locked', async () => {
    const { keyguard } = renderCamera(createTestServices(), { isLocked: true });
    await pressShutter();
    await pressControl('Open latest capture');
    expect(keyguard.requestUnlock).toHaveBeenCalled();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('with the unlock result %s opens a link %i times', async (isUnlocked, expectedCount) => {
    const services = createTestServices({ keyguard: { requestUnlock: async () => isUnlocked } });
    await scanCode(renderCamera(services, { isLocked: true }), 'https://example.com');
    await pressControl('https://example.com', 'link');
    expect(services.webBrowser.openUrl).toHaveBeenCalledTimes(expectedCount);
  });
});
