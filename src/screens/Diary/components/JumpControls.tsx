import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { Button } from '../../../components/Button/Button';
import { Columns } from '../../../components/Layout/Columns';
import { findNextPlayDate } from '../../../domain/diary';
import { useStoreSelector } from '../../../hooks/store';
import { selectSessionsByMonth } from '../../../redux/selectors/sessions';
import type { LocalDate } from '../../../types/time';

interface Props {
  catId: string | null;
  endDate: LocalDate;
  onChange(endDate: LocalDate | null): void;
}

/** Leads to the days after `endDate`, which a jump from the calendar leaves out of the list. */
export function JumpControls({ catId, endDate, onChange }: Props) {
  const nextDate = findNextPlayDate(useStoreSelector(selectSessionsByMonth), endDate, catId);
  return (
    <Columns minColumnWidth={160} gap={8}>
      <Button
        label="Next day"
        icon={ChevronUpIcon}
        variant="card"
        isCompact
        disabled={nextDate === null}
        onPress={() => onChange(nextDate)}
      />
      <Button
        label="Back to today"
        icon={Undo2Icon}
        variant="tinted"
        isCompact
        onPress={() => onChange(null)}
      />
    </Columns>
  );
}
