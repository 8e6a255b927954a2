import { downloadBackup, pickBackup } from '../support/backupActions';
import {
  chooseDateOrTime,
  getControl,
  openExportScreen,
  pressButton,
  pressControl,
} from '../support/userActions';
import { EIGHT_CAT_RECORDS } from './records';

export async function visitExport({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await openExportScreen(page);
  await inspectState('ready');
  await preview.setSwitches({ isPdfFailing: true });
  await pressButton(page, 'Share PDF');
  await getControl(page, 'button', 'Try again').waitFor();
  await inspectState('failed');
  await preview.loadData(EIGHT_CAT_RECORDS);
  await openExportScreen(page);
  await inspectState('eight-cats');
  await chooseDateOrTime(page, 'To', '2020-01-01');
  await inspectState('empty-range');
  await preview.loadFixture('large');
  await openExportScreen(page);
  await pressControl(page, 'radio', 'All time');
  await inspectState('over-limit');
}

export async function visitBackup({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  const archive = await downloadBackup(page);
  await inspectState('done');
  await pickBackup(page, archive.subarray(0, 1000));
  await page.getByText('Couldn’t restore').waitFor();
  await inspectState('damaged-file');
  await preview.corruptMonth();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up,/);
  await page.getByText('Your backup is ready').waitFor();
  await inspectState('ready-with-unreadable-month');
  await pressButton(page, 'Cancel');
  await pickBackup(page, archive);
  await page.getByText('Restore this backup?').waitFor();
  await inspectState('restore-confirmation');
  await preview.setSwitches({ isStorageSlow: true });
  await pressButton(page, 'Replace and restore');
  await inspectState('restore-progress');
}
