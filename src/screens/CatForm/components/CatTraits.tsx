import { union } from 'es-toolkit/array';
import TargetIcon from 'lucide-react-native/icons/target';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { CatFace } from '../../../components/artwork/CatFace';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Row } from '../../../components/Layout/Row';
import { Chevron } from '../../../components/ListRow/Chevron';
import type { OptionPickerProps } from '../../../components/Picker/OptionPicker';
import { PickerField } from '../../../components/Picker/PickerField';
import { LabeledValue } from '../../../components/StatTile/LabeledValue';
import { COAT_LABELS } from '../../../constants/labels';
import type { CatInput } from '../../../redux/thunks/cats';
import { COATS, ENERGY_LEVELS } from '../../../types/cat';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './CatTraits.styles';

const GOAL_MINUTES = [5, 10, 15, 20, 25, 30, 40, 45, 60, 90, 120];

function TraitPicker<Value extends string | number>({
  children,
  ...pickerProps
}: OptionPickerProps<Value> & { children: ReactNode }) {
  const styles = useStyles();
  const { label, value, formatOption } = pickerProps;
  return (
    <PickerField {...pickerProps}>
      <Row style={styles.row}>
        {children}
        <LabeledValue label={label} value={formatOption(value)} />
        <Chevron kind="picker" />
      </Row>
    </PickerField>
  );
}

export function CatTraits({
  values,
  onChange,
}: {
  values: CatInput;
  onChange(changes: Partial<CatInput>): void;
}) {
  return (
    <Card hasListRows>
      <TraitPicker
        label="Coat"
        options={COATS}
        value={values.coat}
        formatOption={coat => COAT_LABELS[coat]}
        onChange={coat => onChange({ coat })}
      >
        <CatFace coat={values.coat} size={48} />
      </TraitPicker>
      <TraitPicker
        label="Energy"
        options={ENERGY_LEVELS}
        value={values.energy}
        formatOption={String}
        onChange={energy => onChange({ energy })}
      >
        <IconTile icon={ZapIcon} color="notice" />
      </TraitPicker>
      <TraitPicker
        label="Daily goal"
        options={union(GOAL_MINUTES, [values.dailyGoalMin])}
        value={values.dailyGoalMin}
        formatOption={formatMinutes}
        onChange={dailyGoalMin => onChange({ dailyGoalMin })}
      >
        <IconTile icon={TargetIcon} color="tint" />
      </TraitPicker>
    </Card>
  );
}
