import { View } from 'react-native';
import { ToyIcon } from '../../../components/artwork/ToyIcon';
import { OptionTile } from '../../../components/Choice/OptionTile';
import { Row } from '../../../components/Layout/Row';
import { Chevron } from '../../../components/ListRow/Chevron';
import { PickerField } from '../../../components/Picker/PickerField';
import { Section } from '../../../components/Section/Section';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { TOY_LABELS } from '../../../constants/labels';
import { TOYS, type Toy } from '../../../types/session';
import { useStyles } from './ToyField.styles';

export function ToyField({ toy, onChange }: { toy: Toy; onChange(toy: Toy): void }) {
  const styles = useStyles();
  return (
    <Section label="Toy">
      <Row wraps gap={8}>
        <View style={styles.stretched}>
          <PickerField
            label="Toy"
            options={TOYS}
            value={toy}
            formatOption={option => TOY_LABELS[option]}
            onChange={onChange}
          >
            <Row isSpread gap={2} style={styles.picker}>
              <ThemedText variant="strong">{TOY_LABELS[toy]}</ThemedText>
              <Chevron kind="picker" />
            </Row>
          </PickerField>
        </View>
        <Row gap={6} style={styles.tiles}>
          {TOYS.map(option => (
            <OptionTile
              key={option}
              aria-label={TOY_LABELS[option]}
              isSelected={option === toy}
              onPress={() => onChange(option)}
              style={styles.tile}
            >
              <ToyIcon toy={option} size={38} />
            </OptionTile>
          ))}
        </Row>
      </Row>
    </Section>
  );
}
