import { union } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/durations';
import { formatWallClock } from '../../../src/utils/dateFormats';
import { toIsoDateTime, toLocalDateTime } from '../../../src/utils/timeZones';
import type { SchedulerState } from '../../fakes/createFakeScheduler';
import type { SimulatorState } from '../createSimulator';
import type { PreviewApi, Switches } from '../previewApi';
import { ButtonRow, Checkbox, Section } from './PanelControls';
import './ControlPanel.css';

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

interface Props {
  api: PreviewApi;
  state: SimulatorState;
  scheduler: SchedulerState;
}

export function ControlPanel({ api, state, scheduler }: Props) {
  const { settings, localTime } = state;
  const [nextNotification] = scheduler.pending;
  const timePattern = settings.is24Hour ? 'ddd D MMM, HH:mm' : 'ddd D MMM, h:mm A';

  const advanceClock = (durationMs: number) =>
    api.setTime(toIsoDateTime(Date.now() + settings.clockOffsetMs + durationMs));

  const renderSwitch = (name: keyof Switches, label: string) => (
    <Checkbox
      label={label}
      isChecked={settings[name]}
      onChange={isChecked => api.setSwitches({ [name]: isChecked })}
    />
  );

  return (
    <aside className="control-panel wide-only" aria-label="Preview controls">
      <Section title="Data">
        <ButtonRow
          actions={{
            Demo: () => api.loadFixture('demo'),
            'Five years': () => api.loadFixture('large'),
            Relaunch: api.restartApp,
            Reset: api.resetDevice,
          }}
        />
      </Section>
      <Section title="Clock">
        <div className="clock-row">
          <strong>{formatWallClock(localTime, timePattern)}</strong>
          <select
            className="button"
            aria-label="Device zone"
            value={settings.timeZone}
            onChange={event => api.setTimeZone(event.target.value)}
          >
            {union(TIME_ZONES, [settings.timeZone]).map(timeZone => (
              <option key={timeZone} value={timeZone}>
                {getCityName(timeZone)}
              </option>
            ))}
          </select>
        </div>
        <ButtonRow
          actions={{
            '+15m': () => advanceClock(15 * MINUTE_MS),
            '+1h': () => advanceClock(HOUR_MS),
            '+24h': () => advanceClock(DAY_MS),
            'Real time': () => advanceClock(-settings.clockOffsetMs),
          }}
        />
        <button
          className="button primary"
          disabled={!nextNotification}
          onClick={api.fireNextReminder}
        >
          Fire next reminder
        </button>
        <span className="caption">
          {nextNotification
            ? `${scheduler.pending.length} pending · next on ${formatWallClock(toLocalDateTime(nextNotification.fireAt, settings.timeZone), timePattern)}`
            : 'None pending. Turn on a playtime or press Demo.'}
        </span>
      </Section>
      <Section title="Phone">
        <div className="checkbox-grid">
          <Checkbox
            label="Can notify"
            isChecked={scheduler.permission === 'granted'}
            onChange={isChecked => api.setPermission(isChecked ? 'granted' : 'denied')}
          />
          {renderSwitch('is24Hour', '24-hour clock')}
          {renderSwitch('isCameraDenied', 'Camera denied')}
          {renderSwitch('isDeliveryRestricted', 'Android restrictions')}
        </div>
      </Section>
      <Section title="Faults">
        <div className="checkbox-grid">
          {renderSwitch('isStorageSlow', 'Slow storage')}
          {renderSwitch('isReadFailing', 'Reads fail')}
          {renderSwitch('isSchedulingFailing', 'Scheduling fails')}
          {renderSwitch('isPdfFailing', 'PDF fails')}
        </div>
        <ButtonRow
          actions={{ 'Fail next write': api.failNextWrite, 'Corrupt a month': api.corruptMonth }}
        />
      </Section>
    </aside>
  );
}
