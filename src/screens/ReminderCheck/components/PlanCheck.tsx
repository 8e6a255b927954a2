import { useNavigation } from '@react-navigation/native';
import { useStoreSelector } from '../../../hooks/store';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectPlanEndDate } from '../../../redux/selectors/reminders';
import { syncNotifications } from '../../../redux/thunks/notificationSync';
import { formatLongDate } from '../../../utils/dateFormats';
import { CheckCard } from './CheckCard';

export function PlanCheck({ hasSchedulingFailed }: { hasSchedulingFailed: boolean }) {
  const navigation = useNavigation();
  const runCommand = useCommandRunner();
  const today = useStoreSelector(selectToday);
  const planEndDate = useStoreSelector(selectPlanEndDate);

  if (hasSchedulingFailed) {
    return (
      <CheckCard
        status="failed"
        title="Couldn’t set reminders"
        message="Your schedule is saved, but the phone didn’t accept it."
        action={{ label: 'Retry', onPress: () => runCommand(syncNotifications()) }}
      />
    );
  }
  if (planEndDate === null) {
    return (
      <CheckCard
        status="advisory"
        title="Nothing is scheduled"
        message="Turn on a playtime outside your quiet hours."
        action={{
          label: 'Choose a cat',
          onPress: () => navigation.navigate('Tabs', { screen: 'Cats' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <CheckCard
      status="passed"
      title={`Scheduled up to ${formatLongDate(planEndDate, today)}`}
      message="Opening Pouncebook or answering a reminder schedules more."
    />
  );
}
