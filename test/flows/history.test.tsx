import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCat, buildSession, toInstant } from '../support/builders';
import { launchApp, runAndSettle } from '../support/launchApp';
import { listFileNames } from '../support/storedRecords';
import { openTab, pressButton, pressControl } from '../support/userActions';

const TWO_CATS = [buildCat('Miso'), buildCat('Otto')];

async function launchTab(tabName, options) {
  const services = await launchApp(options);
  await openTab(tabName);
  return services;
}

async function launchSessionDetail(sessionFields, options) {
  const sessions = [buildSession('2027-02-28T18:30', sessionFields)];
  const services = await launchTab('Diary', { sessions, ...options });
  await pressButton(/^Miso, 10 min/);
  return services;
}

describe('the diary', () => {
  const records = {
    cats: TWO_CATS,
    sessions: [
      buildSession('2027-02-10T09:00', { durationMin: 5, note: 'Oldest note' }),
      buildSession('2027-02-28T09:00', { durationMin: 10, note: 'Middle note' }),
      buildSession('2027-02-28T18:00', { durationMin: 15, note: 'Newest note', catId: 'otto' }),
    ],
  };
  const listTexts = pattern => screen.getAllByText(pattern).map(text => text.props.children);

  it('lists sessions newest first, under their day and its total', async () => {
    await launchTab('Diary', records);

    expect(listTexts(/^Yesterday$|February$|^\d+ min$| note$/)).toEqual([
      'Yesterday',
      '25 min',
      'Newest note',
      'Middle note',
      'Wednesday, 10 February',
      '5 min',
      'Oldest note',
    ]);
  });

  it('filters by cat', async () => {
    await launchTab('Diary', records);

    await pressControl('radio', 'Otto');

    expect(listTexts(/ note$/)).toEqual(['Newest note']);
  });

  it('jumps to a day from the calendar', async () => {
    await launchTab('Diary', records);

    await pressButton('Calendar');
    await pressButton('Previous month');
    await pressButton('Wednesday, 10 February, 5 min');

    expect(listTexts(/ note$/)).toEqual(['Oldest note']);
  });

  it('lists a session that is logged from its empty state', async () => {
    await launchTab('Diary');

    await pressButton('Log play');
    await pressButton('Save');

    expect(screen.getByText('Miso · 10 min')).toBeOnTheScreen();
  });

  it('opens the memory of a year ago', async () => {
    await launchTab('Diary', { sessions: [buildSession('2026-03-01T09:00', { note: 'Tiny' })] });

    await pressButton(/A year ago today/);

    expect(screen.getByRole('heading', { name: 'Session' })).toBeOnTheScreen();
    expect(screen.getByText('Sunday, 1 March 2026')).toBeOnTheScreen();
  });
});

describe('a session’s detail', () => {
  it('shows every field, with the time in the device’s format', async () => {
    await launchSessionDetail({ toy: 'laser', mood: 'zoomies', note: 'Fast' }, { is24Hour: false });

    for (const text of [
      'Miso',
      'Sunday, 28 February',
      '6:30 PM',
      '10 min',
      'Laser',
      'Full zoomies',
      'Fast',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('leads to an edit that the diary then shows', async () => {
    await launchSessionDetail();

    await pressButton('Edit');
    await pressControl('radio', '20 minutes');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Miso · 20 min')).toBeOnTheScreen();
  });

  it('deletes the file of a removed photo', async () => {
    const services = await launchSessionDetail({ photoUri: 'play.jpg' });

    await pressButton('Edit');
    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(listFileNames(services)).toEqual([]);
  });

  it('opens the photo full screen', async () => {
    await launchSessionDetail({ photoUri: 'play.jpg' });

    await pressButton('View photo full screen');

    expect(screen.getByLabelText('Close photo')).toBeOnTheScreen();
  });

  it('shows a placeholder when the photo file cannot be loaded', async () => {
    await launchSessionDetail({ photoUri: 'play.jpg' });
    const image = screen.getByLabelText('View photo full screen').findByType(Image);

    await runAndSettle(() => fireEvent(image, 'error', { error: 'File not found' }));

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });
});

describe('stats', () => {
  const records = {
    cats: TWO_CATS,
    sessions: [
      buildSession('2027-02-22T09:00', { durationMin: 15, toy: 'ball' }),
      buildSession('2027-03-01T09:00', { durationMin: 30, toy: 'laser' }),
      buildSession('2027-03-01T10:00', { durationMin: 10, catId: 'otto' }),
    ],
  };

  it('show the top toy and the change against last week', async () => {
    await launchTab('Stats', records);

    expect(screen.getByText('Laser')).toBeOnTheScreen();
    expect(screen.getByText('25 min up on last week')).toBeOnTheScreen();
  });

  it('show the values of a pressed day', async () => {
    await launchTab('Stats', records);

    await pressControl('radio', /^Monday, 1 March:/);

    expect(screen.getByText('Miso 30 min, Otto 10 min')).toBeOnTheScreen();
  });

  it('step to an earlier week, while the attention card keeps to the last 7 days', async () => {
    await launchTab('Stats', records);

    await pressButton('Previous week');

    expect(screen.getByLabelText('Miso: 15 min')).toBeOnTheScreen();
    expect(screen.getByText('10 min in the last 7 days')).toBeOnTheScreen();
  });

  it('open the log form for the cat that needs attention', async () => {
    await launchTab('Stats', records);

    await pressButton('Play with Otto');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Otto');
  });
});

describe('stickers', () => {
  const records = {
    cats: TWO_CATS,
    sessions: [buildSession('2027-02-20T09:00'), buildSession('2027-02-21T09:00')],
    awards: [
      {
        id: 'award',
        catId: 'miso',
        stickerKey: 'firstPounce',
        awardedAt: toInstant('2027-02-20T21:00'),
      },
    ],
  };

  it('show the date when earned and the progress when locked', async () => {
    await launchTab('Stickers', records);

    expect(screen.getByText('Earned 20 Feb')).toBeOnTheScreen();
    expect(screen.getByLabelText('Locked, 2 of 10')).toBeOnTheScreen();
  });

  it('belong to one cat', async () => {
    await launchTab('Stickers', records);

    await pressControl('radio', 'Otto');

    expect(screen.getByText('0 of 5 earned')).toBeOnTheScreen();
  });
});

describe('a cat’s profile', () => {
  it('summarizes the cat’s whole history', async () => {
    const sessions = [10, 11, 12, 13, 28].flatMap(day => [
      buildSession(`2027-02-${day}T09:00`, { toy: 'wand' }),
      buildSession(`2027-02-${day}T18:00`, { toy: 'ball', mood: 'zoomies' }),
    ]);
    await launchTab('Cats', { sessions });

    await pressButton(/^Miso/);

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 4 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime play: 100 min')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Play heatmap.*Goal met: 5 days/)).toBeOnTheScreen();
    expect(screen.getByText('Ball gets the most zoomies')).toBeOnTheScreen();
  });

  it('opens a session from the photo grid', async () => {
    const sessions = [buildSession('2027-02-28T18:30', { photoUri: 'play.jpg', note: 'Mid-air' })];
    await launchTab('Cats', { sessions });
    await pressButton(/^Miso/);

    await pressButton('Photo from Sunday, 28 February, 18:30');

    expect(screen.getByText('Mid-air')).toBeOnTheScreen();
  });
});
