import { MINUTE_MS } from '../constants/durations';
import type { PlayTimer } from '../types/playTimer';
import type { SessionPrefill, Toy } from '../types/session';
import type { Timestamp } from '../types/time';
import { toIsoDateTime } from '../utils/timeZones';

export function createTimer(catIds: string[], toy: Toy, now: Timestamp): PlayTimer {
  const startedAt = toIsoDateTime(now);
  return { catIds, toy, startedAt, resumedAt: startedAt, accumulatedMs: 0 };
}

/** The running interval counts as zero if the clock was set back to before `resumedAt`. */
export function getElapsedMs({ accumulatedMs, resumedAt }: PlayTimer, now: Timestamp): number {
  return accumulatedMs + (resumedAt === null ? 0 : Math.max(0, now - Date.parse(resumedAt)));
}

export function pauseTimer(timer: PlayTimer, now: Timestamp): PlayTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), resumedAt: null };
}

export function resumeTimer(timer: PlayTimer, now: Timestamp): PlayTimer {
  return { ...timer, resumedAt: timer.resumedAt ?? toIsoDateTime(now) };
}

/** The duration is rounded to the nearest minute and is at least 1. */
export function buildTimerPrefill(timer: PlayTimer, now: Timestamp): SessionPrefill {
  const durationMin = Math.max(1, Math.round(getElapsedMs(timer, now) / MINUTE_MS));
  return {
    catIds: timer.catIds,
    startAt: timer.startedAt,
    timerResult: { durationMin, toy: timer.toy },
  };
}
