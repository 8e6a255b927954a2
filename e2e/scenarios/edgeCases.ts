import {
  chooseDateOrTime,
  enterText,
  openTab,
  pressButton,
  scrollToEnd,
} from '../support/userActions';
import { EIGHT_CAT_RECORDS, LONGEST_NAME, LONGEST_NOTE, ONE_CAT_RECORDS } from './records';

export async function visitOneCat({ page, preview, inspectState }) {
  await preview.loadData(ONE_CAT_RECORDS);
  await inspectState('unanswered-playtime');
  await openTab(page, 'Diary');
  await inspectState('missing-photo');
  await openTab(page, 'Stats');
  await inspectState('stats');
}

export async function visitEightCats({ page, preview, inspectState }) {
  await preview.loadData(EIGHT_CAT_RECORDS);
  await inspectState('today');
  await scrollToEnd(page);
  await inspectState('today-end');
  for (const tab of ['Stats', 'Cats', 'Diary']) {
    await openTab(page, tab);
    await inspectState(tab.toLowerCase());
  }
}

export async function visitLongText({ page, preview, inspectState }) {
  await preview.loadData(EIGHT_CAT_RECORDS);
  await pressButton(page, 'Log play');
  await inspectState('form');
  await enterText(page, 'Note', LONGEST_NOTE);
  await inspectState('form-note');
  await preview.restartApp();
  await pressButton(page, 'Start timer');
  await inspectState('timer');
  await pressButton(page, 'Minimise');
  await pressButton(page, new RegExp(`^${LONGEST_NAME}, `));
  await inspectState('profile');
  await pressButton(page, /^Playtime schedule/);
  await inspectState('schedule');
  await pressButton(page, 'Copy another cat’s schedule');
  await inspectState('copy-schedule');
  await preview.restartApp();
  await openTab(page, 'Diary');
  await pressButton(page, new RegExp(`^${LONGEST_NAME}, 180 min, Today`));
  await scrollToEnd(page);
  await inspectState('session');
}

export async function visitReminderProblems({ page, preview, inspectState }) {
  await preview.loadData(ONE_CAT_RECORDS);
  await pressButton(page, 'Settings');
  await chooseDateOrTime(page, 'Pause until', '2027-02-03');
  await pressButton(page, /^Check reminders/);
  await inspectState('check-passed');
  await preview.setSwitches({ isDeliveryRestricted: true, isSchedulingFailing: true });
  await inspectState('check-android');
  await preview.setPermission('denied');
  await inspectState('check-denied');
  await preview.restartApp();
  await inspectState('today-denied-and-paused');
  await preview.setPermission('granted');
  await inspectState('today-scheduling-failed');
}

export async function visitStorageProblems({ page, preview, inspectState }) {
  await preview.loadData(ONE_CAT_RECORDS);
  await preview.corruptMonth();
  await inspectState('unreadable-month');
  await preview.setSwitches({ isReadFailing: true });
  await preview.restartApp();
  await inspectState('failed-read');
  await pressButton(page, 'Try again');
  await inspectState('failed-retry');
  await preview.setSwitches({ isReadFailing: false, isStorageSlow: true });
  const restart = preview.restartApp();
  await page.getByLabel('Opening your diary').waitFor();
  await inspectState('loading');
  await restart;
}

export async function visitOverlongTimer({ page, preview, inspectState }) {
  await preview.setTime('2027-01-14T20:05:00Z');
  await preview.loadData(ONE_CAT_RECORDS);
  await inspectState('playtime-due');
  await pressButton(page, 'Start timer');
  await page.getByRole('timer').waitFor();
  await preview.setTime('2027-01-15T00:15:00Z');
  await inspectState('timer');
  await pressButton(page, 'Finish');
  await page.getByText('How long did you really play?').waitFor();
  await inspectState('form');
}
