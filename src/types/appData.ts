import type { Cat } from './cat';
import type { PlayTimer } from './playTimer';
import type { CatReminderPrefs, ReminderSlot, ScheduledNotification, Snooze } from './reminder';
import type { SessionsByMonth } from './session';
import type { Settings } from './settings';
import type { StickerAward } from './sticker';

/** Everything that is persisted in key-value storage. */
export interface AppData {
  cats: Cat[];
  slots: ReminderSlot[];
  prefs: CatReminderPrefs[];
  snoozes: Snooze[];
  plan: ScheduledNotification[];
  awards: StickerAward[];
  settings: Settings;
  timer: PlayTimer | null;
  sessionsByMonth: SessionsByMonth;
}
