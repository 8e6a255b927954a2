import { createSelector } from '@reduxjs/toolkit';
import { findCatNeedingAttention } from '../../domain/attention';
import { summarizeLifetime, summarizeToday } from '../../domain/catSummary';
import { buildHeatmap } from '../../domain/heatmap';
import { calculateBestStreak, listPlayDates } from '../../domain/streaks';
import { calculateWeekChange, calculateWeekStats } from '../../domain/weekStats';
import type { Cat } from '../../types/cat';
import type { LocalDate } from '../../types/time';
import type { StoreState } from '../store';
import { selectCatIdArgument, selectCats } from './cats';
import { selectDeviceTime, selectToday } from './deviceTime';
import { selectSessionsByMonth } from './sessions';

const selectWeekStartArgument = (_: StoreState, weekStart: LocalDate) => weekStart;

export const selectTodaySummary = createSelector(
  [selectSessionsByMonth, selectCatIdArgument, selectToday],
  summarizeToday,
);

export const selectLifetimeSummary = createSelector(
  [selectSessionsByMonth, selectCatIdArgument],
  summarizeLifetime,
);

export const selectHeatmap = createSelector(
  [selectSessionsByMonth, selectToday, (_: StoreState, cat: Cat) => cat],
  buildHeatmap,
);

export const selectWeekStats = createSelector(
  [selectSessionsByMonth, selectWeekStartArgument],
  calculateWeekStats,
);

export const selectWeekChange = createSelector(
  [selectSessionsByMonth, selectWeekStartArgument, selectToday],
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
