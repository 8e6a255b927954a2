import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { downloadBackup, pickBackup } from './support/backupActions';
import { test } from './support/test';
import { getControl, pressButton } from './support/userActions';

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
