import { View } from 'react-native';
import { CatAvatar } from '../../../components/Cat/CatAvatar';
import { Mascot } from '../../../components/Cat/Mascot';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { summarizeCatNames } from '../../../domain/cats';
import { listCoverTotals, type Journal } from '../../../domain/journal/journal';
import { formatJournalRange } from '../../../domain/journal/journalRange';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { Cat } from '../../../types/cat';
import { useStyles } from './CoverPreview.styles';

const AVATAR_SIZE = 50;
const AVATAR_GAP = 4;
const MAX_AVATAR_COUNT = 4;
/** Fits two avatars on a line, with a margin for rounding to pixels. */
const ARTWORK_SIZE = 2 * (AVATAR_SIZE + AVATAR_GAP);

function CoverArtwork({ cats }: { cats: readonly Cat[] }) {
  const styles = useStyles();
  if (cats.length <= 1) {
    return (
      <Mascot coat={cats[0]?.coat ?? 'ginger'} expression="happy" size={ARTWORK_SIZE} isOnTint />
    );
  }
  return (
    <Row wraps gap={AVATAR_GAP} style={[styles.avatars, { width: ARTWORK_SIZE }]}>
      {cats.slice(0, MAX_AVATAR_COUNT).map(cat => (
        <CatAvatar key={cat.id} cat={cat} expression="happy" size={AVATAR_SIZE} />
      ))}
    </Row>
  );
}

interface Props {
  journal: Journal;
  /** Shown while the journal is empty, and so has no cats of its own. */
  selectedCats: readonly Cat[];
}

export function CoverPreview({ journal, selectedCats }: Props) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isEmpty = journal.sessions.length === 0;
  const cats = isEmpty ? selectedCats : journal.cats;
  return (
    <View accessible style={styles.cover}>
      <View style={styles.spine} />
      <Fill style={styles.content}>
        <Row gap={8} style={{ minHeight: ARTWORK_SIZE }}>
          <Fill style={styles.titleBlock}>
            <ThemedText variant="label" color="onTint">
              Play journal
            </ThemedText>
            <ThemedText variant="sectionTitle" color="onTint">
              {cats.length === 0 ? 'Your cats' : summarizeCatNames(cats)}
            </ThemedText>
            <ThemedText variant="detail" color="onTint">
              {formatJournalRange(journal.range)}
            </ThemedText>
          </Fill>
          {!hasLargeText && <CoverArtwork cats={cats} />}
        </Row>
        <Row wraps gap={8} style={styles.totals}>
          {isEmpty && (
            <ThemedText variant="detail" color="mutedText" isCentered>
              Choose other dates, or log some play to fill these pages.
            </ThemedText>
          )}
          {listCoverTotals(journal).map(({ value, label }) => (
            <View key={label}>
              <ThemedText variant="sectionTitle" isCentered>
                {value}
              </ThemedText>
              <ThemedText variant="caption" color="mutedText" isCentered>
                {label}
              </ThemedText>
            </View>
          ))}
        </Row>
      </Fill>
    </View>
  );
}
