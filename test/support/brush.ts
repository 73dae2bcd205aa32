/** Brushes a short horizontal stroke through the center of the canvas. */
export async function brushCenter(page) {
  const { x, y, width, height } = await page.getByRole('img', { name: 'Brush area' }).boundingBox();
  await page.mouse.move(x + width / 2 - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 30, y + height / 2, { steps: 4 });
  await page.mouse.up();
}
