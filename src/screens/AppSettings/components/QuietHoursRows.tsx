import MoonIcon from 'lucide-react-native/icons/moon';
import SunriseIcon from 'lucide-react-native/icons/sunrise';
import SunsetIcon from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { ErrorMessage } from '../../../components/ErrorMessage/ErrorMessage';
import { DateTimeRow } from '../../../components/ListRow/DateTimeRow';
import { SwitchRow } from '../../../components/ListRow/SwitchRow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { QuietHours } from '../../../types/settings';
import { useSettings } from '../useSettings';

export function QuietHoursRows() {
  const formatTime = useTimeFormatter();
  const { settings, saveSettings } = useSettings();
  const { quietEnabled, quietStart, quietEnd } = settings;
  const [wasRejected, setWasRejected] = useState(false);

  function saveQuietHours(quietHours: QuietHours) {
    const isEmpty = quietHours.quietStart === quietHours.quietEnd;
    setWasRejected(isEmpty);
    if (!isEmpty) {
      saveSettings(quietHours);
    }
  }

  return (
    <>
      <SwitchRow
        icon={MoonIcon}
        title="Quiet hours"
        isOn={quietEnabled}
        onChange={isOn => saveSettings({ quietEnabled: isOn })}
      />
      {quietEnabled && (
        <>
          <DateTimeRow
            icon={SunsetIcon}
            mode="time"
            label="Quiet from"
            value={quietStart}
            valueText={formatTime(quietStart)}
            onChange={time => saveQuietHours({ quietStart: time, quietEnd })}
          />
          <DateTimeRow
            icon={SunriseIcon}
            mode="time"
            label="Quiet until"
            value={quietEnd}
            valueText={formatTime(quietEnd)}
            onChange={time => saveQuietHours({ quietStart, quietEnd: time })}
          />
          {wasRejected && (
            <ErrorMessage message="Quiet hours can’t start and end at the same time." />
          )}
        </>
      )}
    </>
  );
}
