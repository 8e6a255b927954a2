import { z } from 'zod';
import { COATS, ENERGY_LEVELS, type Cat } from '../types/cat';
import type { PlayTimer } from '../types/playTimer';
import {
  EARLY_LEAD_MINUTES,
  SLOT_KINDS,
  SOUNDS,
  type CatReminderPrefs,
  type ReminderSlot,
  type ScheduledNotification,
  type Snooze,
} from '../types/reminder';
import { TOYS } from '../types/session';
import { ACCENTS, APPEARANCES, SNOOZE_MINUTES, type Settings } from '../types/settings';
import { STICKER_KEYS, type StickerAward } from '../types/sticker';

export const idSchema = z.string().min(1);
const instantSchema = z.iso.datetime();
const timeOfDaySchema = z.iso.time({ precision: -1 });

export const catSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  coat: z.enum(COATS),
  energy: z.enum(ENERGY_LEVELS),
  photoUri: z.string().nullable(),
  createdAt: instantSchema,
  archived: z.boolean(),
  dailyGoalMin: z.int().positive(),
  colorIndex: z.int().nonnegative(),
}) satisfies z.ZodType<Cat>;

export const slotSchema = z.object({
  id: idSchema,
  catId: idSchema,
  kind: z.enum(SLOT_KINDS),
  time: timeOfDaySchema,
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])),
  enabled: z.boolean(),
}) satisfies z.ZodType<ReminderSlot>;

export const prefsSchema = z.object({
  catId: idSchema,
  sound: z.enum(SOUNDS),
  earlyNudge: z.boolean(),
  earlyLeadMin: z.literal(EARLY_LEAD_MINUTES),
}) satisfies z.ZodType<CatReminderPrefs>;

export const snoozeSchema = z.object({
  catId: idSchema,
  slotId: idSchema,
  playtimeAt: instantSchema,
  fireAt: instantSchema,
}) satisfies z.ZodType<Snooze>;

export const scheduledNotificationSchema = z.object({
  id: z.string(),
  slotId: z.string(),
  fireAt: z.string(),
  type: z.enum(['main', 'early', 'snooze']),
}) satisfies z.ZodType<ScheduledNotification>;

export const awardSchema = z.object({
  id: idSchema,
  catId: idSchema,
  stickerKey: z.enum(STICKER_KEYS),
  awardedAt: instantSchema,
  seen: z.boolean(),
}) satisfies z.ZodType<StickerAward>;

export const timerSchema = z.object({
  catIds: z.array(idSchema),
  toy: z.enum(TOYS),
  startedAt: instantSchema,
  resumedAt: instantSchema.nullable(),
  accumulatedMs: z.number(),
}) satisfies z.ZodType<PlayTimer>;

export const settingsSchema = z.object({
  quietEnabled: z.boolean(),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  snoozeMin: z.literal(SNOOZE_MINUTES),
  notificationsGranted: z.boolean(),
  notificationsRequested: z.boolean(),
  skipAfterRecentPlay: z.boolean(),
  combineReminders: z.boolean(),
  pausedUntil: z.iso.date().nullable(),
  appearance: z.enum(APPEARANCES),
  accent: z.enum(ACCENTS),
  onboardingCompleted: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
}) satisfies z.ZodType<Settings>;

/** The settings that a backup holds. The omitted ones describe one phone. */
export const portableSettingsSchema = settingsSchema.omit({
  notificationsGranted: true,
  notificationsRequested: true,
  onboardingCompleted: true,
  lastBackupAt: true,
});

export type PortableSettings = z.infer<typeof portableSettingsSchema>;
