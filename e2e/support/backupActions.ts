import { readFile } from 'node:fs/promises';
import { pressButton, pressControl } from './userActions';

/** Starts on Today and ends in Settings. Returns the bytes of the zip file. */
export async function downloadBackup(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up,/);
  await pressButton(page, 'Save or share');
  const download = page.waitForEvent('download');
  await pressControl(page, 'link', 'Download');
  return readFile(await (await download).path());
}

export async function pickBackup(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (
    await fileChooser
  ).setFiles({ name: 'My cats (1).zip', mimeType: 'application/zip', buffer });
}
