import { createReducer, original } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { EMPTY_DATA } from '../../constants/defaults';
import { omitCatRecords } from '../../domain/cats';
import { isAnsweredBy, listTimerStarts } from '../../domain/reminders/playtimes';
import {
  catDeleted,
  planRebuilt,
  reminderSnoozed,
  sessionsLogged,
  settingsChanged,
  timerChanged,
} from '../actions';

// A rebuild with an equal result keeps the previous arrays, so that it writes nothing.

export const planReducer = createReducer(EMPTY_DATA.plan, builder =>
  builder.addCase(planRebuilt, (plan, { payload }) =>
    isEqual(original(plan), payload.plan) ? plan : payload.plan,
  ),
);

export const snoozesReducer = createReducer(EMPTY_DATA.snoozes, builder =>
  builder
    .addCase(planRebuilt, (snoozes, { payload }) =>
      isEqual(original(snoozes), payload.snoozes) ? snoozes : payload.snoozes,
    )
    .addCase(reminderSnoozed, (snoozes, { payload }) =>
      unionBy(payload, snoozes, snooze => snooze.slotId),
    )
    .addCase(sessionsLogged, (snoozes, { payload }) =>
      snoozes.filter(snooze => !isAnsweredBy(snooze, payload.sessions)),
    )
    .addCase(timerChanged, (snoozes, { payload }) =>
      snoozes.filter(snooze => !isAnsweredBy(snooze, listTimerStarts(payload))),
    )
    .addCase(settingsChanged, (snoozes, { payload }) => (payload.pausedUntil ? [] : snoozes))
    .addCase(catDeleted, (snoozes, { payload }) => omitCatRecords(snoozes, payload.catId)),
);
