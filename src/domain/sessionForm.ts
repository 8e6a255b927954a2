import { z } from 'zod';
import { MINUTE_MS } from '../constants/durations';
import { MAX_DURATION_MIN, MAX_FUTURE_START_MIN } from '../constants/limits';
import { MOODS, TOYS, type Session, type SessionsByMonth } from '../types/session';
import type { LocalDateTime, Timestamp } from '../types/time';
import { toIsoDateTime, toLocalDateTime, toTimestamp } from '../utils/timeZones';
import { durationInputSchema, noteInputSchema } from './inputSchemas';
import { findLatestSession } from './sessionQueries';

export type SessionStart = Pick<Session, 'startAt' | 'localStartAt'>;
type UsualPlay = Pick<Session, 'durationMin' | 'toy'>;

const FIRST_PLAY: UsualPlay = { durationMin: 10, toy: 'wand' };

export function createSessionFormSchema(now: Timestamp) {
  const latestStart = now + MAX_FUTURE_START_MIN * MINUTE_MS;
  return z.object({
    catIds: z.array(z.string()).min(1, 'Choose who played.'),
    startAt: z
      .string()
      .refine(
        startAt => Date.parse(startAt) <= latestStart,
        'That time is in the future. Choose an earlier one.',
      ),
    localStartAt: z.string(),
    durationMin: durationInputSchema,
    toy: z.enum(TOYS),
    mood: z.enum(MOODS),
    note: noteInputSchema,
  });
}

type SessionFormSchema = ReturnType<typeof createSessionFormSchema>;

/** The fields of the session form as typed. */
export type SessionFormValues = z.input<SessionFormSchema>;

/** The fields of the session form after validation. */
export type SessionInput = z.output<SessionFormSchema>;

/** Returns the duration and toy of the latest session of `catId`. */
export function getUsualPlay(
  sessionsByMonth: SessionsByMonth,
  catId: string | undefined,
): UsualPlay {
  const latestSession = catId === undefined ? undefined : findLatestSession(sessionsByMonth, catId);
  const { durationMin, toy } = latestSession ?? FIRST_PLAY;
  return { durationMin, toy };
}

/** A timer that ran past the longest session leaves the duration empty, so the owner must enter it. */
export function buildDefaultValues(
  sessionsByMonth: SessionsByMonth,
  catId: string | undefined,
  timerResult?: UsualPlay,
): Pick<SessionFormValues, 'durationMin' | 'toy' | 'mood' | 'note'> {
  const { durationMin, toy } = timerResult ?? getUsualPlay(sessionsByMonth, catId);
  return {
    durationMin: durationMin > MAX_DURATION_MIN ? '' : String(durationMin),
    toy,
    mood: 'happy',
    note: '',
  };
}

export function createSessionStart(timestamp: Timestamp, timeZone: string): SessionStart {
  return { startAt: toIsoDateTime(timestamp), localStartAt: toLocalDateTime(timestamp, timeZone) };
}

/** Moves `start` to `localStartAt`. A start logged outside `timeZone` keeps its own UTC offset. */
export function moveSessionStart(
  start: SessionStart,
  localStartAt: LocalDateTime,
  timeZone: string,
): SessionStart {
  const isInTimeZone = toLocalDateTime(start.startAt, timeZone) === start.localStartAt;
  if (isInTimeZone) {
    return createSessionStart(toTimestamp(localStartAt, timeZone), timeZone);
  }
  const shiftMs = toTimestamp(localStartAt, 'UTC') - toTimestamp(start.localStartAt, 'UTC');
  return { startAt: toIsoDateTime(Date.parse(start.startAt) + shiftMs), localStartAt };
}
