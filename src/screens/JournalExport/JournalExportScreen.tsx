import { useState } from 'react';
import { CatSwitcher } from '../../components/Cat/CatSwitcher';
import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { Section } from '../../components/Section/Section';
import { listSelectedCats } from '../../domain/cats';
import type { RangeSelection } from '../../domain/journal/journalRange';
import { useStoreSelector } from '../../hooks/store';
import { useCatFilter } from '../../hooks/useCatFilter';
import { selectCats } from '../../redux/selectors/cats';
import { selectJournal } from '../../redux/selectors/journal';
import { CoverPreview } from './components/CoverPreview';
import { ExportActions } from './components/ExportActions';
import { RangeField } from './components/RangeField';
import { UnreadableMonthsNotice } from './components/UnreadableMonthsNotice';

export function JournalExportScreen() {
  const cats = useStoreSelector(selectCats);
  const [catId, setCatId] = useCatFilter(cats);
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('last7Days');
  const journal = useStoreSelector(state => selectJournal(state, catId, rangeSelection));
  const selectedCats = listSelectedCats(cats, catId);

  return (
    <Page
      header={<StackHeader title="Export journal" />}
      footer={<ExportActions journal={journal} />}
    >
      <UnreadableMonthsNotice />
      <CoverPreview journal={journal} selectedCats={selectedCats} />
      {cats.length > 1 && (
        <Section label="Cats">
          <CatSwitcher cats={cats} selectedCatId={catId} onSelect={setCatId} />
        </Section>
      )}
      <RangeField selection={rangeSelection} range={journal.range} onChange={setRangeSelection} />
    </Page>
  );
}
