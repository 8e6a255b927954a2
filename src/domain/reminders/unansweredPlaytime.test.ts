import {
  buildCat,
  buildData,
  buildDeviceTime,
  buildSession,
  buildSlot,
  toInstant,
} from '../../../test/support/builders';
import { findUnansweredPlaytime } from './unansweredPlaytime';

const PLAYTIME = {
  catId: 'miso',
  slotId: 'miso-afterWork',
  playtimeAt: toInstant('2027-03-01T18:00'),
};
const MORNING_SLOT = buildSlot('07:30', { kind: 'morning' });

/** `slots` defaults to a daily 18:00 slot. */
function findPlaytime({ time = '2027-03-01T19:00', catId = null, ...records }) {
  const data = buildData({ slots: [buildSlot('18:00')], ...records });
  return findUnansweredPlaytime(data, buildDeviceTime(time), catId);
}

describe('findUnansweredPlaytime', () => {
  it('returns the most recent playtime that has passed', () => {
    const slots = [MORNING_SLOT, buildSlot('18:00'), buildSlot('21:30', { kind: 'preBed' })];

    expect(findPlaytime({ slots })).toEqual(PLAYTIME);
  });

  it('returns an earlier playtime once the latest is logged from its reminder', () => {
    const playtime = findPlaytime({
      slots: [MORNING_SLOT, buildSlot('18:00')],
      sessions: [buildSession('2027-03-01T18:00', { fromReminderSlotId: PLAYTIME.slotId })],
    });

    expect(playtime.slotId).toBe(MORNING_SLOT.id);
  });

  it.each([
    ['was yesterday', { time: '2027-03-02T00:00' }],
    ['belongs to a cat that is not selected', { catId: 'otto' }],
    ['was skipped after recent play', { sessions: [buildSession('2027-03-01T17:30')] }],
    ['was followed by a session', { sessions: [buildSession('2027-03-01T18:40')] }],
    ['is snoozed', { snoozes: [{ ...PLAYTIME, fireAt: toInstant('2027-03-01T19:10') }] }],
    ['was in quiet hours', { settings: { quietEnabled: true, quietStart: '17:00' } }],
    ['was during a pause', { settings: { pausedUntil: '2027-03-02' } }],
    [
      'was before the cat was added',
      { cats: [buildCat('Miso', { createdAt: toInstant('2027-03-01T18:30') })] },
    ],
  ])('returns null when the playtime %s', (_, options) => {
    expect(findPlaytime(options)).toBeNull();
  });
});
