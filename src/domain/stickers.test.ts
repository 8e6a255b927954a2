import { range } from 'es-toolkit';
import { buildSession } from '../../test/support/builders';
import { groupSessionsByMonth } from './sessionsByMonth';
import { listEarnedStickers } from './stickers';

const isEarned = (stickerKey, sessions) =>
  listEarnedStickers(groupSessionsByMonth(sessions), 'miso').includes(stickerKey);

const buildToySessions = toys => toys.map(toy => buildSession('2027-03-01T09:00', { toy }));
const buildDailySessions = days => days.map(day => buildSession(`2027-03-${day}T09:00`));

describe('First Pounce', () => {
  it('needs a session of that cat', () => {
    expect(isEarned('firstPounce', [buildSession('2027-03-01T09:00', { catId: 'otto' })])).toBe(
      false,
    );
    expect(isEarned('firstPounce', [buildSession('2027-03-01T09:00')])).toBe(true);
  });
});

describe('Night Owl', () => {
  it.each(['22:00', '00:00', '04:59'])('is earned by a start at %s', time => {
    expect(isEarned('nightOwl', [buildSession(`2027-03-01T${time}`)])).toBe(true);
  });

  it.each(['21:59', '05:00'])('is not earned by a start at %s', time => {
    expect(isEarned('nightOwl', [buildSession(`2027-03-01T${time}`)])).toBe(false);
  });
});

describe('Wand Wizard', () => {
  it('needs ten wand sessions', () => {
    const nineWands = Array(9).fill('wand');

    expect(isEarned('wandWizard', buildToySessions([...nineWands, 'ball']))).toBe(false);
    expect(isEarned('wandWizard', buildToySessions([...nineWands, 'wand']))).toBe(true);
  });
});

describe('Week Warrior', () => {
  it('needs seven consecutive days', () => {
    expect(isEarned('weekWarrior', buildDailySessions([...range(10, 16), 17]))).toBe(false);
    expect(isEarned('weekWarrior', buildDailySessions([...range(10, 16), 16]))).toBe(true);
  });

  it('is earned by a longer run too', () => {
    expect(isEarned('weekWarrior', buildDailySessions(range(10, 20)))).toBe(true);
  });
});

describe('All Four', () => {
  it('needs every toy', () => {
    expect(isEarned('allFour', buildToySessions(['wand', 'laser', 'feather', 'wand']))).toBe(false);
    expect(isEarned('allFour', buildToySessions(['wand', 'laser', 'feather', 'ball']))).toBe(true);
  });
});
