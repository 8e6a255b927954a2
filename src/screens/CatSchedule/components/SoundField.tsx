import AudioWaveformIcon from 'lucide-react-native/icons/audio-waveform';
import BellIcon from 'lucide-react-native/icons/bell';
import BirdIcon from 'lucide-react-native/icons/bird';
import { Chip } from '../../../components/Choice/Chip';
import { Columns } from '../../../components/Layout/Columns';
import { Section } from '../../../components/Section/Section';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { SOUND_LABELS } from '../../../constants/labels';
import { useStoreSelector } from '../../../hooks/store';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectSettings } from '../../../redux/selectors/settings';
import { playSoundSample } from '../../../redux/thunks/sampleNotifications';
import { SOUNDS, type Sound } from '../../../types/reminder';

const SOUND_ICONS = { chirp: BirdIcon, purr: AudioWaveformIcon, bell: BellIcon };

export function SoundField({ sound, onChange }: { sound: Sound; onChange(sound: Sound): void }) {
  const runCommand = useCommandRunner();
  const { notificationsGranted } = useStoreSelector(selectSettings);

  function chooseSound(option: Sound) {
    onChange(option);
    if (notificationsGranted) {
      runCommand(playSoundSample(option), 'Couldn’t play that sound.');
    }
  }

  return (
    <Section label="Sound">
      <Columns role="radiogroup" aria-label="Sound" minColumnWidth={88} gap={6}>
        {SOUNDS.map(option => (
          <Chip
            key={option}
            label={SOUND_LABELS[option]}
            icon={SOUND_ICONS[option]}
            isSelected={option === sound}
            onPress={() => chooseSound(option)}
          />
        ))}
      </Columns>
      {!notificationsGranted && (
        <ThemedText variant="detail" color="mutedText">
          Sounds play once notifications are allowed.
        </ThemedText>
      )}
    </Section>
  );
}
