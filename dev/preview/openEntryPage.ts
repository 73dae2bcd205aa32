import type { Browser, Page } from '@playwright/test';

/** Builds the release bundle of `entry`, which takes minutes with a cold cache. Rejects with a build error. */
export async function buildEntryBundle(previewUrl: string, entry: string): Promise<void> {
  // Callers block on other programs, during which an idle connection would go stale unnoticed.
  const response = await fetch(`${previewUrl}/${entry}.bundle?platform=web&dev=false&minify=false`, {
    headers: { connection: 'close' },
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling ${entry} failed with status ${response.status}: ${body}`);
}

/** Opens a page that runs `entry` in place of the app, and waits until it has defined the global `readyGlobal`. */
export async function openEntryPage(
  browser: Browser,
  previewUrl: string,
  entry: string,
  readyGlobal: string,
): Promise<Page> {
  await buildEntryBundle(previewUrl, entry);
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  await page.goto(`${previewUrl}/?release&entry=${entry}`);
  await page.waitForFunction((name) => name in globalThis, readyGlobal);
  return page;
}
