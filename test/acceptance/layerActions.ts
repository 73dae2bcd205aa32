import { pickFiles, pressControl } from './app';

/** Adds a text layer with the open Text tool. */
export async function addText(page, text) {
  await pressControl(page, 'Add text');
  await page.getByLabel('Your text').fill(text);
  await pressControl(page, 'Done');
  await page.getByRole('button', { name: 'Edit text' }).waitFor();
}

export async function openTemplate(page, category, name, files) {
  await page.getByText('Templates').last().tap();
  await pressControl(page, category, 'tab');
  await pressControl(page, '4:5', 'tab');
  await pressControl(page, name);
  await pickFiles(page, 'Files', files);
  await page.getByRole('img', { name: /pinch a slot/ }).waitFor();
}
