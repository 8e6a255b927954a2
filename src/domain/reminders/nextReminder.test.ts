import {
  buildData,
  buildDeviceTime,
  buildSlot,
  toInstant,
  TWO_CATS,
} from '../../../test/support/builders';
import { findNextReminder } from './nextReminder';

describe('findNextReminder', () => {
  it('returns null when quiet hours suppress every slot', () => {
    const data = buildData({ slots: [buildSlot('23:00')], settings: { quietEnabled: true } });

    expect(findNextReminder(data, buildDeviceTime(), null)).toBeNull();
  });

  it('finds a reminder that more than 64 others precede', () => {
    const hourlySlots = Array.from({ length: 14 }, (_, index) =>
      buildSlot(`${10 + index}:00`, { id: `hourly-${index}`, kind: 'custom' }),
    );
    const data = buildData({
      cats: TWO_CATS,
      slots: [...hourlySlots, buildSlot('18:00', { catId: 'otto', weekdays: [0] })],
    });

    expect(findNextReminder(data, buildDeviceTime('2027-03-01T12:00'), 'otto')).toEqual({
      fireAt: toInstant('2027-03-07T18:00'),
      kind: 'afterWork',
      catIds: ['otto'],
    });
  });
});
