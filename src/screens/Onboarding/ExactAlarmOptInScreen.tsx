import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import CheckIcon from 'lucide-react-native/icons/check';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { Button } from '../../components/Button/Button';
import { useDeliveryRestrictions } from '../../hooks/useDeliveryRestrictions';
import { useServices } from '../../hooks/useServices';
import { OnboardingStep } from './components/OnboardingStep';
import { ReminderIllustration } from './components/ReminderIllustration';
import { useFinishOnboarding } from './useFinishOnboarding';

const POINTS = [
  { icon: HourglassIcon, text: 'Android can hold a reminder back for up to an hour' },
  { icon: SettingsIcon, text: 'Allow “Alarms & reminders” to get each one on the minute' },
];

export function ExactAlarmOptInScreen() {
  const { systemSettings } = useServices();
  const restrictions = useDeliveryRestrictions();
  const finishOnboarding = useFinishOnboarding();
  const openCatForm = () => finishOnboarding('CatForm');
  return (
    <OnboardingStep
      stepNumber={3}
      illustration={<ReminderIllustration coat="grey" icon={AlarmClockIcon} />}
      title={'Right on time,\nevery time'}
      points={POINTS}
    >
      {restrictions?.exactAlarmsAllowed ? (
        <Button label="Continue" icon={CheckIcon} onPress={openCatForm} />
      ) : (
        <>
          <Button label="Open the setting" onPress={systemSettings.openExactAlarmSettings} />
          <Button label="Not now" variant="link" isCompact onPress={openCatForm} />
        </>
      )}
    </OnboardingStep>
  );
}
