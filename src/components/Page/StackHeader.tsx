import { useNavigation } from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { IconButton } from '../Button/IconButton';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';

const BACK_ICONS = { Back: ChevronLeftIcon, Close: XIcon, Minimise: ChevronDownIcon };

const LONG_TITLE_LENGTH = 28;

interface Props {
  title: string;
  backLabel?: keyof typeof BACK_ICONS;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, backLabel = 'Back', children }: Props) {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon={BACK_ICONS[backLabel]} label={backLabel} onPress={navigation.goBack} />
      <Fill>
        <ThemedText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'strong' : 'sectionTitle'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
        >
          {title}
        </ThemedText>
      </Fill>
      {children}
    </Row>
  );
}
