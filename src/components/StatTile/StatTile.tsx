import type { ReactNode } from 'react';
import { Card } from '../Card/Card';
import { LabeledValue } from './LabeledValue';
import { useStyles } from './StatTile.styles';

/** The `minColumnWidth` for a grid of these tiles. */
export const STAT_TILE_WIDTH = 150;

interface Props {
  label: string;
  value: string;
  /** A tile or drawing, 48 wide. */
  children: ReactNode;
}

export function StatTile({ label, value, children }: Props) {
  const styles = useStyles();
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      {children}
      <LabeledValue label={label} value={value} />
    </Card>
  );
}
