import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { extractText } from 'unpdf';
import { addDays } from '../src/utils/localDates';
import { buildSession, TWO_CATS } from '../test/support/builders';
import { test } from './support/test';
import {
  chooseDateOrTime,
  openExportScreen,
  pressButton,
  pressControl,
} from './support/userActions';

// Monday 8 March 2027 in New York, at 12:00.
const START_TIME = '2027-03-08T17:00:00.000Z';

/** Shares the PDF and returns a new page that shows its HTML. */
async function openSharedJournal(page: Page): Promise<Page> {
  await pressButton(page, 'Share PDF');
  const html = await page.getByTitle('Shared document').getAttribute('srcdoc');
  const journalPage = await page.context().newPage();
  await journalPage.setContent(html ?? '');
  return journalPage;
}

/** Prints to a PDF and returns the text of each of its pages, with whitespace collapsed. */
async function printPageTexts(journalPage: Page): Promise<string[]> {
  const pdf = await journalPage.pdf({ format: 'A4' });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map(text => text.replace(/\s+/g, ' '));
}

test.beforeEach(({ preview }) => preview.setTime(START_TIME));

test('the PDF of one cat prints exactly its sessions in the range', async ({ page, preview }) => {
  await preview.setSwitches({ is24Hour: false });
  await preview.loadData({
    cats: TWO_CATS,
    sessions: [
      buildSession('2027-02-28T23:59', { note: 'Too early' }),
      buildSession('2027-03-01T00:00', { note: '<b>&' }),
      buildSession('2027-03-03T12:00', { note: 'Other cat', catId: 'otto' }),
      buildSession('2027-03-07T23:59', { note: 'Café crème' }),
      buildSession('2027-03-08T00:00', { note: 'Too late' }),
    ],
  });
  await openExportScreen(page);
  await pressControl(page, 'radio', 'Miso');
  await chooseDateOrTime(page, 'From', '2027-03-01');
  await chooseDateOrTime(page, 'To', '2027-03-07');

  const pageTexts = await printPageTexts(await openSharedJournal(page));

  expect(pageTexts).toEqual([
    'POUNCEBOOK PLAY JOURNAL Miso 1 – 7 Mar 2027 2 sessions 20 minutes ' +
      'Monday, 1 March 2027 10 min Miso · 10 min 12:00 AM · Wand · Happy <b>& ' +
      'Sunday, 7 March 2027 10 min Miso · 10 min 11:59 PM · Wand · Happy Café crème',
  ]);
});

test('every page of a long PDF ends with a whole entry', async ({ page, preview }) => {
  const sessions = range(120).map(index => {
    const date = addDays('2027-01-01', Math.floor(index / 2));
    const note = `${'Pounced.\n'.repeat(index % 9)}The end.`;
    return buildSession(`${date}T1${index % 2}:00`, { note });
  });
  await preview.loadData({ cats: TWO_CATS, sessions });
  await openExportScreen(page);
  await pressControl(page, 'radio', 'All time');

  const pageTexts = await printPageTexts(await openSharedJournal(page));

  expect(pageTexts.length).toBeGreaterThan(10);
  expect(pageTexts.filter(text => !text.endsWith('The end.'))).toEqual([]);
});

test('a note of one long word prints whole', async ({ page, preview }) => {
  const note = 'z'.repeat(500);
  await preview.loadData({
    cats: TWO_CATS,
    sessions: [buildSession('2027-03-08T09:00', { note })],
  });
  await openExportScreen(page);

  const pageTexts = await printPageTexts(await openSharedJournal(page));

  expect(pageTexts.join('').replaceAll(' ', '')).toContain(note);
});

test('a note keeps its line breaks', async ({ page, preview }) => {
  const note = 'Pounced.\nSlept.';
  await preview.loadData({
    cats: TWO_CATS,
    sessions: [buildSession('2027-03-08T09:00', { note })],
  });
  await openExportScreen(page);

  const journalPage = await openSharedJournal(page);

  expect(await journalPage.getByText('Pounced.').innerText()).toBe(note);
});

test('photos are embedded as thumbnails of 256 pixels', async ({ page, preview }) => {
  await preview.loadFixture('demo');
  await openExportScreen(page);

  const journalPage = await openSharedJournal(page);

  const sizes = await journalPage
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map(image => Math.max(image.naturalWidth, image.naturalHeight)),
    );
  expect(new Set(sizes)).toEqual(new Set([256]));
});

test('the CSV downloads as UTF-8 with a byte order mark', async ({ page, preview }) => {
  await preview.loadData({
    cats: TWO_CATS,
    sessions: [buildSession('2027-03-08T09:00', { note: 'Café, crème' })],
  });
  await openExportScreen(page);
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Share CSV');
  await pressControl(page, 'link', 'Download');

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\ufeffDate,Time,Cat,Minutes,Toy,Mood,Note,Photo\r\n' +
      '2027-03-08,09:00,Miso,10,Wand,Happy,"Café, crème",No',
  );
});
