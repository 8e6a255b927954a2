import { SOUND_LABELS } from '../../../constants/labels';
import { useServices } from '../../../hooks/useServices';
import type { DeliveryRestrictions } from '../../../types/services/notifications';
import { CheckCard } from './CheckCard';

export function AndroidChecks({
  blockedSounds,
  exactAlarmsAllowed,
  batteryOptimized,
}: DeliveryRestrictions) {
  const { systemSettings } = useServices();
  return (
    <>
      {blockedSounds.length === 0 && (
        <CheckCard
          status="passed"
          title="No sound is blocked"
          message="Chirp, purr and bell reminders can all appear."
        />
      )}
      {blockedSounds.map(sound => (
        <CheckCard
          key={sound}
          status="failed"
          title={`${SOUND_LABELS[sound]} reminders are blocked`}
          message="Android hides every reminder that uses this sound."
          action={{
            label: `Unblock ${SOUND_LABELS[sound]}`,
            onPress: () => systemSettings.openNotificationSettings(sound),
          }}
        />
      ))}
      {exactAlarmsAllowed ? (
        <CheckCard
          status="passed"
          title="Reminders ring on the minute"
          message="“Alarms & reminders” is allowed."
        />
      ) : (
        <CheckCard
          status="failed"
          title="Reminders may be late"
          message="Without “Alarms & reminders”, Android can hold one back for up to an hour."
          action={{ label: 'Allow exact alarms', onPress: systemSettings.openExactAlarmSettings }}
        />
      )}
      {batteryOptimized ? (
        <CheckCard
          status="advisory"
          title="Battery saving applies"
          message="That’s fine on most phones. If reminders go missing, let Pouncebook run unrestricted."
          action={{ label: 'Open battery settings', onPress: systemSettings.openBatterySettings }}
        />
      ) : (
        <CheckCard
          status="passed"
          title="No battery restriction"
          message="Battery saving won’t hold reminders back."
        />
      )}
    </>
  );
}
