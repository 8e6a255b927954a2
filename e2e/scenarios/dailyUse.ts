import {
  chooseDateOrTime,
  chooseLibraryPhoto,
  enterText,
  openTab,
  pressButton,
  pressControl,
  scrollToEnd,
} from '../support/userActions';

export async function visitTabs({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  for (const tab of ['Today', 'Diary', 'Cats', 'Stats']) {
    await openTab(page, tab);
    await inspectState(tab.toLowerCase());
  }
  await pressButton(page, 'Previous week');
  await pressControl(page, 'radio', /^Tuesday/);
  await inspectState('stats-selected-day');
  await openTab(page, 'Stickers');
  await pressControl(page, 'radio', 'Otto');
  await inspectState('stickers');
}

export async function visitSessionForm({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await pressButton(page, 'Add a session for Miso');
  await inspectState('new');
  await pressControl(page, 'checkbox', 'Otto');
  await preview.setSwitches({ isCameraDenied: true });
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await inspectState('camera-denied');
  await chooseLibraryPhoto(page);
  await preview.failNextWrite();
  await pressButton(page, 'Save for 2 cats');
  await inspectState('failed-save');
  await enterText(page, 'Duration in minutes', '1.5');
  await chooseDateOrTime(page, 'Start time', '23:00');
  await pressButton(page, 'Save for 2 cats');
  await inspectState('field-errors');
  await pressButton(page, 'Close');
  await inspectState('discard-dialog');
}

export async function visitTimer({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await pressControl(page, 'radio', 'Fig');
  await pressButton(page, 'Start timer');
  await page.getByRole('timer').waitFor();
  await preview.setTime('2027-01-14T21:48:30Z');
  await inspectState('running');
  await pressButton(page, 'Pause');
  await inspectState('paused');
  await pressButton(page, 'Discard timer');
  await inspectState('discard-dialog');
  await pressButton(page, 'Keep playing');
  await pressButton(page, 'Minimise');
  await inspectState('today');
}

export async function visitDiary({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await openTab(page, 'Diary');
  await enterText(page, 'Search the diary', 'giraffe');
  await inspectState('nothing-found');
  await pressButton(page, 'Calendar');
  await inspectState('calendar');
  await pressButton(page, /^Monday, 11 January/);
  await inspectState('after-jump');
  await pressButton(page, 'Back to today');
  await pressButton(page, /month ago/i);
  await inspectState('session');
  await pressButton(page, 'View photo full screen');
  await inspectState('full-screen-photo');
  await pressButton(page, 'Close photo');
  await pressButton(page, 'Edit');
  await inspectState('edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete session');
  await inspectState('delete-dialog');
  await pressButton(page, 'Delete');
  await inspectState('undo-toast');
}

export async function visitProfile({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await openTab(page, 'Cats');
  await pressButton(page, /^Miso/);
  await inspectState('top');
  await scrollToEnd(page);
  await inspectState('end');
  await pressButton(page, 'Edit Miso');
  await pressButton(page, 'Delete Miso');
  await inspectState('delete-dialog');
  await pressButton(page, 'Archive instead');
  await inspectState('list-with-archived-cat');
  await pressButton(page, /^Miso/);
  await inspectState('archived');
}

export async function visitSettings({ page, preview, inspectState }) {
  await preview.loadFixture('demo');
  await pressButton(page, 'Settings');
  await inspectState('top');
  await pressControl(page, 'switch', 'Quiet hours');
  await chooseDateOrTime(page, 'Quiet from', '07:00');
  await inspectState('quiet-hours-error');
  await pressControl(page, 'radio', 'Violet');
  await scrollToEnd(page);
  await inspectState('end');
  await pressButton(page, 'Delete all data');
  await inspectState('delete-dialog');
  await pressButton(page, 'Cancel');
  for (const accent of ['Blue', 'Orange', 'Pink']) {
    await pressControl(page, 'radio', accent);
    await pressButton(page, 'Back');
    await inspectState(`today-${accent.toLowerCase()}`);
    await pressButton(page, 'Settings');
  }
}
