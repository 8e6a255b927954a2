import { expect } from '@playwright/test';
import { test } from './support/test';
import {
  chooseOption,
  enterText,
  getControl,
  pressButton,
  pressControl,
} from './support/userActions';

test('a new owner adds a cat, snoozes a reminder, logs from it and keeps the streak', async ({
  page,
  preview,
}) => {
  await preview.setTime('2027-03-01T17:00:00Z');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Allow notifications');
  await enterText(page, 'Name', 'Miso');
  await chooseOption(page, 'Coat', 'Tortie');
  await pressButton(page, 'Save');
  await pressControl(page, 'switch', 'After work reminder');
  await pressButton(page, 'Save');
  await page.getByText('Next playtime in').waitFor();

  await preview.fireNextReminder();
  await pressButton(page, 'Snooze');
  await preview.fireNextReminder();
  await pressButton(page, 'Log it');
  await expect(getControl(page, 'button', 'Start time, 6:15 PM')).toBeVisible();
  await pressButton(page, 'Save');
  await page.getByText('First Pounce').waitFor();
  await preview.reloadPage();

  await expect(
    getControl(page, 'button', /^Miso, 10 of 20 minutes today, 1 session, streak 1 day$/),
  ).toBeVisible();
});
