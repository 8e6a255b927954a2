import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import BirdIcon from 'lucide-react-native/icons/bird';
import ClockIcon from 'lucide-react-native/icons/clock';
import MoonIcon from 'lucide-react-native/icons/moon';
import { Button } from '../../components/Button/Button';
import { useAppStore } from '../../hooks/store';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useDeliveryRestrictions } from '../../hooks/useDeliveryRestrictions';
import { selectSettings } from '../../redux/selectors/settings';
import { promptForNotifications } from '../../redux/thunks/notificationPermission';
import type { StackScreenProps } from '../../types/navigation';
import { OnboardingStep } from './components/OnboardingStep';
import { ReminderIllustration } from './components/ReminderIllustration';
import { useFinishOnboarding } from './useFinishOnboarding';

const POINTS = [
  { icon: ClockIcon, text: 'Only at the times you choose' },
  { icon: BirdIcon, text: 'A chirp, a purr or a bell for each cat' },
  { icon: MoonIcon, text: 'Never during your quiet hours' },
];

export function ReminderOptInScreen({ navigation }: StackScreenProps<'ReminderOptIn'>) {
  const store = useAppStore();
  const runCommand = useCommandRunner();
  const restrictions = useDeliveryRestrictions();
  const finishOnboarding = useFinishOnboarding();

  async function requestPermission() {
    await runCommand(promptForNotifications());
    const { notificationsGranted } = selectSettings(store.getState());
    if (notificationsGranted && restrictions?.exactAlarmsAllowed === false) {
      navigation.navigate('ExactAlarmOptIn');
    } else {
      await finishOnboarding('CatForm');
    }
  }

  return (
    <OnboardingStep
      stepNumber={2}
      illustration={<ReminderIllustration coat="ginger" icon={BellRingIcon} />}
      title={'Hear when\nit’s playtime'}
      points={POINTS}
    >
      <Button label="Allow notifications" onPress={requestPermission} />
      <Button
        label="Not now"
        variant="link"
        isCompact
        onPress={() => finishOnboarding('CatForm')}
      />
    </OnboardingStep>
  );
}
