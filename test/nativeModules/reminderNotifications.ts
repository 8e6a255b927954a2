import type {
  NotificationContent,
  ReminderNotification,
} from '../../src/types/services/notifications';

export const SAMPLE_CONTENT: NotificationContent = {
  id: 'sample',
  title: 'Test reminder',
  body: 'Reminders sound like this.',
  sound: 'chirp',
};

export function buildReminder(overrides: Partial<ReminderNotification> = {}): ReminderNotification {
  return {
    id: 'evening',
    title: 'Time to play with Miso',
    body: 'After work',
    sound: 'chirp',
    type: 'main',
    fireAt: '2027-03-01T23:00:00.000Z',
    playtimeAt: '2027-03-01T23:00:00.000Z',
    targets: [{ catId: 'miso', slotId: 'afterWork' }],
    quickLogTitle: 'Played 10 min',
    quickLogMin: 10,
    ...overrides,
  };
}
