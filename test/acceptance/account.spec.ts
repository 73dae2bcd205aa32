import { expect } from '@playwright/test';
import { EMAIL, PASSWORD } from '../../server/test/testClient';
import { createSolidPng } from '../support/images';
import {
  createUpload,
  getProjectTile,
  getSettingRow,
  importMediaFiles,
  openSetting,
  pressControl,
  restartApp,
  subscribeToPro,
} from './app';
import { disconnectServer, submitMailedCode, test } from './appWithServer';

async function requestCode(page) {
  await openSetting(page, 'Account');
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await pressControl(page, 'Email me a code');
}

async function signInByCode(page, server) {
  await requestCode(page);
  await submitMailedCode(page, server);
}

test('sign-in by code lasts across a restart', async ({ page, server }) => {
  await signInByCode(page, server);
  await restartApp(page);
  await pressControl(page, 'Settings');
  await expect(getSettingRow(page, 'Account')).toContainText(EMAIL);
});

test('the password of a new account signs in after a sign-out', async ({ page, server }) => {
  async function fillCredentials() {
    await pressControl(page, 'Sign in with a password');
    await page.getByLabel('Email', { exact: true }).fill(EMAIL);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  }
  await openSetting(page, 'Account');
  await fillCredentials();
  await pressControl(page, 'Create an account');
  await pressControl(page, 'Create account');
  await submitMailedCode(page, server);
  await pressControl(page, 'Sign out');
  await fillCredentials();
  await pressControl(page, 'Sign in');
  await expect(page.getByText('Signed in as')).toBeVisible();
});

test('an unreachable server shows "Sign-in unavailable"', async ({ page, server }) => {
  await disconnectServer(page, server);
  await requestCode(page);
  await expect(page.getByText('Sign-in unavailable')).toBeVisible();
});

test('a second device of the account restores the purchase', async ({ page, server, browser }) => {
  const secondPage = await browser.newPage();
  await secondPage.goto(page.url());
  await signInByCode(secondPage, server);
  await subscribeToPro(page);
  await signInByCode(page, server);

  await pressControl(secondPage, 'Back');
  await getSettingRow(secondPage, 'Subscription').tap();
  await pressControl(secondPage, 'Restore purchases');
  await expect(getSettingRow(secondPage, 'Subscription')).toContainText('Pro');
  await secondPage.close();
});

test.describe('account deletion', () => {
  test.beforeEach(async ({ page, server }) => {
    await importMediaFiles(page, [createUpload('photo.png', await createSolidPng([200, 100, 50]))]);
    await getProjectTile(page, 'photo').waitFor();
    await signInByCode(page, server);
    await pressControl(page, 'Delete account');
  });

  async function confirmAndOpenLibrary(page) {
    await pressControl(page, 'Delete');
    await page.getByRole('button', { name: 'Email me a code' }).waitFor();
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
  }

  test('removes the server record and keeps local projects', async ({ page, server }) => {
    await confirmAndOpenLibrary(page);
    expect(await server.queryRows('select id from users')).toEqual([]);
    await expect(getProjectTile(page, 'photo')).toBeVisible();
  });

  test('deletes local projects on request', async ({ page }) => {
    await page.getByRole('switch').last().check();
    await confirmAndOpenLibrary(page);
    await expect(page.getByText('No projects yet')).toBeVisible();
  });
});
