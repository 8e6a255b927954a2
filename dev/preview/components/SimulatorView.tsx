import { useSyncExternalStore } from 'react';
import { formatTimeOfDay } from '../../../src/utils/dateFormats';
import { getTimeOfDay } from '../../../src/utils/localDates';
import type { Simulator } from '../createSimulator';
import type { PreviewApi } from '../previewApi';
import { ControlPanel } from './ControlPanel';
import { NotificationBanner } from './NotificationBanner';
import { ShareSheet } from './ShareSheet';
import { SystemBars } from './SystemBars';

const MAX_BANNER_COUNT = 2;

interface Props {
  simulator: Simulator;
  api: PreviewApi;
}

/** Everything on the page except the app: the phone's system UI and the control panel. */
export function SimulatorView({ simulator, api }: Props) {
  const { notifications } = simulator.fakes;
  const state = useSyncExternalStore(simulator.onChange, simulator.getState);
  const scheduler = useSyncExternalStore(notifications.onChange, notifications.getState);
  const newestNotifications = scheduler.displayed.slice(-MAX_BANNER_COUNT).reverse();

  return (
    <>
      <SystemBars time={formatTimeOfDay(getTimeOfDay(state.localTime), state.settings.is24Hour)} />
      <div className="system-layer">
        {state.shareRequest && <ShareSheet {...state.shareRequest} />}
        <div className="banner-list">
          {newestNotifications.map(notification => (
            <NotificationBanner
              key={notification.id}
              notification={notification}
              onAction={actionId => api.pressAction(notification.id, actionId)}
              onDismiss={() => notifications.dismissNotification(notification.id)}
            />
          ))}
        </div>
      </div>
      <ControlPanel api={api} state={state} scheduler={scheduler} />
    </>
  );
}
