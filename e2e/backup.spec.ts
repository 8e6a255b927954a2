import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { test } from './support/test';
import { getControl, pressButton, pressControl } from './support/userActions';

/** Starts on Today and ends in Settings. Returns the bytes of the zip file. */
async function downloadBackup(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up,/);
  await pressButton(page, 'Save or share');
  const download = page.waitForEvent('download');
  await pressControl(page, 'link', 'Download');
  return readFile(await (await download).path());
}

async function pickBackup(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (
    await fileChooser
  ).setFiles({ name: 'My cats (1).zip', mimeType: 'application/zip', buffer });
}

function listPhotoContents(archive) {
  const photos = unzipSync(archive, { filter: ({ name }) => name.startsWith('photos/') });
  return Object.values(photos)
    .map(bytes => Buffer.from(bytes).toString('base64'))
    .sort();
}

test.beforeEach(({ preview }) => preview.loadFixture('demo'));

test('Settings shows the date of a downloaded backup', async ({ page }) => {
  await downloadBackup(page);

  await expect(getControl(page, 'button', 'Back up, Today')).toBeVisible();
});

test('a renamed backup brings every photo to a fresh install', async ({ page, preview }) => {
  const archive = await downloadBackup(page);
  await preview.loadFixture('empty');

  await pickBackup(page, archive);
  await pressButton(page, 'Restore');
  await page.getByText('Your diary is restored').waitFor();
  await preview.reloadPage();

  const restoredPhotos = listPhotoContents(await downloadBackup(page));
  expect(restoredPhotos).not.toHaveLength(0);
  expect(restoredPhotos).toEqual(listPhotoContents(archive));
});

test('a truncated backup is refused with its cause', async ({ page }) => {
  const archive = await downloadBackup(page);

  await pickBackup(page, archive.subarray(0, 1000));

  await expect(page.getByText(/didn’t finish downloading/)).toBeVisible();
});
