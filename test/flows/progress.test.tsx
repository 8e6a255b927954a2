import { screen } from '@testing-library/react-native';
import { buildSession, toInstant, TWO_CATS } from '../support/builders';
import { launchTab, pressButton, pressControl } from '../support/userActions';

describe('stats', () => {
  const records = {
    cats: TWO_CATS,
    sessions: [
      buildSession('2027-02-22T09:00', { durationMin: 15, toy: 'ball' }),
      buildSession('2027-03-01T09:00', { durationMin: 30, toy: 'laser' }),
      buildSession('2027-03-01T10:00', { durationMin: 10, catId: 'otto' }),
    ],
  };

  it('show the top toy', async () => {
    await launchTab('Stats', records);

    expect(screen.getByText('Laser')).toBeOnTheScreen();
  });

  it('show the change against last week', async () => {
    await launchTab('Stats', records);

    expect(screen.getByText('25 min up on last week')).toBeOnTheScreen();
  });

  it('show the values of a pressed day', async () => {
    await launchTab('Stats', records);

    await pressControl('radio', /^Monday, 1 March:/);

    expect(screen.getByText('Miso 30 min, Otto 10 min')).toBeOnTheScreen();
  });

  it('show the totals of an earlier week', async () => {
    await launchTab('Stats', records);

    await pressButton('Previous week');

    expect(screen.getByLabelText('Miso: 15 min')).toBeOnTheScreen();
  });

  it('base the attention card on the last 7 days while an earlier week is shown', async () => {
    await launchTab('Stats', records);

    await pressButton('Previous week');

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

  it('show the date when earned', async () => {
    await launchTab('Stickers', records);

    expect(screen.getByText('Earned 20 Feb')).toBeOnTheScreen();
  });

  it('show the progress when locked', async () => {
    await launchTab('Stickers', records);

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
