import { G } from 'react-native-svg';
import type { CoatPalette } from '../../../domain/artwork/coats';
import type { Expression } from '../../../domain/artwork/expressions';
import { buildHeadShapes } from '../../../domain/artwork/headShapes';
import type { ShapeData } from '../../../domain/artwork/pathData';
import { ClippedGroup } from '../ClippedGroup';
import { Shape } from '../Shape';

interface Props {
  palette: CoatPalette;
  expression: Expression;
  isBlinking?: boolean;
  /** Maps the head's 120 × 120 coordinate system to the parent's. */
  transform: string;
}

// An index key lets a recycled diary row reuse its native paths for another cat.
const renderShape = (shape: ShapeData, index: number) => <Shape key={index} {...shape} />;

export function Head({ palette, expression, isBlinking, transform }: Props) {
  const { outline, markings, features } = buildHeadShapes(palette, expression, isBlinking);
  return (
    <G transform={transform}>
      <Shape {...outline} />
      <ClippedGroup clipPathData={outline.d}>{markings.map(renderShape)}</ClippedGroup>
      {features.map(renderShape)}
    </G>
  );
}
