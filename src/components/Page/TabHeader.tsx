import type { ReactNode } from 'react';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';

interface Props {
  overline: string;
  title: string;
  /** Round buttons at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: Props) {
  return (
    <Row gap={8}>
      <Fill>
        <ThemedText variant="detail" color="mutedText">
          {overline}
        </ThemedText>
        <ThemedText
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        >
          {title}
        </ThemedText>
      </Fill>
      {children}
    </Row>
  );
}
