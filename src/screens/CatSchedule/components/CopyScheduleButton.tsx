import CopyIcon from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { CatAvatar } from '../../../components/Cat/CatAvatar';
import { Sheet } from '../../../components/Dialog/Sheet';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { listEnabledSlots } from '../../../domain/reminders/slots';
import { useStoreSelector } from '../../../hooks/store';
import { selectCats } from '../../../redux/selectors/cats';
import { selectScheduleSummary, selectSlots } from '../../../redux/selectors/reminders';
import type { Cat } from '../../../types/cat';

function SourceCatCard({ cat, onPress }: { cat: Cat; onPress(): void }) {
  const scheduleSummary = useStoreSelector(state => selectScheduleSummary(state, cat.id));
  return (
    <Card aria-label={`Copy from ${cat.name}, ${scheduleSummary}`} onPress={onPress}>
      <Row>
        <CatAvatar cat={cat} size={48} />
        <Fill>
          <ThemedText variant="cardTitle">{cat.name}</ThemedText>
          <ThemedText variant="detail" color="mutedText">
            {scheduleSummary}
          </ThemedText>
        </Fill>
      </Row>
    </Card>
  );
}

interface Props {
  targetCatId: string;
  onCopy(sourceCatId: string): void;
}

export function CopyScheduleButton({ targetCatId, onCopy }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const slots = useStoreSelector(selectSlots);
  const sourceCats = useStoreSelector(selectCats).filter(
    cat => cat.id !== targetCatId && listEnabledSlots(slots, cat.id).length > 0,
  );
  if (sourceCats.length === 0) {
    return null;
  }

  function copyFromCat(cat: Cat) {
    setIsSheetOpen(false);
    onCopy(cat.id);
  }

  return (
    <>
      <Button
        label="Copy another cat’s schedule"
        icon={CopyIcon}
        variant="link"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Copy a schedule"
          message="Its times, sound and nudge fill this form. Nothing changes until you save."
          onClose={() => setIsSheetOpen(false)}
        >
          {sourceCats.map(cat => (
            <SourceCatCard key={cat.id} cat={cat} onPress={() => copyFromCat(cat)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
