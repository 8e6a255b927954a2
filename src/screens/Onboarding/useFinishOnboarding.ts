import { useNavigation } from '@react-navigation/native';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { changeSettings } from '../../redux/thunks/settings';

/** Returns a function that ends onboarding and replaces its screens with `destination`. */
export function useFinishOnboarding() {
  const navigation = useNavigation();
  const runCommand = useCommandRunner();

  return async function finishOnboarding(destination: 'Tabs' | 'CatForm') {
    if (await runCommand(changeSettings({ onboardingCompleted: true }))) {
      navigation.reset({
        routes:
          destination === 'Tabs' ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'CatForm' }],
      });
    }
  };
}
