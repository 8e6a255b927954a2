import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '../../constants/theme';
import type { Expression } from '../../domain/artwork/expressions';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import type { Coat } from '../../types/cat';
import { Button } from '../Button/Button';
import { Mascot } from '../Cat/Mascot';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './EmptyState.styles';

interface Props {
  title: string;
  message: string;
  coat?: Coat;
  expression?: Expression;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ title, message, coat = 'tabby', expression, action }: Props) {
  const styles = useStyles();
  const mascotSize = useIsSmallScreen() ? 96 : 200;
  return (
    <View style={styles.container}>
      <Mascot coat={coat} expression={expression} size={mascotSize} />
      <ThemedText
        role="heading"
        variant="pageTitle"
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText color="mutedText" isCentered style={styles.message}>
        {message}
      </ThemedText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}
