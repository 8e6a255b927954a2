import { expect } from '@playwright/test';
import type { AppRecords } from '../dev/fixtures/buildAppData';
import type { PreviewDriver } from './support/createPreviewDriver';
import { test } from './support/test';

// Monday 1 March 2027 in New York, at 12:00 and at 18:00.
const START_TIME = '2027-03-01T17:00:00.000Z';
const FIRST_FIRE_TIME = '2027-03-01T23:00:00.000Z';

const RECORDS: AppRecords = {
  cats: [
    {
      id: 'pepper',
      name: 'Pepper',
      coat: 'tabby',
      energy: 'Curious',
      photoUri: null,
      createdAt: START_TIME,
      archived: false,
    },
  ],
  slots: [
    {
      id: 'evening',
      catId: 'pepper',
      kind: 'afterWork',
      time: '18:00',
      weekdays: [1],
      enabled: true,
    },
  ],
  prefs: [{ catId: 'pepper', sound: 'purr', earlyNudge: false, earlyLeadMin: 10 }],
};

async function listFireTimes(preview: PreviewDriver) {
  return (await preview.listPending()).map(({ fireAt }) => fireAt);
}

async function deliverFirstReminder(preview: PreviewDriver) {
  await preview.setTime(FIRST_FIRE_TIME);
  const [reminder] = await preview.listDelivered();
  return reminder;
}

test.beforeEach(async ({ preview }) => {
  await preview.setTime(START_TIME);
  await preview.loadData(RECORDS);
});

test('loadData starts the app on the records with permission granted', async ({ preview }) => {
  expect(await listFireTimes(preview)).toEqual([FIRST_FIRE_TIME, '2027-03-08T23:00:00.000Z']);
});

test('loadData discards earlier data and notifications', async ({ preview }) => {
  await deliverFirstReminder(preview);

  await preview.loadData({});

  expect(await preview.listPending()).toEqual([]);
  expect(await preview.listDelivered()).toEqual([]);
});

test('setTime delivers the due notifications', async ({ preview }) => {
  expect(await deliverFirstReminder(preview)).toEqual({
    id: expect.any(String),
    type: 'main',
    fireAt: FIRST_FIRE_TIME,
    title: expect.stringContaining('Pepper'),
    body: expect.any(String),
    sound: 'purr',
  });
});

test('setTime rejects text that is not a time', async ({ preview }) => {
  await expect(preview.setTime('noon')).rejects.toThrow('received noon');
});

test('the clock keeps running after setTime', async ({ preview }) => {
  await preview.setTime('2027-03-01T22:59:58.000Z');

  await expect.poll(preview.listDelivered).toHaveLength(1);
});

test('setTimeZone resumes the app in the new zone', async ({ preview }) => {
  await preview.setTimeZone('Europe/London');

  expect(await listFireTimes(preview)).toContain('2027-03-01T18:00:00.000Z');
});

test('setTimeZone rejects an unknown zone', async ({ preview }) => {
  await expect(preview.setTimeZone('Europe/Nowhere')).rejects.toThrow('Europe/Nowhere');
});

test('setPermission resumes the app with the new permission', async ({ preview }) => {
  await preview.setPermission('denied');

  expect(await preview.listPending()).toEqual([]);
});

test('setSwitches resumes the app with the new clock format', async ({ preview }) => {
  await preview.setSwitches({ is24Hour: true });

  const [reminder] = await preview.listPending();
  expect(reminder.body).toContain('18:00');
});

test('pressAction passes the press to the app', async ({ preview }) => {
  const reminder = await deliverFirstReminder(preview);

  await preview.pressAction(reminder.id, 'snooze');

  const [nextNotification] = await preview.listPending();
  expect(nextNotification.type).toBe('snooze');
});

for (const method of ['restartApp', 'reloadPage'] as const) {
  test(`${method} keeps the data, the clock and the notifications`, async ({ preview }) => {
    const reminder = await deliverFirstReminder(preview);
    await preview.pressAction(reminder.id, 'snooze');
    const expectedPending = await preview.listPending();

    await preview[method]();

    expect(await preview.listPending()).toEqual(expectedPending);
    expect(await preview.listDelivered()).toEqual([reminder]);
  });
}

test('reloadPage keeps the photos', async ({ page, preview }) => {
  await preview.loadFixture('demo');

  await preview.reloadPage();
  await page.getByRole('tab', { name: 'Diary' }).click();

  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 1200);
});

test('failNextWrite makes the next write of the app fail', async ({ preview }) => {
  const reminder = await deliverFirstReminder(preview);
  const expectedPending = await preview.listPending();

  await preview.failNextWrite();
  await preview.pressAction(reminder.id, 'snooze');

  expect(await preview.listPending()).toEqual(expectedPending);
});

test('isReadFailing makes the next launch fail', async ({ page, preview }) => {
  await preview.setSwitches({ isReadFailing: true });

  await preview.restartApp();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('corruptMonth restarts the app with an unreadable month', async ({ page, preview }) => {
  await preview.loadFixture('demo');

  await preview.corruptMonth('2027-01');

  await expect(page.getByText('Couldn’t read January 2027')).toBeVisible();
});

test('corruptMonth rejects a month that has no sessions', async ({ preview }) => {
  await expect(preview.corruptMonth('2027-02')).rejects.toThrow(
    'No sessions are stored for 2027-02',
  );
});

for (const fixtureName of ['demo', 'large']) {
  test(`?fixture=${fixtureName} replaces the stored data`, async ({ preview }) => {
    await preview.openPage(`/?fixture=${fixtureName}`);

    const titles = (await preview.listPending()).map(({ title }) => title);
    expect(titles).toContainEqual(expect.stringContaining('Miso'));
  });
}

test('?fixture=empty erases the stored data', async ({ preview }) => {
  await preview.openPage('/?fixture=empty');

  expect(await preview.listPending()).toEqual([]);
});

test('a reload does not apply ?fixture again', async ({ preview }) => {
  await preview.openPage('/?fixture=empty');
  await preview.loadData(RECORDS);

  await preview.reloadPage();

  expect(await listFireTimes(preview)).toContain(FIRST_FIRE_TIME);
});

test('a banner offers every action of its reminder', async ({ page, preview }) => {
  await deliverFirstReminder(preview);

  const buttons = page.getByRole('region', { name: 'Notification' }).getByRole('button');
  await expect(buttons).toContainText(['Log it', 'Snooze', 'Played 10 min']);
});

test('a narrow window hides the control panel', async ({ page }) => {
  await expect(page.getByLabel('Preview controls')).toBeHidden();
});

test('the control panel of a wide window fires the next reminder', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.getByLabel('Preview controls').getByText('Fire next reminder').click();

  await expect(page.getByRole('region', { name: 'Notification' })).toContainText('Pepper');
});
