import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { useStoreSelector } from '../../../hooks/store';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectHasSchedulingFailed, selectResumeDate } from '../../../redux/selectors/reminders';
import { selectUnreadableMonths } from '../../../redux/selectors/runtime';
import { selectSettings } from '../../../redux/selectors/settings';
import { enableNotifications } from '../../../redux/thunks/notificationPermission';
import { syncNotifications } from '../../../redux/thunks/notificationSync';
import { changeSettings } from '../../../redux/thunks/settings';
import { formatLongDate, formatMonthList } from '../../../utils/dateFormats';

export function TodayBanners() {
  const runCommand = useCommandRunner();
  const today = useStoreSelector(selectToday);
  const { notificationsGranted, notificationsRequested } = useStoreSelector(selectSettings);
  const hasSchedulingFailed = useStoreSelector(selectHasSchedulingFailed);
  const resumeDate = useStoreSelector(selectResumeDate);
  const unreadableMonths = useStoreSelector(selectUnreadableMonths);
  const permissionLabels = notificationsRequested
    ? { label: 'Settings', 'aria-label': 'Open notification settings' }
    : { label: 'Turn on', 'aria-label': 'Turn on notifications' };

  return (
    <>
      {unreadableMonths.length > 0 && (
        <NoticeBanner
          icon={TriangleAlertIcon}
          title={`Couldn’t read ${formatMonthList(unreadableMonths)}`}
          message="The rest of your diary is fine, and nothing was erased. If you have a backup, you can restore it in Settings."
        />
      )}
      {!notificationsGranted && (
        <NoticeBanner
          icon={BellOffIcon}
          title="Reminders are off"
          message="Allow notifications to hear when it’s playtime."
          action={{ ...permissionLabels, onPress: () => runCommand(enableNotifications()) }}
        />
      )}
      {hasSchedulingFailed && (
        <NoticeBanner
          icon={TriangleAlertIcon}
          title="Couldn’t set reminders"
          message="Your schedule is saved. Pouncebook tries again each time it opens."
          action={{ label: 'Retry', onPress: () => runCommand(syncNotifications()) }}
        />
      )}
      {resumeDate !== null && (
        <NoticeBanner
          icon={CirclePauseIcon}
          title="Reminders are paused"
          message={`They start again on ${formatLongDate(resumeDate, today)}.`}
          action={{
            label: 'Resume',
            onPress: () => runCommand(changeSettings({ pausedUntil: null })),
          }}
        />
      )}
    </>
  );
}
