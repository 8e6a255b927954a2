import { useNavigation } from '@react-navigation/native';
import { useStoreSelector } from '../../../hooks/store';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectActiveCats } from '../../../redux/selectors/cats';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectPlanEndDate } from '../../../redux/selectors/reminders';
import { selectSettings } from '../../../redux/selectors/settings';
import { syncNotifications } from '../../../redux/thunks/notificationSync';
import { formatLongDate } from '../../../utils/dateFormats';
import { countDaysBetween } from '../../../utils/localDates';
import { CheckCard } from './CheckCard';

const REFILL_MESSAGE = 'Opening Pouncebook or answering a reminder schedules more.';
const COMBINE_HINT = 'To reach further ahead, turn on Combine reminders in Settings.';

export function PlanCheck({ hasSchedulingFailed }: { hasSchedulingFailed: boolean }) {
  const navigation = useNavigation();
  const runCommand = useCommandRunner();
  const today = useStoreSelector(selectToday);
  const canCombine = useStoreSelector(
    state => selectActiveCats(state).length > 1 && !selectSettings(state).combineReminders,
  );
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
      message={
        canCombine && countDaysBetween(today, planEndDate) < 7
          ? `${REFILL_MESSAGE} ${COMBINE_HINT}`
          : REFILL_MESSAGE
      }
    />
  );
}
