import fc from 'fast-check';
import { buildSession } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

export const CAT_IDS = ['miso', 'otto'];

/** Day 0 is Monday, 21 December 2026, so the generated days cross a month and a year. */
export const formatDayIndex = dayIndex =>
  new Date(Date.UTC(2026, 11, 21 + dayIndex)).toISOString().slice(0, 10);

export const dayIndexArbitrary = fc.integer({ min: 0, max: 20 });

const sessionArbitrary = fc
  .record({
    dayIndex: dayIndexArbitrary,
    time: fc.constantFrom('00:00', '12:30', '23:59'),
    catId: fc.constantFrom(...CAT_IDS),
    durationMin: fc.integer({ min: 1, max: 180 }),
  })
  .map(({ dayIndex, time, ...fields }) =>
    buildSession(`${formatDayIndex(dayIndex)}T${time}`, fields),
  );

/** Unsorted sessions of two cats over three weeks. */
export const sessionsArbitrary = fc.array(sessionArbitrary, { maxLength: 80, size: 'max' });
