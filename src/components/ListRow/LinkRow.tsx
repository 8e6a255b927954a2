import { compact } from 'es-toolkit/array';
import { Touchable } from '../Touchable/Touchable';
import { Chevron } from './Chevron';
import { RowContent, type RowContentProps } from './RowContent';

export function LinkRow({ onPress, ...content }: RowContentProps & { onPress(): void }) {
  return (
    <Touchable
      aria-label={compact([content.title, content.value, content.detail]).join(', ')}
      onPress={() => onPress()}
    >
      <RowContent {...content} accessory={<Chevron kind="link" />} />
    </Touchable>
  );
}
