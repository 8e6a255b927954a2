import {
  chooseLibraryPhoto,
  chooseOption,
  enterText,
  openTab,
  pressButton,
  pressControl,
  scrollToEnd,
} from '../support/userActions';
import { NEW_CAT_RECORDS } from './records';

export async function visitOnboarding({ page, preview, inspectState }) {
  await preview.setSwitches({ isDeliveryRestricted: true });
  await inspectState('welcome');
  await pressButton(page, 'Get started');
  await inspectState('notifications');
  await pressButton(page, 'Allow notifications');
  await inspectState('exact-alarms');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Save');
  await inspectState('cat-form-error');
  await enterText(page, 'Name', 'Miso');
  await chooseOption(page, 'Coat', 'Tortie');
  await chooseOption(page, 'Energy', 'Chaos');
  await inspectState('cat-form');
  await pressButton(page, 'Add photo');
  await chooseLibraryPhoto(page);
  await inspectState('cat-form-photo');
  await pressButton(page, 'Save');
  await inspectState('schedule');
}

export async function visitEmptyStates({ page, preview, inspectState }) {
  await pressButton(page, 'Skip');
  for (const tab of ['Today', 'Diary', 'Stats', 'Stickers', 'Cats']) {
    await openTab(page, tab);
    await inspectState(tab.toLowerCase());
  }
  await preview.loadData(NEW_CAT_RECORDS);
  await inspectState('today-without-reminders');
  await pressButton(page, /^Miso, /);
  await inspectState('profile');
  await pressButton(page, 'Back');
  await openTab(page, 'Stickers');
  await inspectState('stickers-locked');
}

export async function visitFirstSession({ page, preview, inspectState }) {
  await preview.loadData(NEW_CAT_RECORDS);
  await preview.setTime('2027-01-15T04:10:00Z');
  await pressButton(page, 'Log play');
  await pressButton(page, 'Save');
  await inspectState('sticker-celebration');
  await pressButton(page, 'Log play');
  await pressButton(page, 'Save');
  await inspectState('saved-toast');
}

export async function visitSchedule({ page, preview, inspectState }) {
  await preview.loadData({
    ...NEW_CAT_RECORDS,
    settings: { quietEnabled: true, quietStart: '21:00' },
  });
  await pressButton(page, 'Choose playtimes');
  await pressControl(page, 'switch', 'Pre-bed reminder');
  await pressControl(page, 'switch', 'Morning reminder');
  for (const weekday of await page.getByRole('checkbox', { name: 'Morning' }).all()) {
    await weekday.click();
  }
  await pressButton(page, 'Save');
  await inspectState('no-weekday-and-quiet-hours');
  await pressButton(page, 'Add a custom time');
  await pressControl(page, 'switch', /^Early nudge/);
  await scrollToEnd(page);
  await inspectState('custom-slot');
  await pressButton(page, /^Custom 1 time/);
  await inspectState('time-sheet');
}
