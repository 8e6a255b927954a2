import { buildCat, buildSession, TWO_CATS } from '../../../test/support/builders';
import { buildTestJournal } from '../../../test/support/buildTestJournal';
import { COAT_PALETTES } from '../artwork/coats';
import { buildJournalHtml } from './journalHtml';

const DEFAULT_OPTIONS = { thumbnails: new Map(), is24Hour: true, accent: 'green' };
const THUMBNAILS = new Map([['a.jpg', 'QUJD']]);

const buildHtml = (records, options = {}) =>
  buildJournalHtml(buildTestJournal(records), { ...DEFAULT_OPTIONS, ...options });

const stripTags = html => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

describe('buildJournalHtml', () => {
  it('lists each day with its total, and each entry with its cat and fields', () => {
    const html = buildHtml({
      cats: TWO_CATS,
      sessions: [
        buildSession('2027-03-01T09:00', { note: 'Backflip' }),
        buildSession('2027-03-01T18:05', {
          catId: 'otto',
          durationMin: 5,
          toy: 'ball',
          mood: 'meh',
        }),
      ],
    });

    expect(stripTags(html)).toContain(
      'Monday, 1 March 2027 15 min ' +
        'Miso · 10 min 09:00 · Wand · Happy Backflip ' +
        'Otto · 5 min 18:05 · Ball · Meh',
    );
  });

  it('draws a cat that has no photo in the colors of its coat', () => {
    const html = buildHtml({
      cats: [buildCat('Miso', { coat: 'ginger' })],
      sessions: [buildSession('2027-03-01T09:00')],
    });

    expect(html).toContain(`fill="${COAT_PALETTES.ginger.fur}"`);
  });

  it('follows a 12-hour clock', () => {
    const html = buildHtml({ sessions: [buildSession('2027-03-01T18:05')] }, { is24Hour: false });

    expect(html).toContain('6:05 PM');
  });

  it('escapes a note', () => {
    const html = buildHtml({ sessions: [buildSession('2027-03-01T09:00', { note: '<b>&' })] });

    expect(html).toContain('&lt;b&gt;&amp;');
  });

  it('escapes every occurrence of a name', () => {
    const html = buildHtml({
      cats: [buildCat('Miso', { name: '<Miso>' })],
      sessions: [buildSession('2027-03-01T09:00')],
    });

    expect(html).toContain('&lt;Miso&gt;');
    expect(html).not.toContain('<Miso>');
  });

  it('embeds the photo of a cat on the cover', () => {
    const records = {
      cats: [buildCat('Miso', { photoUri: 'a.jpg' })],
      sessions: [buildSession('2027-03-01T09:00')],
    };

    const html = buildHtml(records, { thumbnails: THUMBNAILS });

    expect(html).toMatch(/<header.*src="data:image\/jpeg;base64,QUJD".*<\/header>/s);
  });

  it('renders no image for a photo that has no thumbnail', () => {
    const html = buildHtml({ sessions: [buildSession('2027-03-01T09:00', { photoUri: 'a.jpg' })] });

    expect(html).not.toContain('<img');
  });
});
