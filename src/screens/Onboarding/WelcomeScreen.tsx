import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import LockIcon from 'lucide-react-native/icons/lock';
import { Button } from '../../components/Button/Button';
import { RestoreButton } from '../../components/Restore/RestoreButton';
import type { StackScreenProps } from '../../types/navigation';
import { OnboardingStep } from './components/OnboardingStep';
import { PlayIllustration } from './components/PlayIllustration';

const POINTS = [
  { icon: BellRingIcon, text: 'Reminders that fit your day' },
  { icon: BookOpenIcon, text: 'A diary for every cat' },
  { icon: LockIcon, text: 'No account. Everything stays on this phone.' },
];

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  return (
    <OnboardingStep
      stepNumber={1}
      illustration={<PlayIllustration />}
      title={'A little play,\nevery day'}
      points={POINTS}
    >
      <Button label="Get started" onPress={() => navigation.navigate('ReminderOptIn')} />
      <RestoreButton onRestored={() => navigation.reset({ routes: [{ name: 'Tabs' }] })} />
    </OnboardingStep>
  );
}
