import { xor } from 'es-toolkit/array';
import type { Cat } from '../../types/cat';
import { Row } from '../Layout/Row';
import { CatChip } from './CatChip';

interface Props {
  cats: readonly Cat[];
  selectedCatIds: readonly string[];
  allowsMultiple: boolean;
  onChange(catIds: string[]): void;
}

/** The chips wrap instead of scrolling, so every selected cat is visible. */
export function CatSelector({ cats, selectedCatIds, allowsMultiple, onChange }: Props) {
  return (
    <Row wraps gap={8}>
      {cats.map(cat => (
        <CatChip
          key={cat.id}
          cat={cat}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedCatIds.includes(cat.id)}
          onPress={() => onChange(allowsMultiple ? xor(selectedCatIds, [cat.id]) : [cat.id])}
        />
      ))}
    </Row>
  );
}
