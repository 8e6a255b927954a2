import type { Settings } from '../../types/settings';
import { settingsChanged } from '../actions';
import { createCommand } from '../commands';

export const changeSettings = createCommand(({ commit }, changes: Partial<Settings>) =>
  commit(settingsChanged(changes)),
);
