import type { ReactNode } from 'react';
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
        <ThemedText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </ThemedText>
      </Fill>
      {children}
    </Row>
  );
}
