import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildSession, TWO_CATS } from '../support/builders';
import { runAndSettle } from '../support/launchApp';
import { listFileNames } from '../support/storedRecords';
import { launchTab, pressButton, pressControl } from '../support/userActions';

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
