import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import { Button } from '../../components/Button/Button';
import { Mascot } from '../../components/Cat/Mascot';
import { Fill } from '../../components/Layout/Fill';
import { Row } from '../../components/Layout/Row';
import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { ThemedText } from '../../components/ThemedText/ThemedText';
import { showSuccessToast } from '../../components/Toast/showToast';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useReminderHealth } from '../../hooks/useReminderHealth';
import { enableNotifications } from '../../redux/thunks/notificationPermission';
import { sendTestReminder } from '../../redux/thunks/sampleNotifications';
import { formatCount } from '../../utils/textFormats';
import { AndroidChecks } from './components/AndroidChecks';
import { CheckCard } from './components/CheckCard';
import { PlanCheck } from './components/PlanCheck';
import { useStyles } from './ReminderCheckScreen.styles';

export function ReminderCheckScreen() {
  const styles = useStyles();
  const runCommand = useCommandRunner();
  const { notificationsGranted, hasSchedulingFailed, restrictions, problemCount } =
    useReminderHealth();

  async function sendTest() {
    if (await runCommand(sendTestReminder(), 'Couldn’t send a test reminder.')) {
      showSuccessToast('Test reminder sent');
    }
  }

  return (
    <Page
      header={<StackHeader title="Check reminders" />}
      footer={
        <Button
          label="Send a test reminder"
          icon={BellRingIcon}
          disabled={!notificationsGranted}
          onPress={sendTest}
        />
      }
    >
      <Row style={styles.summary}>
        <Fill>
          <ThemedText
            variant="pageTitle"
            color="onTint"
            maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
          >
            {problemCount === 0 ? 'All good' : `${formatCount(problemCount, 'thing')} to fix`}
          </ThemedText>
          <ThemedText variant="detail" color="onTint">
            {problemCount === 0
              ? 'This phone is ready to ring.'
              : 'Reminders could be late or go missing.'}
          </ThemedText>
        </Fill>
        <Mascot
          coat="ginger"
          expression={problemCount === 0 ? 'happy' : 'meh'}
          size={96}
          isOnTint
        />
      </Row>
      {notificationsGranted ? (
        <CheckCard
          status="passed"
          title="Notifications are allowed"
          message="Pouncebook can show reminders."
        />
      ) : (
        <CheckCard
          status="failed"
          title="Notifications are off"
          message="No reminder can reach you until they’re allowed."
          action={{
            label: 'Allow notifications',
            onPress: () => runCommand(enableNotifications()),
          }}
        />
      )}
      {restrictions && <AndroidChecks {...restrictions} />}
      {notificationsGranted && <PlanCheck hasSchedulingFailed={hasSchedulingFailed} />}
    </Page>
  );
}
