import { Choice } from '../Choice/Choice';
import { SwitchTrack } from '../Choice/SwitchTrack';
import { RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: Props) {
  return (
    <Choice role="switch" isSelected={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...content} accessory={<SwitchTrack isOn={isOn} />} />
    </Choice>
  );
}
