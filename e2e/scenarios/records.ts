import { buildCat, buildSession, buildSlot } from '../../test/support/builders';

/** Thursday, 16:36 in New York. */
export const SCENARIO_TIME = '2027-01-14T21:36:00Z';

export const LONGEST_NAME = 'Lord Whiskerton von Meowington';
export const LONGEST_NOTE = 'Hid behind the curtain, wiggled, pounced and missed by a whisker. '
  .repeat(8)
  .slice(0, 500);

const COATS = ['calico', 'tuxedo', 'tortie', 'tabby', 'black', 'white', 'ginger', 'other'];
const NAMES = [
  LONGEST_NAME,
  'Wolfeschlegelsteinhausenberger',
  'Miso',
  'Juniper',
  'Ink',
  'Мышка',
  'Fig',
  'Bao',
];
const eightCats = NAMES.map((name, index) => buildCat(name, { coat: COATS[index] }));

export const EIGHT_CAT_RECORDS = {
  cats: eightCats,
  slots: eightCats.map(cat => buildSlot('18:00', { catId: cat.id })),
  sessions: eightCats.flatMap((cat, catIndex) =>
    [11, 12, 13, 14].slice(catIndex % 3).map(day =>
      buildSession(`2027-01-${day}T12:${50 - catIndex}`, {
        catId: cat.id,
        durationMin: catIndex === 0 ? 180 : 5 + ((day * catIndex) % 40),
        toy: 'feather',
        mood: 'zoomies',
        note: catIndex === 0 ? LONGEST_NOTE : '',
      }),
    ),
  ),
};

export const ONE_CAT_RECORDS = {
  cats: [buildCat()],
  slots: [buildSlot('15:00')],
  sessions: [
    buildSession('2027-01-11T09:00', { photoUri: 'missing.jpg' }),
    buildSession('2027-01-12T09:00', { durationMin: 25 }),
  ],
};

export const NEW_CAT_RECORDS = { cats: [buildCat()] };
