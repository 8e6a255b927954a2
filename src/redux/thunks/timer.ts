import { createTimer } from '../../domain/playTimer';
import { getUsualPlay } from '../../domain/sessionForm';
import type { PlayTimer } from '../../types/playTimer';
import type { Timestamp } from '../../types/time';
import { timerChanged } from '../actions';
import { createCommand } from '../commands';

/** Does nothing if a timer already exists. */
export const startPlayTimer = createCommand(({ services, getState, commit }, catId: string) => {
  const { timer, sessionsByMonth } = getState().data;
  const { toy } = getUsualPlay(sessionsByMonth, catId);
  return commit(timerChanged(timer ?? createTimer([catId], toy, services.clock.getTime())));
});

/** Applies `transform` to the timer as it is when the command runs. */
export const updatePlayTimer = createCommand(
  ({ services, getState, commit }, transform: (timer: PlayTimer, now: Timestamp) => PlayTimer) => {
    const { timer } = getState().data;
    return commit(timerChanged(timer && transform(timer, services.clock.getTime())));
  },
);

export const discardPlayTimer = createCommand(({ commit }) => commit(timerChanged(null)));
