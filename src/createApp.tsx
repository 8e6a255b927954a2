import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from './context/ServicesContext';
import { AppShell } from './navigation/AppShell';
import { waitForCommands } from './redux/commands';
import { startStore } from './redux/startStore';
import type { Services } from './types/services';

/** Starts the app on `services`. Notification actions work whether or not `Root` is mounted. */
export function createApp(services: Services) {
  const store = startStore(services);

  function Root() {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <AppShell />
        </StoreProvider>
      </ServicesContext>
    );
  }

  return { Root, waitUntilIdle: () => store.dispatch(waitForCommands()) };
}
