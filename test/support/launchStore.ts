import { waitForCommands } from '../../src/redux/commands';
import { startStore } from '../../src/redux/startStore';

/** Starts a new process on `services` with no UI, and resolves once it is idle. */
export async function launchStore(services) {
  services.stopProcess();
  const store = startStore(services);
  const waitUntilIdle = () => store.dispatch(waitForCommands());
  await waitUntilIdle();

  return {
    ...store,
    waitUntilIdle,
    getData: () => store.getState().data,
    /** Dispatches `thunk`, then waits for the commands that follow from it. */
    runThunk: thunk => store.dispatch(thunk).finally(waitUntilIdle),
  };
}
