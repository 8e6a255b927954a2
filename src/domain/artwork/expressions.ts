import type { Mood } from '../../types/session';

export type Expression = Mood | 'neutral';
export type EyeShape = 'open' | 'wide' | 'halfClosed' | 'smiling' | 'closed';
export type MouthShape = 'smile' | 'openSmile' | 'frown';

export const EXPRESSION_SHAPES: Record<Expression, { eyes: EyeShape; mouth: MouthShape }> = {
  neutral: { eyes: 'open', mouth: 'smile' },
  meh: { eyes: 'halfClosed', mouth: 'frown' },
  happy: { eyes: 'smiling', mouth: 'smile' },
  zoomies: { eyes: 'wide', mouth: 'openSmile' },
};
