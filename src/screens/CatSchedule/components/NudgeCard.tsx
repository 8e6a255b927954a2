import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { OptionTile } from '../../../components/Choice/OptionTile';
import { Columns } from '../../../components/Layout/Columns';
import { SwitchRow } from '../../../components/ListRow/SwitchRow';
import { EARLY_LEAD_MINUTES, type CatReminderPrefs } from '../../../types/reminder';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './NudgeCard.styles';

interface Props {
  prefs: CatReminderPrefs;
  onChange(changes: Partial<CatReminderPrefs>): void;
}

export function NudgeCard({ prefs, onChange }: Props) {
  const styles = useStyles();
  return (
    <Card hasListRows>
      <SwitchRow
        icon={HourglassIcon}
        title="Early nudge"
        detail="A heads-up before playtime"
        isOn={prefs.earlyNudge}
        onChange={earlyNudge => onChange({ earlyNudge })}
      />
      {prefs.earlyNudge && (
        <View style={styles.options}>
          <Columns role="radiogroup" aria-label="Nudge lead time" minColumnWidth={72} gap={8}>
            {EARLY_LEAD_MINUTES.map(earlyLeadMin => (
              <OptionTile
                key={earlyLeadMin}
                label={formatMinutes(earlyLeadMin)}
                isSelected={earlyLeadMin === prefs.earlyLeadMin}
                onPress={() => onChange({ earlyLeadMin })}
                style={styles.option}
              />
            ))}
          </Columns>
        </View>
      )}
    </Card>
  );
}
