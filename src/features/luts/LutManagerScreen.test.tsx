import { fireEvent, screen } from '@testing-library/react-native';
import { importInvertingLut, openTestServices } from '../../../test/fakes/testServices';
import { createSolidPng } from '../../../test/support/images';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function openLutActions() {
  const services = await openTestServices();
  // CanvasKit's CPU raster needs seconds for the real sample frame.
  jest
    .spyOn(services.fileSystem, 'readBundledBytes')
    .mockResolvedValue(new Uint8Array(await createSolidPng([1, 2, 3])).buffer);
  await importInvertingLut(services);
  await renderApp(services);
  await pressControl('LUT manager');
  await pressControl('Actions for Invert');
}

async function renameLut(name) {
  await openLutActions();
  await pressControl('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl('Save');
}

test('a LUT can be renamed', async () => {
  await renameLut('Negative');
  expect(await screen.findByRole('radio', { name: 'Negative' })).toBeOnTheScreen();
});

test('an empty name is refused beside its field', async () => {
  await renameLut(' ');
  expect(await screen.findByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
});

test('a LUT can be deleted', async () => {
  await openLutActions();
  await pressControl('Delete');
  await screen.findByText('Delete “Invert”?');
  await pressControl('Delete');
  expect(await screen.findByText('No LUTs yet')).toBeOnTheScreen();
});
