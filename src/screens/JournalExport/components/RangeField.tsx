import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import { Card } from '../../../components/Card/Card';
import { Chip } from '../../../components/Choice/Chip';
import { Columns } from '../../../components/Layout/Columns';
import { DateTimeRow } from '../../../components/ListRow/DateTimeRow';
import { Section } from '../../../components/Section/Section';
import {
  changeEndDate,
  changeStartDate,
  RANGE_PRESETS,
  type RangePreset,
  type RangeSelection,
} from '../../../domain/journal/journalRange';
import { useStoreSelector } from '../../../hooks/store';
import { selectToday } from '../../../redux/selectors/deviceTime';
import type { DateRange } from '../../../types/time';
import { formatRelativeDate } from '../../../utils/dateFormats';

const PRESET_LABELS: Record<RangePreset, string> = {
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  thisYear: 'This year',
  allTime: 'All time',
};

interface Props {
  selection: RangeSelection;
  /** The dates that `selection` resolves to. */
  range: DateRange;
  onChange(selection: RangeSelection): void;
}

export function RangeField({ selection, range, onChange }: Props) {
  const today = useStoreSelector(selectToday);
  return (
    <Section label="Dates">
      <Columns role="radiogroup" aria-label="Date range" minColumnWidth={130} gap={8}>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={PRESET_LABELS[preset]}
            isSelected={preset === selection}
            onPress={() => onChange(preset)}
          />
        ))}
      </Columns>
      <Card hasListRows>
        <DateTimeRow
          icon={CalendarIcon}
          label="From"
          mode="date"
          value={range.startDate}
          valueText={formatRelativeDate(range.startDate, today)}
          onChange={date => onChange(changeStartDate(range, date))}
        />
        <DateTimeRow
          icon={CalendarCheckIcon}
          label="To"
          mode="date"
          value={range.endDate}
          valueText={formatRelativeDate(range.endDate, today)}
          onChange={date => onChange(changeEndDate(range, date))}
        />
      </Card>
    </Section>
  );
}
