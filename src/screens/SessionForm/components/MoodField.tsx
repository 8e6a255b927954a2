import { CatFace } from '../../../components/artwork/CatFace';
import { OptionTile } from '../../../components/Choice/OptionTile';
import { Columns } from '../../../components/Layout/Columns';
import { Section } from '../../../components/Section/Section';
import { MOOD_LABELS } from '../../../constants/labels';
import { useIsSmallScreen } from '../../../hooks/useIsSmallScreen';
import type { Coat } from '../../../types/cat';
import { MOODS, type Mood } from '../../../types/session';

interface Props {
  coat: Coat;
  mood: Mood;
  onChange(mood: Mood): void;
}

export function MoodField({ coat, mood, onChange }: Props) {
  const faceSize = useIsSmallScreen() ? 56 : 74;
  return (
    <Section label="Mood">
      <Columns role="radiogroup" aria-label="Mood" minColumnWidth={66} gap={8}>
        {MOODS.map(option => (
          <OptionTile
            key={option}
            label={MOOD_LABELS[option]}
            isSelected={option === mood}
            onPress={() => onChange(option)}
          >
            <CatFace coat={coat} expression={option} size={faceSize} />
          </OptionTile>
        ))}
      </Columns>
    </Section>
  );
}
