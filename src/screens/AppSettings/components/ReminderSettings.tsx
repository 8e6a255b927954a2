import { useNavigation } from '@react-navigation/native';
import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import LayersIcon from 'lucide-react-native/icons/layers';
import PawPrintIcon from 'lucide-react-native/icons/paw-print';
import { Card } from '../../../components/Card/Card';
import { LinkRow } from '../../../components/ListRow/LinkRow';
import { PickerRow } from '../../../components/ListRow/PickerRow';
import { SwitchRow } from '../../../components/ListRow/SwitchRow';
import { Section } from '../../../components/Section/Section';
import { useReminderHealth } from '../../../hooks/useReminderHealth';
import { SNOOZE_MINUTES } from '../../../types/settings';
import { formatMinutes } from '../../../utils/textFormats';
import { useSettings } from '../useSettings';
import { PauseRows } from './PauseRows';
import { QuietHoursRows } from './QuietHoursRows';

export function ReminderSettings() {
  const navigation = useNavigation();
  const { settings, saveSettings } = useSettings();
  const { problemCount } = useReminderHealth();
  return (
    <Section label="Reminders">
      <Card hasListRows>
        <QuietHoursRows />
        <PickerRow
          icon={AlarmClockIcon}
          label="Snooze for"
          options={SNOOZE_MINUTES}
          value={settings.snoozeMin}
          formatOption={formatMinutes}
          onChange={snoozeMin => saveSettings({ snoozeMin })}
        />
        <SwitchRow
          icon={PawPrintIcon}
          title="Skip after play"
          detail="Stay quiet if you played in the hour before"
          isOn={settings.skipAfterRecentPlay}
          onChange={skipAfterRecentPlay => saveSettings({ skipAfterRecentPlay })}
        />
        <SwitchRow
          icon={LayersIcon}
          title="Combine reminders"
          detail="One notification for cats due at the same time"
          isOn={settings.combineReminders}
          onChange={combineReminders => saveSettings({ combineReminders })}
        />
        <PauseRows />
        <LinkRow
          icon={BellRingIcon}
          title="Check reminders"
          value={problemCount === 0 ? 'All good' : `${problemCount} to fix`}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </Card>
    </Section>
  );
}
