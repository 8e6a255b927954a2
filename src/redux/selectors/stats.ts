import { createSelector } from '@reduxjs/toolkit';
import { findCatNeedingAttention } from '../../domain/attention';
import { summarizeLifetime, summarizeToday } from '../../domain/catSummary';
import { calculateBestStreak, listPlayDates } from '../../domain/streaks';
import { calculateWeekChange, calculateWeekStats } from '../../domain/weekStats';
import type { LocalDate } from '../../types/time';
import type { StoreState } from '../store';
import { selectCats } from './cats';
import { selectDeviceTime, selectToday } from './deviceTime';
import { selectSessionsByMonth } from './sessions';

const selectCatId = (_: StoreState, catId: string) => catId;
const selectWeekStart = (_: StoreState, weekStart: LocalDate) => weekStart;

export const selectTodaySummary = createSelector(
  [selectSessionsByMonth, selectCatId, selectToday],
  summarizeToday,
);

export const selectLifetimeSummary = createSelector(
  [selectSessionsByMonth, selectCatId],
  summarizeLifetime,
);

export const selectWeekStats = createSelector(
  [selectSessionsByMonth, selectWeekStart],
  calculateWeekStats,
);

export const selectWeekChange = createSelector(
  [selectSessionsByMonth, selectWeekStart, selectToday],
  calculateWeekChange,
);

export const selectCatNeedingAttention = createSelector(
  [selectCats, selectSessionsByMonth, selectDeviceTime],
  findCatNeedingAttention,
);

/** The longest streak that any cat has had. */
export const selectBestStreak = createSelector(
  [selectCats, selectSessionsByMonth],
  (cats, sessionsByMonth) =>
    Math.max(0, ...cats.map(cat => calculateBestStreak(listPlayDates(sessionsByMonth, cat.id)))),
);
