import type { Action } from '@reduxjs/toolkit';
import { saveState } from '../storage/saveState';
import type { CoreServices } from '../types/services';
import { dataReducer } from './slices/data';
import type { StoreState, Thunk } from './store';

export interface CommandContext {
  services: CoreServices;
  getState(): StoreState;
  /** Accepts plain actions only: a command that waited for another command would deadlock. */
  dispatch(action: Action): void;
  /** Writes the data that `action` produces, then dispatches it. A failed write changes nothing. */
  commit(action: Action): Promise<void>;
}

/** Returns a thunk creator that runs `runCommand` after every command dispatched before it. */
export function createCommand<Arguments extends unknown[], Result>(
  runCommand: (context: CommandContext, ...commandArguments: Arguments) => Promise<Result>,
) {
  return (...commandArguments: Arguments): Thunk<Result> =>
    (dispatch, getState, { services, commandQueue }) => {
      async function commit(action: Action) {
        const { data, runtime } = getState();
        if (runtime.loadStatus !== 'ready') {
          throw new Error(`Cannot commit ${action.type} while loadStatus is ${runtime.loadStatus}`);
        }
        await saveState(services.storage, data, dataReducer(data, action), runtime.unreadableKeys);
        dispatch(action);
      }

      const context = { services, getState, dispatch, commit };
      return commandQueue.add(() => runCommand(context, ...commandArguments), {
        throwOnTimeout: true,
      });
    };
}

/** Resolves when no command is queued or running. */
export function waitForCommands(): Thunk {
  return (_dispatch, _getState, { commandQueue }) => commandQueue.onIdle();
}
